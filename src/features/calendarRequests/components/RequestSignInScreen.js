import { SignInPromptScreen } from '../../../components/ui/SignInPrompt';

export function RequestSignInScreen() {
  return (
    <SignInPromptScreen
      icon="calendar"
      title="Sign in to add your group"
      message="With a free account you can ask for a calendar and see when it’s ready."
    />
  );
}
