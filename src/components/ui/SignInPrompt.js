import { router } from 'expo-router';
import { Button } from './Button';
import { EmptyState } from './EmptyState';
import { EmptyStateScreen } from './EmptyStateScreen';

/** Opens sign-in above the current screen, which shows again afterwards. */
export function openSignIn() {
  router.push('/sign-in');
}

function SignInButton() {
  return <Button label="Sign in" icon="log-in-outline" onPress={openSignIn} />;
}

/** The guest state below the header of a screen that needs an account. */
export function SignInPrompt(props) {
  return (
    <EmptyState {...props}>
      <SignInButton />
    </EmptyState>
  );
}

/** The guest state in place of a whole screen. */
export function SignInPromptScreen(props) {
  return (
    <EmptyStateScreen {...props}>
      <SignInButton />
    </EmptyStateScreen>
  );
}
