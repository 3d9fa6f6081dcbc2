import { router } from 'expo-router';
import { View } from 'react-native';
import { CALENDARS_KEY, PROFILE_KEY } from '../../../api/queryKeys';
import { useIsOffline } from '../../../api/SessionProvider';
import { useRefreshQueries } from '../../../api/useRefreshQueries';
import { Badge } from '../../../components/ui/Badge';
import { Button } from '../../../components/ui/Button';
import { Card } from '../../../components/ui/Card';
import { useConfirmation } from '../../../components/ui/ConfirmDialog';
import { Text } from '../../../components/ui/Text';
import { useSubmission } from '../../../components/ui/useSubmission';
import { formatInstant } from '../../../lib/dates';
import { describeCalendar } from '../../calendars/organizations';
import { useDeleteCalendarRequest } from '../api';
import { STATUS_BADGES } from '../labels';

const STATUS_MESSAGES = {
  pending: 'An admin will look at your request. The answer will show up here.',
  approved: 'Your calendar is ready. It’s private until its advisor makes it public.',
};

const WITHDRAW_CONFIRMATION = {
  title: 'Withdraw this request?',
  message: 'It won’t be reviewed. You can send a new one at any time.',
  confirmLabel: 'Withdraw request',
  cancelLabel: 'Keep it',
  isDestructive: true,
};

function DeleteRequestButton({ request }) {
  const isOffline = useIsOffline();
  const requestConfirmation = useConfirmation();
  const submission = useSubmission(useDeleteCalendarRequest(request.id), { hasErrorToast: true });
  const isPending = request.status === 'pending';
  const label = isPending ? 'Withdraw' : 'Clear';

  async function deleteRequest() {
    if (isPending && !(await requestConfirmation(WITHDRAW_CONFIRMATION))) return;
    submission.submit(undefined, isPending ? 'Request withdrawn' : 'Request cleared');
  }

  return (
    <Button
      label={label}
      accessibilityLabel={`${label} ${request.name}`}
      size="medium"
      tone="muted"
      isLoading={submission.isPending}
      isDisabled={isOffline}
      onPress={deleteRequest}
    />
  );
}

export function CalendarRequestCard({ request }) {
  const { name, status, reason, calendarId } = request;
  const refreshQueries = useRefreshQueries(CALENDARS_KEY, PROFILE_KEY);

  // The cached profile and calendar list predate the approval.
  function openCalendar() {
    refreshQueries();
    router.push(`/calendars/${calendarId}`);
  }

  return (
    <Card>
      <View className="flex-row flex-wrap items-center justify-between gap-2">
        <Badge {...STATUS_BADGES[status]} />
        <Text variant="caption" color="text-muted">
          Sent {formatInstant(request.createdAt)}
        </Text>
      </View>
      <View className="gap-0.5">
        <Text role="heading" aria-level={2} variant="title">
          {name}
        </Text>
        <Text variant="caption" color="text-muted">
          {describeCalendar(request)}
        </Text>
      </View>
      <Text>{reason ? `“${reason}”` : STATUS_MESSAGES[status]}</Text>
      <View className="flex-row flex-wrap gap-2">
        {calendarId && <Button label="Open calendar" size="medium" onPress={openCalendar} />}
        <DeleteRequestButton request={request} />
      </View>
    </Card>
  );
}
