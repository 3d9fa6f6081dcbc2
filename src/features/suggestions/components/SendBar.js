import { router } from 'expo-router';
import { useStore } from 'zustand';
import { useIsOffline } from '../../../api/SessionProvider';
import { Button } from '../../../components/ui/Button';
import { ButtonRow } from '../../../components/ui/ButtonRow';
import { useConfirmation } from '../../../components/ui/ConfirmDialog';
import { FieldError } from '../../../components/ui/FieldError';
import { useFeedback } from '../../../components/ui/useFeedback';
import { DISCARD_CONFIRMATION } from '../../../components/ui/useUnsavedChangesGuard';
import { navigateBack } from '../../../lib/navigation';
import { FormErrorSummary } from '../../eventEditor/components/FormErrorSummary';
import { selectHasInput, selectIsNoteTooLong } from '../drafts';
import { CREATION_ERROR_MESSAGES } from '../labels';

const DISCARD_SUGGESTION_CONFIRMATION = {
  ...DISCARD_CONFIRMATION,
  title: 'Discard this suggestion?',
  message: 'It hasn’t been sent, so your changes will be lost.',
  confirmLabel: 'Discard suggestion',
};

/** `draft` is the result of openDraft, and `creation` of useCreateSuggestion. */
export function SendBar({ draft: { store, deleteDraft }, creation }) {
  const isUploading = useStore(store, (state) => state.isUploading);
  const isNoteTooLong = useStore(store, selectIsNoteTooLong);
  const isOffline = useIsOffline();
  const requestConfirmation = useConfirmation();
  const { reportSuccess, reportFailure } = useFeedback();

  async function discardSuggestion() {
    const hasInput = selectHasInput(store.getState());
    if (hasInput && !(await requestConfirmation(DISCARD_SUGGESTION_CONFIRMATION))) return;
    deleteDraft();
    navigateBack();
  }

  async function sendSuggestion() {
    const { occurrenceId, baseFields, note, validateDraft, showError } = store.getState();
    const fields = validateDraft();
    if (!fields || isNoteTooLong) {
      reportFailure();
      return;
    }

    try {
      // `onSuccess` does not run if the user has closed the form meanwhile.
      await creation.mutateAsync(
        { occurrenceId, base: baseFields, draft: fields, note },
        { onSuccess: ({ id }) => router.replace(`/suggestions/${id}`) },
      );
      deleteDraft();
      reportSuccess('Suggestion sent');
    } catch (error) {
      showError(error, CREATION_ERROR_MESSAGES);
      reportFailure();
    }
  }

  return (
    <>
      {isNoteTooLong ? (
        <FieldError message="Shorten your note to send this." />
      ) : (
        <FormErrorSummary />
      )}
      <ButtonRow>
        <Button
          label="Discard"
          tone="muted"
          className="grow"
          isDisabled={creation.isPending}
          onPress={discardSuggestion}
        />
        <Button
          label={isUploading ? 'Uploading…' : 'Send'}
          accessibilityLabel={isUploading ? undefined : 'Send suggestion'}
          className="grow-[9]"
          isDisabled={isOffline}
          isLoading={creation.isPending || isUploading}
          onPress={sendSuggestion}
        />
      </ButtonRow>
    </>
  );
}
