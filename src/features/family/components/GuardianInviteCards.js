import { View } from 'react-native';
import { Banner } from '../../../components/ui/Banner';
import { Button } from '../../../components/ui/Button';
import { HeroCard } from '../../../components/ui/Card';
import { SubmitButton } from '../../../components/ui/SubmitButton';
import { Text } from '../../../components/ui/Text';
import { formatInstant } from '../../../lib/dates';
import { getFirstName } from '../../../lib/text';
import { ConfirmedActionButton } from '../../calendars/components/ConfirmedActionButton';
import { useCalendarSubmission } from '../../calendars/feedback';
import { InviteCode } from '../../invites/components/InviteCode';
import { formatInviteCode } from '../../invites/inviteCodes';
import { useShareText } from '../../sharing/useShare';
import { useConfirmGuardian, useRevokeGuardianInvite } from '../api';

export function GuardianCodeCard({ dependent, invite: { code, expiresAt } }) {
  const shareText = useShareText();

  function shareCode() {
    const message = `In Trestle, open Profile, then Family, and enter this guardian code: ${formatInviteCode(code)}`;
    shareText(message);
  }

  return (
    <HeroCard>
      <View className="items-center gap-1">
        <Text variant="overline" color="on-hero-muted">
          Guardian code
        </Text>
        <InviteCode code={code} variant="display" />
        <Text variant="caption" color="on-hero-muted" className="text-center">
          Works once, until {formatInstant(expiresAt)}
        </Text>
        <Text color="on-hero" className="pt-1 text-center">
          The other guardian enters it under Family. Then you confirm it’s them.
        </Text>
      </View>
      <View className="flex-row flex-wrap gap-2">
        <ConfirmedActionButton
          label="Revoke"
          size="medium"
          tone="hero"
          className="min-w-[45%] grow"
          confirmation={{
            title: 'Revoke this code?',
            message: 'It stops working right away. You can make a new one.',
            confirmLabel: 'Revoke code',
          }}
          mutation={useRevokeGuardianInvite()}
          variables={{ dependentId: dependent.id }}
          successMessage="Code revoked"
        />
        <Button
          label="Share"
          icon="share-outline"
          size="medium"
          className="min-w-[45%] grow"
          onPress={shareCode}
        />
      </View>
    </HeroCard>
  );
}

export function ClaimantCard({ dependent, claimant: { userId, displayName, email } }) {
  const submission = useCalendarSubmission(useConfirmGuardian());
  const link = { dependentId: dependent.id, guardianId: userId };
  const firstName = getFirstName(dependent.displayName);

  return (
    <Banner
      icon="person-add-outline"
      title={`${displayName} used your code`}
      message={`Their email is ${email}. Confirm only if you know them: they will see where ${firstName}’s events are and can manage this profile. We’ll tell the chapter’s advisors.`}
    >
      <SubmitButton
        label="Confirm guardian"
        size="medium"
        submission={submission}
        onPress={() => submission.submit(link, `${displayName} is now a guardian`)}
      />
      <ConfirmedActionButton
        label="Decline"
        size="medium"
        tone="surface"
        confirmation={{
          title: `Decline ${displayName}?`,
          message: `They learn nothing about ${firstName}, and the code can’t be used again.`,
          confirmLabel: 'Decline guardian',
        }}
        mutation={useRevokeGuardianInvite()}
        variables={{ dependentId: dependent.id }}
        successMessage={`${displayName} was declined`}
      />
    </Banner>
  );
}
