import { router } from 'expo-router';
import { Banner } from '../../../components/ui/Banner';
import { Button } from '../../../components/ui/Button';
import { FieldError } from '../../../components/ui/FieldError';
import { formatInstant } from '../../../lib/dates';
import { getAuthErrorMessage } from '../../auth/messages';
import { useCancelTwoStepReset } from '../api';

function TwoStepResetBanner({ resetAt }) {
  const cancellation = useCancelTwoStepReset();
  return (
    <Banner
      icon="warning-outline"
      tone="danger"
      title={`Two-step turns off ${formatInstant(new Date(resetAt))}`}
      message="Someone who can read your email asked for this. If it wasn’t you, cancel it."
    >
      <Button
        label="Keep two-step on"
        size="small"
        tone="surface"
        isLoading={cancellation.isPending}
        onPress={() => cancellation.mutate()}
      />
      <FieldError message={getAuthErrorMessage(cancellation.error)} />
    </Banner>
  );
}

export function SecurityBanners({ profile }) {
  return (
    <>
      {profile.twoStepResetAt !== null && <TwoStepResetBanner resetAt={profile.twoStepResetAt} />}
      {profile.needsTwoStepReview && (
        <Banner
          icon="shield-outline"
          title="Review two-step sign-in"
          message="It turned off when you replied STOP. For now, signing in still asks for an emailed code or a recovery code."
        >
          <Button
            label="Review"
            size="small"
            tone="surface"
            onPress={() => router.push('/account/two-step')}
          />
        </Banner>
      )}
    </>
  );
}
