import { useConfirmation } from '../../../components/ui/ConfirmDialog';
import { SubmitButton } from '../../../components/ui/SubmitButton';
import { useCalendarSubmission } from '../feedback';

/** Runs a destructive `mutation` with `variables` once the user accepts `confirmation`. */
export function ConfirmedActionButton({
  confirmation,
  mutation,
  variables,
  successMessage,
  onSuccess,
  ...buttonProps
}) {
  const requestConfirmation = useConfirmation();
  const submission = useCalendarSubmission(mutation);

  async function runAction() {
    if (!(await requestConfirmation({ ...confirmation, isDestructive: true }))) return;
    if (await submission.submit(variables, successMessage)) onSuccess?.();
  }

  return <SubmitButton submission={submission} onPress={runAction} {...buttonProps} />;
}
