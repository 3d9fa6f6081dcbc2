import { useAccount } from '../../../api/SessionProvider';
import { Section } from '../../../components/ui/Section';
import { SubmitButton } from '../../../components/ui/SubmitButton';
import { getFirstName } from '../../../lib/text';
import { ConfirmedActionButton } from '../../calendars/components/ConfirmedActionButton';
import { useCalendarSubmission } from '../../calendars/feedback';
import { useBlockedUsers, useBlockGuardian, useUnblockUser } from '../api';

function BlockButton({ calendarId, member, guardian: { userId, displayName } }) {
  const firstName = getFirstName(member.displayName);
  const soleGuardianNote = member.guardians.length === 1 ? ', but has no other guardian' : '';
  return (
    <ConfirmedActionButton
      label={`Block ${displayName}`}
      icon="ban-outline"
      tone="surface"
      confirmation={{
        title: `Block ${displayName}?`,
        message: `They stop seeing members-only events and the member list, and any membership of their own ends. ${firstName} stays a member${soleGuardianNote}.`,
        confirmLabel: 'Block guardian',
      }}
      mutation={useBlockGuardian(calendarId)}
      variables={userId}
      successMessage={`${displayName} is blocked`}
    />
  );
}

function UnblockButton({ calendarId, guardian: { userId, displayName } }) {
  const submission = useCalendarSubmission(useUnblockUser(calendarId));
  return (
    <SubmitButton
      label={`Unblock ${displayName}`}
      tone="surface"
      submission={submission}
      onPress={() => submission.submit(userId, `${displayName} is unblocked`)}
    />
  );
}

/** Lets an advisor end or restore the access that each guardian has through `member`. */
export function GuardianBlockButtons({ calendarId, member }) {
  const account = useAccount();
  const { data: blockedUsers = [] } = useBlockedUsers(calendarId);
  const guardians = member.guardians.filter(({ userId }) => userId !== account.userId);

  if (guardians.length === 0) return null;

  const isBlocked = (guardian) => blockedUsers.some(({ userId }) => userId === guardian.userId);
  return (
    <Section title="Guardian access">
      {guardians.map((guardian) => {
        const ActionButton = isBlocked(guardian) ? UnblockButton : BlockButton;
        return (
          <ActionButton
            key={guardian.userId}
            calendarId={calendarId}
            member={member}
            guardian={guardian}
          />
        );
      })}
    </Section>
  );
}
