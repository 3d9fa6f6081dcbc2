import { SignInPromptScreen } from '../../../components/ui/SignInPrompt';

export function SuggestionSignInScreen() {
  return (
    <SignInPromptScreen
      icon="git-compare"
      title="Sign in for suggestions"
      message="Members can suggest changes to their chapter’s events."
    />
  );
}
