import { useColorScheme } from 'react-native';
import { COLORS } from './tokens';

export function useColors() {
  return useColorScheme() === 'dark' ? COLORS.dark : COLORS.light;
}
