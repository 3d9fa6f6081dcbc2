import { Button } from '../../../components/ui/Button';
import { useCalendar } from '../../calendars/api';
import { useShareText } from '../../sharing/useShare';
import { formatInviteCode } from '../inviteCodes';

export function ShareInviteButton({ calendarId, invite, ...buttonProps }) {
  const shareText = useShareText();
  const calendarName = useCalendar(calendarId).data?.name ?? 'our chapter';

  function shareInvite() {
    const message = `Join ${calendarName} on Trestle: ${invite.url}\nInvite code: ${formatInviteCode(invite.code)}`;
    shareText(message);
  }

  return (
    <Button label="Share invite" icon="share-outline" onPress={shareInvite} {...buttonProps} />
  );
}
