import { useIsOffline } from '../../api/SessionProvider';
import { Button } from './Button';
import { FieldError } from './FieldError';

/** The button of a `useSubmission`, below its error. It is disabled while offline. */
export function SubmitButton({ submission, isDisabled = false, ...props }) {
  const isOffline = useIsOffline();
  return (
    <>
      <FieldError message={submission.errorMessage} />
      <Button isLoading={submission.isPending} isDisabled={isDisabled || isOffline} {...props} />
    </>
  );
}
