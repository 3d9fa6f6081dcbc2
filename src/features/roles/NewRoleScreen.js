import { useLocalSearchParams } from 'expo-router';
import { RoleForm } from './components/RoleForm';
import { NEW_ROLE } from './roleFields';

export function NewRoleScreen() {
  return <RoleForm calendarId={useLocalSearchParams().calendarId} role={NEW_ROLE} />;
}
