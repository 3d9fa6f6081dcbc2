import { useLocalSearchParams } from 'expo-router';
import { NoticeScreen } from '../../components/ui/NoticeScreen';
import { QueryFallbackScreen } from '../../components/ui/QueryFallbackScreen';
import { navigateBack } from '../../lib/navigation';
import { useRoles } from './api';
import { RoleForm } from './components/RoleForm';

export function EditRoleScreen() {
  const { calendarId, roleId } = useLocalSearchParams();
  const query = useRoles(calendarId);
  if (!query.data) return <QueryFallbackScreen query={query} />;

  const role = query.data.find(({ id, preset }) => id === roleId && preset !== 'advisor');
  if (role) return <RoleForm calendarId={calendarId} role={role} />;
  return (
    <NoticeScreen
      icon="key"
      title="This role was deleted"
      message="It’s no longer one of the chapter’s roles."
      actionLabel="Go back"
      onAction={navigateBack}
    />
  );
}
