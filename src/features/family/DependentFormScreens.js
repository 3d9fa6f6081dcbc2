import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { getErrorMessage } from '../../api/errors';
import { FormScreen } from '../../components/ui/FormScreen';
import { FormTextField } from '../../components/ui/FormTextField';
import { OfflineChangesBar } from '../../components/ui/OfflineBar';
import { SubmitButton } from '../../components/ui/SubmitButton';
import { useSubmission } from '../../components/ui/useSubmission';
import { useUnsavedChangesGuard } from '../../components/ui/useUnsavedChangesGuard';
import { MAX_NAME_LENGTH } from '../../lib/limits';
import { getFirstName } from '../../lib/text';
import { createTextSchema } from '../../lib/textSchema';
import { BirthFields } from '../auth/components/BirthFields';
import { LegalLinks } from '../auth/components/LegalLinks';
import { BIRTH_SCHEMAS, NAME_FIELD } from '../auth/fields';
import { useLeaveScreen } from '../profile/useFinishScreen';
import { useSaveDependent } from './api';
import { DependentGate, FamilyGate } from './components/FamilyGate';

const ERROR_MESSAGES = {
  DEPENDENT_EXISTS: 'This child is already in your family.',
  TOO_MANY_DEPENDENTS: 'A family can have up to 12 children.',
};

const dependentSchema = z.object({
  displayName: createTextSchema(MAX_NAME_LENGTH).min(1, 'Enter their name.'),
  ...BIRTH_SCHEMAS,
});

function DependentForm({ dependent }) {
  const { control, formState, handleSubmit } = useForm({
    resolver: zodResolver(dependentSchema),
    defaultValues: {
      displayName: dependent?.displayName ?? '',
      birthMonth: dependent?.birthMonth ?? null,
      birthYear: String(dependent?.birthYear ?? ''),
    },
  });
  const disableGuard = useUnsavedChangesGuard(formState.isDirty);
  const leaveScreen = useLeaveScreen();
  const submission = useSubmission(useSaveDependent(dependent?.id), {
    formatError: (error) => getErrorMessage(error, ERROR_MESSAGES),
  });

  async function saveDependent(fields) {
    const message = dependent ? 'Details saved' : `${getFirstName(fields.displayName)} was added`;
    if (!(await submission.submit(fields, message))) return;
    disableGuard();
    leaveScreen();
  }

  return (
    <FormScreen
      overline="Family"
      title={dependent ? 'Edit details' : 'Add a child'}
      description="Their chapter sees their name. Only guardians see their birthday."
    >
      <OfflineChangesBar />
      <FormTextField
        control={control}
        {...NAME_FIELD.inputProps}
        autoComplete="off"
        returnKeyType="done"
      />
      <BirthFields control={control} autoComplete="off" />
      <SubmitButton
        label={dependent ? 'Save' : 'Add to family'}
        className="mt-2"
        submission={submission}
        onPress={handleSubmit(saveDependent)}
      />
      {!dependent && <LegalLinks prefix="As their parent or guardian, you agree to the" />}
    </FormScreen>
  );
}

export function NewDependentScreen() {
  return <FamilyGate Content={DependentForm} />;
}

export function EditDependentScreen() {
  return <DependentGate Content={DependentForm} />;
}
