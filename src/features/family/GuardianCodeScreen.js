import { z } from 'zod';
import { FormScreen } from '../../components/ui/FormScreen';
import { OfflineChangesBar } from '../../components/ui/OfflineBar';
import { SingleFieldForm, useSingleFieldForm } from '../auth/components/SingleFieldForm';
import { parseInviteCode } from '../invites/inviteCodes';
import { useFinishScreen } from '../profile/useFinishScreen';
import { useClaimGuardianInvite } from './api';
import { FamilyGate } from './components/FamilyGate';

const CODE_FIELD = {
  schema: z
    .string()
    // In a pasted share message, the code follows a colon.
    .transform((text) => parseInviteCode(text.split(':').at(-1)))
    .pipe(z.string('Enter the code’s 8 letters and numbers.')),
  errorMessages: {
    INVITE_NOT_VALID: 'That code is wrong, expired or already used. Ask for a new one.',
    ALREADY_GUARDIAN: 'That’s your own code. The other guardian enters it in their account.',
  },
  inputProps: {
    name: 'code',
    label: 'Guardian code',
    autoComplete: 'off',
    autoCapitalize: 'characters',
    autoCorrect: false,
  },
};

function GuardianCodeForm() {
  const form = useSingleFieldForm(CODE_FIELD);
  const claim = useClaimGuardianInvite();
  const finishScreen = useFinishScreen('Code accepted');

  return (
    <FormScreen
      overline="Family"
      title="Enter your code"
      description="The child’s other guardian makes it under Family. They’ll see your name and email, and confirm it’s you. After that, the chapter’s advisors see your name, email and phone."
    >
      <OfflineChangesBar />
      <SingleFieldForm
        form={form}
        submitLabel="Continue"
        onSubmit={(body) => claim.mutateAsync(body).then(finishScreen)}
      />
    </FormScreen>
  );
}

export function GuardianCodeScreen() {
  return <FamilyGate Content={GuardianCodeForm} />;
}
