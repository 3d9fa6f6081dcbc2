import { useMutation } from '@tanstack/react-query';
import { useNavigation } from 'expo-router';
import { useState } from 'react';
import { Keyboard } from 'react-native';
import { getErrorMessage } from '../../api/errors';
import { useApi } from '../../api/SessionProvider';
import { useConfirmation } from '../../components/ui/ConfirmDialog';
import { useFeedback } from '../../components/ui/useFeedback';
import { openReview } from './links';
import { ERROR_MESSAGES } from './messages';
import { useHasFieldEdits, useReviewActions } from './reviewStore';

const REPLACE_CONFIRMATION = {
  title: 'Start a new review?',
  message: 'The changes that you made to the earlier drafts will be lost.',
  confirmLabel: 'Start over',
  cancelLabel: 'Keep my drafts',
  isDestructive: true,
};

/** Sends input to `fetchPreview(api, calendarId, input)`, and opens the review of what it finds. */
export function useFindEvents(batch, { fetchPreview, emptyMessage }) {
  const api = useApi();
  const navigation = useNavigation();
  const hasEdits = useHasFieldEdits(batch);
  const { replacePreview } = useReviewActions(batch);
  const requestConfirmation = useConfirmation();
  const { reportSuccess, reportFailure } = useFeedback();
  const [errorMessage, setErrorMessage] = useState();

  function showError(message) {
    reportFailure();
    setErrorMessage(message);
  }

  function showPreview(preview) {
    reportSuccess();
    replacePreview(preview);
    if (navigation.isFocused()) openReview(batch);
  }

  const { mutate, isPending } = useMutation({
    mutationFn: (input) => fetchPreview(api, batch.calendarId, input),
    onSuccess: (preview) =>
      preview.drafts.length + preview.skippedEntries.length > 0
        ? showPreview(preview)
        : showError(emptyMessage),
    onError: (error) => showError(getErrorMessage(error, ERROR_MESSAGES)),
  });

  async function findEvents(input) {
    if (hasEdits && !(await requestConfirmation(REPLACE_CONFIRMATION))) return;
    Keyboard.dismiss();
    setErrorMessage(undefined);
    mutate(input);
  }

  return { findEvents, isPending, errorMessage, clearError: () => setErrorMessage(undefined) };
}
