import { useLocalSearchParams } from 'expo-router';
import { EmptyState } from '../../components/ui/EmptyState';
import { QueryFallbackScreen } from '../../components/ui/QueryFallbackScreen';
import { Screen } from '../../components/ui/Screen';
import { TopBar } from '../../components/ui/TopBar';
import { useRoles } from './api';
import { RoleForm } from './components/RoleForm';

export function EditRoleScreen() {
  const { calendarId, roleId } = useLocalSearchParams();
  const query = useRoles(calendarId);
  if (!query.data) return <QueryFallbackScreen query={query} />;

  const role = query.data.find(({ id, preset }) => id === roleId && preset !== 'advisor');
  if (role) return <RoleForm calendarId={calendarId} role={role} />;
  return (
    <Screen topBar={<TopBar />}>
      <EmptyState
        icon="key"
        title="This role was deleted"
        message="Go back to see the chapter’s roles."
      />
    </Screen>
  );
}
