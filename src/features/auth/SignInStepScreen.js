import { Redirect } from 'expo-router';
import { setFlowResult, useFlowStore } from './flowStore';
import { CodeStep } from './steps/CodeStep';
import { EmailStep } from './steps/EmailStep';
import { NewPasswordStep } from './steps/NewPasswordStep';
import { ResetScheduledStep } from './steps/ResetScheduledStep';
import { SignUpStep } from './steps/SignUpStep';
import { useLeaveAuthFlow } from './useLeaveAuthFlow';

const STEP_COMPONENTS = {
  code: CodeStep,
  secondStep: CodeStep,
  email: EmailStep,
  signUp: SignUpStep,
  newPassword: NewPasswordStep,
  twoStepResetScheduled: ResetScheduledStep,
};

/** Shows whichever step the server asks for next. */
export function SignInStepScreen() {
  const { result, previousResult } = useFlowStore();
  const leaveAuthFlow = useLeaveAuthFlow();
  const Step = STEP_COMPONENTS[result?.step];
  if (!Step) return <Redirect href="/sign-in" />;

  const flow = {
    flowToken: result.flowToken,
    onStep: (nextResult) => setFlowResult(nextResult, result),
    onComplete: leaveAuthFlow,
  };
  const reopenEmailStep = () =>
    setFlowResult({ ...previousResult, email: result.challenge.destinationHint });
  // Only the email step can be repeated, to correct a mistyped address.
  const onBack = previousResult?.step === 'email' ? reopenEmailStep : undefined;
  return <Step key={result.flowToken} result={result} flow={flow} onBack={onBack} />;
}
