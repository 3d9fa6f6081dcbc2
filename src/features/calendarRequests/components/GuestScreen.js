import { Screen } from '../../../components/ui/Screen';
import { TopBar } from '../../../components/ui/TopBar';
import { SignInPrompt } from '../../currentUser/components/SignInPrompt';

export function GuestScreen() {
  return (
    <Screen topBar={<TopBar />}>
      <SignInPrompt
        icon="calendar"
        title="Sign in to add your group"
        message="With a free account you can ask for a calendar and see when it’s ready."
      />
    </Screen>
  );
}
