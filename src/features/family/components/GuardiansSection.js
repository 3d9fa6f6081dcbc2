import { useAccount } from '../../../api/SessionProvider';
import { Avatar } from '../../../components/ui/Avatar';
import { Banner } from '../../../components/ui/Banner';
import { Button } from '../../../components/ui/Button';
import { RowGroup } from '../../../components/ui/Card';
import { ListRow } from '../../../components/ui/ListRow';
import { Section } from '../../../components/ui/Section';
import { SkeletonBlock } from '../../../components/ui/Skeleton';
import { SubmitButton } from '../../../components/ui/SubmitButton';
import { getFirstName } from '../../../lib/text';
import { ConfirmedActionButton } from '../../calendars/components/ConfirmedActionButton';
import { useCalendarSubmission } from '../../calendars/feedback';
import {
  findGuardianInvite,
  useCreateGuardianInvite,
  useGuardianInvites,
  useRemoveGuardian,
} from '../api';
import { returnToFamily } from './FamilyGate';
import { GuardianCodeCard } from './GuardianInviteCards';

function RemoveGuardianButton({ dependent, guardian, isSelf }) {
  const firstName = getFirstName(dependent.displayName);
  const label = isSelf ? 'Step down' : 'Remove';
  return (
    <ConfirmedActionButton
      label={label}
      accessibilityLabel={`${label} ${isSelf ? 'as guardian' : guardian.displayName}`}
      size="small"
      tone="muted"
      confirmation={{
        title: isSelf ? `Step down as ${firstName}’s guardian?` : `Remove ${guardian.displayName}?`,
        message: `${isSelf ? 'You' : 'They'} will no longer see ${firstName}’s events or RSVP for them. Coming back takes a new guardian code.`,
        confirmLabel: label,
      }}
      mutation={useRemoveGuardian()}
      variables={{ dependentId: dependent.id, guardianId: guardian.userId }}
      successMessage={isSelf ? 'You stepped down' : `${guardian.displayName} was removed`}
      onSuccess={isSelf ? returnToFamily : undefined}
    />
  );
}

function GuardianInvite({ dependent }) {
  const query = useGuardianInvites();
  const submission = useCalendarSubmission(useCreateGuardianInvite());
  const invite = findGuardianInvite(query, dependent.id);

  if (invite?.claimant) {
    return (
      <Banner
        icon="arrow-up"
        tone="muted"
        message="Your code was used. Confirm or decline above."
      />
    );
  }
  if (invite) return <GuardianCodeCard dependent={dependent} invite={invite} />;
  if (query.isPending) return <SkeletonBlock className="h-[52px] rounded-full" />;
  if (!query.data) {
    return (
      <Banner icon="cloud-offline-outline" tone="muted" title="Guardian invites didn’t load">
        <Button label="Retry" size="medium" tone="surface" onPress={() => query.refetch()} />
      </Banner>
    );
  }
  return (
    <SubmitButton
      label="Invite a second guardian"
      icon="person-add-outline"
      tone="surface"
      submission={submission}
      onPress={() => submission.submit({ dependentId: dependent.id })}
    />
  );
}

export function GuardiansSection({ dependent }) {
  const { userId } = useAccount();
  const { guardians } = dependent;
  const ownIndex = guardians.findIndex((guardian) => guardian.userId === userId);
  const canRemove = (index) => guardians.length > 1 && index >= ownIndex;

  return (
    <Section title="Guardians">
      <RowGroup>
        {guardians.map((guardian, index) => (
          <ListRow
            key={guardian.userId}
            title={guardian.displayName}
            subtitle={index === ownIndex && 'You'}
            leading={<Avatar name={guardian.displayName} />}
            trailing={
              canRemove(index) && (
                <RemoveGuardianButton
                  dependent={dependent}
                  guardian={guardian}
                  isSelf={index === ownIndex}
                />
              )
            }
          />
        ))}
      </RowGroup>
      {guardians.length === 1 && <GuardianInvite dependent={dependent} />}
    </Section>
  );
}
