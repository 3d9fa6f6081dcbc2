import { router } from 'expo-router';
import { RowGroup } from '../../../components/ui/Card';
import { IconCircle } from '../../../components/ui/IconCircle';
import { ListRow } from '../../../components/ui/ListRow';
import { joinDetails } from '../../../lib/text';
import { useCalendarRequests } from '../api';
import { STATUS_BADGES } from '../labels';

/** The status of the user's latest calendar request, if there is one. */
export function CalendarRequestStatusRow() {
  const request = useCalendarRequests().data?.[0];
  if (!request) return null;

  const { label, icon, tone } = STATUS_BADGES[request.status];
  return (
    <RowGroup>
      <ListRow
        leading={<IconCircle icon={icon} tone={tone} />}
        title="Your calendar request"
        subtitle={joinDetails(request.name, label)}
        onPress={() => router.push('/calendar-requests')}
      />
    </RowGroup>
  );
}
