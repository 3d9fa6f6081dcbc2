import { useLocalSearchParams } from 'expo-router';
import { RowGroup } from '../../components/ui/Card';
import { OfflineChangesBar } from '../../components/ui/OfflineBar';
import { QueryFallbackScreen } from '../../components/ui/QueryFallbackScreen';
import { Screen } from '../../components/ui/Screen';
import { ScreenHeader } from '../../components/ui/ScreenHeader';
import { Text } from '../../components/ui/Text';
import { TopBar } from '../../components/ui/TopBar';
import { useOfficeRoster } from './api';
import { OfficeRoleRow } from './components/OfficeRoleRow';

export function OfficeRolesScreen() {
  const { calendarId } = useLocalSearchParams();
  const query = useOfficeRoster(calendarId);
  if (!query.data) return <QueryFallbackScreen query={query} />;

  return (
    <Screen topBar={<TopBar />} onRefresh={query.refetch}>
      <ScreenHeader overline="Offices" title="Office roles" />
      <Text color="text-muted" className="px-1">
        An officer has the role’s permissions for just their term. An office with no role is only a
        title.
      </Text>
      <OfflineChangesBar />
      <RowGroup>
        {query.data.offices.map((office) => (
          <OfficeRoleRow
            key={office.id}
            calendarId={calendarId}
            office={office}
            title={office.title}
          />
        ))}
      </RowGroup>
    </Screen>
  );
}
