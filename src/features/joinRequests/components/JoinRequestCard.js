import { View } from 'react-native';
import { useIsOffline } from '../../../api/SessionProvider';
import { Avatar } from '../../../components/ui/Avatar';
import { Badge } from '../../../components/ui/Badge';
import { Button } from '../../../components/ui/Button';
import { RowGroup } from '../../../components/ui/Card';
import { ListRow } from '../../../components/ui/ListRow';
import { Text } from '../../../components/ui/Text';
import { formatInstant } from '../../../lib/dates';
import { useCalendarSubmission } from '../../calendars/feedback';
import { ContactRows } from '../../members/components/ContactRows';
import { useApproveJoinRequest } from '../api';

function DecisionButtons({ calendarId, request: { userId, displayName }, onDecline }) {
  const approval = useCalendarSubmission(useApproveJoinRequest(calendarId, userId));
  const isOffline = useIsOffline();

  return (
    <View className="flex-row flex-wrap gap-2 p-3">
      <Button
        label="Decline"
        accessibilityLabel={`Decline ${displayName}`}
        size="medium"
        tone="muted"
        className="grow"
        isDisabled={isOffline || approval.isPending}
        onPress={onDecline}
      />
      <Button
        label="Approve"
        accessibilityLabel={`Approve ${displayName}`}
        icon="checkmark"
        size="medium"
        className="grow"
        isDisabled={isOffline}
        isLoading={approval.isPending}
        onPress={() => approval.submit(undefined, `${displayName} is now a member`)}
      />
    </View>
  );
}

export function JoinRequestCard({ calendarId, request, onDecline }) {
  return (
    <View className="pb-3">
      <RowGroup>
        <ListRow
          title={request.displayName}
          subtitle={formatInstant(request.requestedAt)}
          leading={<Avatar name={request.displayName} />}
          trailing={
            request.isInvited && <Badge label="Invited" icon="qr-code-outline" tone="success" />
          }
        />
        {request.note !== '' && <Text className="px-4 py-3.5">{request.note}</Text>}
        {(request.email !== null || request.guardians.length > 0) && (
          <ContactRows person={request} />
        )}
        <DecisionButtons calendarId={calendarId} request={request} onDecline={onDecline} />
      </RowGroup>
    </View>
  );
}
