import { router, useLocalSearchParams } from 'expo-router';
import { useEffect } from 'react';
import { isTransientError } from '../../api/errors';
import { useAccount } from '../../api/SessionProvider';
import { FormScreen } from '../../components/ui/FormScreen';
import { NoticeScreen } from '../../components/ui/NoticeScreen';
import { SkeletonRows } from '../../components/ui/Skeleton';
import { useSignInStart } from './api';
import { setFlowResult } from './flowStore';
import { getAuthErrorMessage } from './messages';
import { useLeaveAuthFlow } from './useLeaveAuthFlow';

function replaceWithStepScreen(result) {
  setFlowResult(result);
  router.dismissTo('/sign-in/continue');
}

/** Opened by the link in a sign-in email. */
export function SignInLinkScreen() {
  const { token: linkToken = '' } = useLocalSearchParams();
  const { isGuest } = useAccount();
  const leaveAuthFlow = useLeaveAuthFlow();
  const { mutate, error } = useSignInStart('/v1/auth/link', {
    onStep: replaceWithStepScreen,
    onComplete: leaveAuthFlow,
  });

  useEffect(() => {
    mutate({ linkToken });
  }, [mutate, linkToken]);

  function selectAction() {
    if (isTransientError(error))
      return { actionLabel: 'Retry', onAction: () => mutate({ linkToken }) };
    if (!isGuest) return { actionLabel: 'Got it', onAction: leaveAuthFlow };
    return { actionLabel: 'Get a new link', onAction: () => router.dismissTo('/sign-in/email') };
  }

  if (error) {
    return (
      <NoticeScreen
        icon="mail"
        title="That link didn’t work"
        message={getAuthErrorMessage(error)}
        {...selectAction()}
      />
    );
  }
  return (
    <FormScreen overline="Sign in" title="Signing you in">
      <SkeletonRows rowCount={1} />
    </FormScreen>
  );
}
