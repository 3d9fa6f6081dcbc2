import { Screen } from '../../../components/ui/Screen';
import { TopBar } from '../../../components/ui/TopBar';
import { SignInPrompt } from '../../currentUser/components/SignInPrompt';

export function GuestScreen() {
  return (
    <Screen topBar={<TopBar />}>
      <SignInPrompt
        icon="git-compare"
        title="Sign in for suggestions"
        message="Members can suggest changes to their chapter’s events."
      />
    </Screen>
  );
}
