import { format } from 'date-fns/format';
import { Sheet } from '../../../components/ui/Sheet';
import { joinDetails } from '../../../lib/text';
import { ConfirmedActionButton } from '../../calendars/components/ConfirmedActionButton';
import { OfflineChangesBar } from '../../calendars/components/ManageHeader';
import { useAccount } from '../../../api/SessionProvider';
import { useIsAdvisor } from '../../currentUser/api';
import { useRemoveMember } from '../api';
import { ContactRows } from './ContactRows';
import { MemberRoles } from './MemberRoles';

function RemoveMemberButton({ calendarId, member, isBlocked, onRemoved }) {
  const removeMember = useRemoveMember(calendarId);
  const outlook = isBlocked
    ? 'They can’t ask to join again until you unblock them.'
    : 'They can ask to join again.';
  return (
    <ConfirmedActionButton
      label={isBlocked ? 'Remove and block' : 'Remove from chapter'}
      tone={isBlocked ? 'plain' : 'danger'}
      confirmation={{
        title: `Remove ${member.displayName}?`,
        message: `Their roles, offices and RSVPs to members-only events end now. ${outlook}`,
        confirmLabel: isBlocked ? 'Block' : 'Remove',
      }}
      mutation={removeMember}
      variables={{ userId: member.userId, isBlocked }}
      successMessage={`${member.displayName} was removed`}
      onSuccess={onRemoved}
    />
  );
}

function MemberDetails({ calendarId, member, onRemoved }) {
  const isAdvisor = useIsAdvisor(calendarId);
  const isSelf = useAccount().userId === member.userId;
  const canRemove = !isSelf && (isAdvisor || !member.isAdvisor);
  const removalProps = { calendarId, member, onRemoved };

  return (
    <>
      <OfflineChangesBar />
      <ContactRows person={member} />
      {isAdvisor && <MemberRoles calendarId={calendarId} member={member} />}
      {canRemove && <RemoveMemberButton {...removalProps} isBlocked={false} />}
      {canRemove && isAdvisor && <RemoveMemberButton {...removalProps} isBlocked />}
    </>
  );
}

function describeMember({ officeTitles, joinedAt }) {
  return joinDetails(...officeTitles, joinedAt && `Joined ${format(joinedAt, 'MMMM yyyy')}`);
}

/** Open while `member` is given. */
export function MemberSheet({ calendarId, member, onClose }) {
  return (
    <Sheet
      title={member?.displayName}
      subtitle={member && describeMember(member)}
      isOpen={Boolean(member)}
      onClose={onClose}
    >
      {member && <MemberDetails calendarId={calendarId} member={member} onRemoved={onClose} />}
    </Sheet>
  );
}
