import { router } from 'expo-router';
import { Button } from '../../../components/ui/Button';
import { FormScreen } from '../../../components/ui/FormScreen';
import { useResendCode, useSignInStep } from '../api';
import { CodeForm } from '../components/CodeForm';
import { describeChallenge } from '../messages';

const FIRST_STEP_OVERLINES = { email: 'Check your email', sms: 'Check your texts' };

function describeStep({ challenge, isSecondStep, isCodeSent }) {
  if (!isCodeSent) return 'We couldn’t send a code just now. Use a recovery code, or ask again.';
  const description = describeChallenge(challenge);
  return isSecondStep ? `${description} A recovery code works here too.` : description;
}

export function CodeStep({ result, flow, onBack }) {
  const verification = useSignInStep('/v1/auth/code', flow);
  const resend = useResendCode(flow.flowToken);
  const { challenge } = result;
  const isSecondStep = result.step === 'secondStep';
  const isCodeSent = result.isCodeSent || resend.isSuccess;

  return (
    <FormScreen
      overline={isSecondStep ? 'Two-step sign-in' : FIRST_STEP_OVERLINES[challenge.channel]}
      title="Enter your code"
      description={describeStep({ challenge, isSecondStep, isCodeSent })}
      onBack={onBack}
    >
      <CodeForm
        allowsRecoveryCode={isSecondStep}
        isSubmitting={verification.isPending}
        resendProps={{ channel: challenge.channel, isCodeSent, mutation: resend }}
        onSubmit={verification.mutateAsync}
      />
      {isSecondStep && challenge.channel === 'sms' && (
        <Button
          label="I lost my phone and my codes"
          tone="plain"
          size="medium"
          onPress={() => router.replace('/sign-in/recover')}
        />
      )}
    </FormScreen>
  );
}
