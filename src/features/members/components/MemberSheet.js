import { format } from 'date-fns/format';
import { useAccount } from '../../../api/SessionProvider';
import { OfflineChangesBar } from '../../../components/ui/OfflineBar';
import { Sheet } from '../../../components/ui/Sheet';
import { Text } from '../../../components/ui/Text';
import { joinDetails } from '../../../lib/text';
import { ConfirmedActionButton } from '../../calendars/components/ConfirmedActionButton';
import { useIsAdvisor } from '../../currentUser/api';
import { useRemoveMember } from '../api';
import { ContactRows } from './ContactRows';
import { GuardianBlockButtons } from './GuardianBlockButtons';
import { MemberRoles } from './MemberRoles';

function RemoveMemberButton({ calendarId, member, isBlocked, onRemoved }) {
  const removeMember = useRemoveMember(calendarId);
  const rejoinNote = isBlocked
    ? 'They can’t ask to join again until you unblock them.'
    : 'They can ask to join again.';
  return (
    <ConfirmedActionButton
      label={isBlocked ? 'Remove and block' : 'Remove from chapter'}
      tone={isBlocked ? 'plain' : 'danger'}
      confirmation={{
        title: `${isBlocked ? 'Remove and block' : 'Remove'} ${member.displayName}?`,
        message: `Their roles, offices and RSVPs to members-only events end now. ${rejoinNote}`,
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
      {!canRemove && (
        <Text variant="caption" color="text-muted" className="px-1">
          {isSelf
            ? 'You can leave from the chapter’s page.'
            : 'Only an advisor can remove an advisor.'}
        </Text>
      )}
      {isAdvisor && <GuardianBlockButtons calendarId={calendarId} member={member} />}
    </>
  );
}

function describeMember({ officeTitles, joinedAt }) {
  return joinDetails(...officeTitles, joinedAt && `Joined ${format(joinedAt, 'MMMM yyyy')}`);
}

export function MemberSheet({ calendarId, member, isOpen, onClose }) {
  return (
    <Sheet
      title={member.displayName}
      subtitle={describeMember(member)}
      isOpen={isOpen}
      onClose={onClose}
    >
      <MemberDetails calendarId={calendarId} member={member} onRemoved={onClose} />
    </Sheet>
  );
}
