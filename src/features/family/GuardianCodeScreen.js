import { z } from 'zod';
import { FormScreen } from '../../components/ui/FormScreen';
import { OfflineChangesBar } from '../../components/ui/OfflineBar';
import { Text } from '../../components/ui/Text';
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
      description="Ask the child’s other guardian for it. They make one for each child under Family."
    >
      <OfflineChangesBar />
      <SingleFieldForm
        form={form}
        submitLabel="Continue"
        onSubmit={(body) => claim.mutateAsync(body).then(finishScreen)}
      />
      <Text variant="caption" color="text-muted" className="px-4 text-center">
        They’ll see your name and email. Once they confirm, the chapter’s advisors see those and
        your phone.
      </Text>
    </FormScreen>
  );
}

export function GuardianCodeScreen() {
  return <FamilyGate Content={GuardianCodeForm} />;
}
