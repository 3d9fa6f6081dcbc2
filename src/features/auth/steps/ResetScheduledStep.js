import { router } from 'expo-router';
import { useAccount } from '../../../api/SessionProvider';
import { NoticeScreen } from '../../../components/ui/NoticeScreen';
import { formatInstant } from '../../../lib/dates';

export function ResetScheduledStep({ result, flow }) {
  const { isGuest } = useAccount();
  return (
    <NoticeScreen
      isAnnounced
      icon="hourglass"
      title={`Come back after ${formatInstant(new Date(result.twoStepResetAt))}`}
      message="Two-step sign-in turns off then, and your email will be enough to get in. The wait gives you time to cancel a request that isn’t yours."
      actionLabel="Got it"
      onAction={isGuest ? () => router.dismissTo('/sign-in') : flow.onComplete}
    />
  );
}
