import { useConfirmation } from './ConfirmDialog';
import { SubmitButton } from './SubmitButton';

/** A SubmitButton that submits `variables` once the user accepts the destructive `confirmation`. */
export function ConfirmedSubmitButton({
  confirmation,
  submission,
  variables,
  successMessage,
  onSuccess,
  ...buttonProps
}) {
  const requestConfirmation = useConfirmation();

  async function confirmAndSubmit() {
    if (!(await requestConfirmation({ ...confirmation, isDestructive: true }))) return;
    if (await submission.submit(variables, successMessage)) onSuccess?.();
  }

  return <SubmitButton submission={submission} onPress={confirmAndSubmit} {...buttonProps} />;
}
