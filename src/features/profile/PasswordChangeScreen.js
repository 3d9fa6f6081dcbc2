import { FormScreen } from '../../components/ui/FormScreen';
import { SingleFieldForm, useSingleFieldForm } from '../auth/components/SingleFieldForm';
import { NEW_PASSWORD_FIELD } from '../auth/fields';
import { useChangePassword } from './api';
import { AccountScreenGate } from './components/AccountScreenGate';
import { useFinishScreen } from './useFinishScreen';

function PasswordChange({ profile }) {
  const form = useSingleFieldForm(NEW_PASSWORD_FIELD);
  const change = useChangePassword();
  const finishScreen = useFinishScreen('Password saved');

  return (
    <FormScreen
      overline="Security"
      title={profile.hasPassword ? 'Change password' : 'Add a password'}
      description="Your other devices will be signed out."
    >
      <SingleFieldForm
        form={form}
        submitLabel="Save password"
        onSubmit={(body) => change.mutateAsync(body).then(finishScreen)}
      />
    </FormScreen>
  );
}

export function PasswordChangeScreen() {
  return <AccountScreenGate requiresRecentSignIn Content={PasswordChange} />;
}
