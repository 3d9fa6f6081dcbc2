import { useSubmission } from '../../components/ui/useSubmission';
import { getOfficeErrorMessage } from './messages';

export function useOfficeSubmission(mutation, options) {
  return useSubmission(mutation, { formatError: getOfficeErrorMessage, ...options });
}
