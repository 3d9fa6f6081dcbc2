import { getErrorMessage } from '../../api/errors';
import { useFeedback } from './useFeedback';

/**
 * Adds feedback to a mutation. `submit(variables, successMessage)` resolves to whether it
 * succeeded. A failure is worded in `errorMessage`, and with `hasErrorToast` also in a toast.
 */
export function useSubmission(mutation, { formatError = getErrorMessage, hasErrorToast } = {}) {
  const { reportSuccess, reportFailure } = useFeedback();

  async function submitMutation(variables, successMessage) {
    try {
      await mutation.mutateAsync(variables);
    } catch (error) {
      reportFailure(hasErrorToast ? formatError(error) : undefined);
      return false;
    }
    reportSuccess(successMessage);
    return true;
  }

  return {
    submit: submitMutation,
    isPending: mutation.isPending,
    errorMessage: mutation.error && formatError(mutation.error),
  };
}
