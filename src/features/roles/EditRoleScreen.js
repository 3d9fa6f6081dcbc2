import { useLocalSearchParams } from 'expo-router';
import { EmptyStateScreen } from '../../components/ui/EmptyStateScreen';
import { QueryFallbackScreen } from '../../components/ui/QueryFallbackScreen';
import { useRoles } from './api';
import { RoleForm } from './components/RoleForm';

export function EditRoleScreen() {
  const { calendarId, roleId } = useLocalSearchParams();
  const query = useRoles(calendarId);
  if (!query.data) return <QueryFallbackScreen query={query} />;

  const role = query.data.find(({ id, preset }) => id === roleId && preset !== 'advisor');
  if (role) return <RoleForm calendarId={calendarId} role={role} />;
  return (
    <EmptyStateScreen
      icon="key"
      title="This role was deleted"
      message="Go back to see the chapter’s roles."
    />
  );
}
