import { router } from 'expo-router';
import { Button } from '../../../components/ui/Button';
import { EmptyState } from '../../../components/ui/EmptyState';

/** Opens sign-in above the current screen, which shows again afterwards. */
export function openSignIn() {
  router.push('/sign-in');
}

/** The guest state of a screen that needs an account. */
export function SignInPrompt(props) {
  return (
    <EmptyState {...props}>
      <Button label="Sign in" icon="log-in-outline" onPress={openSignIn} />
    </EmptyState>
  );
}
