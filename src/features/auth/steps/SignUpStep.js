import { zodResolver } from '@hookform/resolvers/zod';
import { useController, useForm } from 'react-hook-form';
import { z } from 'zod';
import { Button } from '../../../components/ui/Button';
import { RowGroup } from '../../../components/ui/Card';
import { ChoiceRow } from '../../../components/ui/ChoiceRow';
import { FieldError } from '../../../components/ui/FieldError';
import { FormPasswordField } from '../../../components/ui/FormPasswordField';
import { FormScreen } from '../../../components/ui/FormScreen';
import { FormTextField } from '../../../components/ui/FormTextField';
import { NoticeScreen } from '../../../components/ui/NoticeScreen';
import { useFeedback } from '../../../components/ui/useFeedback';
import { useUnsavedChangesGuard } from '../../../components/ui/useUnsavedChangesGuard';
import { useSignInStep } from '../api';
import { BirthFields } from '../components/BirthFields';
import { LegalLinks } from '../components/LegalLinks';
import { BIRTH_SCHEMAS, NAME_FIELD, NEW_PASSWORD_FIELD } from '../fields';
import { getAuthErrorMessage } from '../messages';
import { useContinueAsGuest } from '../useLeaveAuthFlow';

const signUpSchema = z.object({
  displayName: NAME_FIELD.schema,
  ...BIRTH_SCHEMAS,
  password: z.preprocess((text) => text || undefined, NEW_PASSWORD_FIELD.schema.optional()),
  hasAcceptedTerms: z.literal(true, 'Agree to the terms to create your account.'),
});

const LEAVE_CONFIRMATION = {
  title: 'Leave sign-up?',
  message: 'Your account isn’t created yet, so you would have to start again.',
  confirmLabel: 'Leave',
  cancelLabel: 'Keep going',
  isDestructive: true,
};

function TermsField({ control }) {
  const { field, fieldState } = useController({ control, name: 'hasAcceptedTerms' });
  return (
    <>
      <RowGroup>
        <ChoiceRow
          role="checkbox"
          title="I agree to the terms"
          isSelected={field.value}
          onPress={() => field.onChange(!field.value)}
        />
      </RowGroup>
      <FieldError message={fieldState.error?.message} />
    </>
  );
}

function UnderMinimumAgeNotice() {
  return (
    <NoticeScreen
      isAnnounced
      icon="people"
      title="Ask a parent to add you"
      message="A parent or guardian can add you under Family in their own account, and RSVP for you there. We didn’t save anything you entered."
      actionLabel="Continue as guest"
      onAction={useContinueAsGuest()}
    />
  );
}

export function SignUpStep({ result, flow }) {
  const signUp = useSignInStep('/v1/auth/sign-up', flow);
  const { reportFailure } = useFeedback();
  const { control, formState, handleSubmit } = useForm({
    resolver: zodResolver(signUpSchema),
    defaultValues: {
      displayName: result.suggestedName ?? '',
      birthMonth: null,
      birthYear: '',
      password: '',
      hasAcceptedTerms: false,
    },
  });
  const submitForm = handleSubmit(
    (values) => signUp.mutate(values),
    // The field with the error may have scrolled out of view.
    () => reportFailure('Check the marked fields'),
  );

  const isUnderMinimumAge = signUp.error?.code === 'UNDER_MINIMUM_AGE';
  const isSubmitted = signUp.isPending || signUp.isSuccess || isUnderMinimumAge;
  useUnsavedChangesGuard(formState.isDirty && !isSubmitted, LEAVE_CONFIRMATION);

  if (isUnderMinimumAge) return <UnderMinimumAgeNotice />;

  return (
    <FormScreen
      overline="New account"
      title="Tell us about you"
      description="Your chapter sees your name, never your birthday. Parents add their children afterward."
    >
      <FormTextField control={control} returnKeyType="done" {...NAME_FIELD.inputProps} />
      <BirthFields control={control} autoComplete="bday-year" />
      <FormPasswordField
        control={control}
        {...NEW_PASSWORD_FIELD.inputProps}
        label="Password (optional)"
        hint="You can always sign in with an emailed code instead."
        returnKeyType="done"
      />
      <TermsField control={control} />
      <LegalLinks prefix="Read the" />
      <FieldError message={getAuthErrorMessage(signUp.error)} />
      <Button
        label="Create account"
        className="mt-2"
        isLoading={signUp.isPending}
        onPress={submitForm}
      />
    </FormScreen>
  );
}
