import { ConfirmedSubmitButton } from '../../../components/ui/ConfirmedSubmitButton';
import { useCalendarSubmission } from '../feedback';

/** Runs a destructive `mutation` with `variables` once the user accepts `confirmation`. */
export function ConfirmedActionButton({ mutation, ...props }) {
  return <ConfirmedSubmitButton submission={useCalendarSubmission(mutation)} {...props} />;
}
