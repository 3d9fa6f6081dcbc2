import { useAdapters } from '../../../adapters/context';
import { Button } from '../../../components/ui/Button';
import { useFeedback } from '../../../components/ui/useFeedback';
import { useCalendar } from '../../calendars/api';
import { formatInviteCode } from '../inviteCodes';

export function ShareInviteButton({ calendarId, invite, ...buttonProps }) {
  const { sharing } = useAdapters();
  const { reportFailure } = useFeedback();
  const calendarName = useCalendar(calendarId).data?.name ?? 'our chapter';

  function shareInvite() {
    const message = `Join ${calendarName} on Trestle: ${invite.url}\nInvite code: ${formatInviteCode(invite.code)}`;
    sharing.shareText(message).catch(() => reportFailure('Sharing didn’t open. Try again.'));
  }

  return (
    <Button label="Share invite" icon="share-outline" onPress={shareInvite} {...buttonProps} />
  );
}
