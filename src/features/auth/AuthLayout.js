import { Stack } from 'expo-router';
import { useStackOptions } from '../../components/ui/useStackOptions';

export function AuthLayout() {
  return <Stack screenOptions={useStackOptions()} />;
}
