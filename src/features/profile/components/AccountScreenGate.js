import { useAccount } from '../../../api/SessionProvider';
import { QueryFallbackScreen } from '../../../components/ui/QueryFallbackScreen';
import { SignInPromptScreen } from '../../../components/ui/SignInPrompt';
import { RecentSignInGate } from '../../auth/components/RecentSignInGate';
import { useProfile } from '../../currentUser/api';

/** Renders `<Content profile />` once there is a profile and, if required, a recent sign-in. */
export function AccountScreenGate({ Content, requiresRecentSignIn = false, ...contentProps }) {
  const { isGuest } = useAccount();
  const query = useProfile();

  if (isGuest) {
    return (
      <SignInPromptScreen
        icon="person"
        title="Sign in first"
        message="These settings belong to your account."
      />
    );
  }
  if (!query.data) return <QueryFallbackScreen query={query} />;

  const content = <Content profile={query.data} {...contentProps} />;
  if (!requiresRecentSignIn) return content;
  return <RecentSignInGate profile={query.data}>{content}</RecentSignInGate>;
}
