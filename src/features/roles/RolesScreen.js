import { router, useLocalSearchParams } from 'expo-router';
import { useIsOffline } from '../../api/SessionProvider';
import { Button } from '../../components/ui/Button';
import { RowGroup } from '../../components/ui/Card';
import { Icon } from '../../components/ui/Icon';
import { ListRow } from '../../components/ui/ListRow';
import { QueryFallback } from '../../components/ui/QueryFallback';
import { Screen } from '../../components/ui/Screen';
import { Text } from '../../components/ui/Text';
import { TopBar } from '../../components/ui/TopBar';
import { joinDetails } from '../../lib/text';
import { ManageHeader } from '../calendars/components/ManageHeader';
import { useRoles } from './api';
import { describePermissions } from './permissions';
import { listRoleHolders } from './roleFields';

const PRESET_ICONS = {
  advisor: 'shield-checkmark-outline',
  officer: 'ribbon-outline',
  scribe: 'create-outline',
  serviceLead: 'heart-outline',
  member: 'person-outline',
};

function RoleRow({ role, onOpen }) {
  const holders = joinDetails(...listRoleHolders(role)) || 'Nobody yet';
  const rowProps = {
    icon: PRESET_ICONS[role.preset],
    title: role.name,
    subtitle: `${describePermissions(role.permissions)}\n${holders}`,
  };
  return role.preset === 'advisor' ? (
    <ListRow
      {...rowProps}
      trailing={<Icon name="lock-closed-outline" size={18} color="text-muted" />}
    />
  ) : (
    <ListRow {...rowProps} onPress={() => onOpen(role.id)} />
  );
}

export function RolesScreen() {
  const { calendarId } = useLocalSearchParams();
  const query = useRoles(calendarId);
  const isOffline = useIsOffline();
  const openRole = (roleId) => router.push(`/calendars/${calendarId}/manage/roles/${roleId}`);

  const addButton = (
    <Button label="Add a role" icon="add" isDisabled={isOffline} onPress={() => openRole('new')} />
  );

  return (
    <Screen topBar={<TopBar />} footer={query.data && addButton} onRefresh={query.refetch}>
      <ManageHeader calendarId={calendarId} title="Roles" subtitle="Who can do what" />
      {query.data ? (
        <>
          <RowGroup>
            {query.data.map((role) => (
              <RoleRow key={role.id} role={role} onOpen={openRole} />
            ))}
          </RowGroup>
          <Text variant="caption" color="text-muted" className="px-1">
            Give someone a role in Members, or link it to an office so it lasts just for the term.
            Only advisors change info, roles and offices.
          </Text>
        </>
      ) : (
        <QueryFallback query={query} />
      )}
    </Screen>
  );
}
