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

const SIGNED_IN_NOTICE = {
  icon: 'mail',
  isAnnounced: true,
  title: 'You’re already signed in',
  message: 'That link has expired or was already used.',
};

function replaceWithStepScreen(result) {
  setFlowResult(result);
  router.dismissTo('/sign-in/continue');
}

function LinkErrorScreen({ error, onRetry }) {
  const { isGuest } = useAccount();
  const leaveAuthFlow = useLeaveAuthFlow();
  const notice = {
    icon: 'mail',
    isAnnounced: true,
    title: 'That link didn’t work',
    message: getAuthErrorMessage(error),
  };

  if (isTransientError(error)) {
    return <NoticeScreen {...notice} actionLabel="Retry" onAction={onRetry} />;
  }
  if (isGuest) {
    const openEmailSignIn = () => router.dismissTo('/sign-in/email');
    return <NoticeScreen {...notice} actionLabel="Get a new link" onAction={openEmailSignIn} />;
  }
  const signedInNotice = error.code === 'LINK_EXPIRED' ? SIGNED_IN_NOTICE : notice;
  return <NoticeScreen {...signedInNotice} actionLabel="Got it" onAction={leaveAuthFlow} />;
}

/** Opened by the link in a sign-in email. */
export function SignInLinkScreen() {
  const { token: linkToken = '' } = useLocalSearchParams();
  const { mutate, error } = useSignInStart('/v1/auth/link', {
    onStep: replaceWithStepScreen,
    onComplete: useLeaveAuthFlow(),
  });

  useEffect(() => {
    mutate({ linkToken });
  }, [mutate, linkToken]);

  if (error) return <LinkErrorScreen error={error} onRetry={() => mutate({ linkToken })} />;
  return (
    <FormScreen overline="Sign in" title="Signing you in">
      <SkeletonRows rowCount={1} />
    </FormScreen>
  );
}
