import { useNavigation } from 'expo-router';
import { useFeedback } from '../../components/ui/useFeedback';
import { formatCount } from '../../lib/text';
import { convertRequestError, findFirstError } from '../eventEditor/validation';
import { useCreateEventBatch } from './api';
import { createRequestDraft } from './drafts';
import { closeReview } from './links';
import { ERROR_MESSAGES } from './messages';
import { useReviewActions } from './reviewStore';

function describeResult({ createdCount, existingCount }) {
  const parts = [
    createdCount > 0 && `${formatCount(createdCount, 'event')} created`,
    existingCount > 0 &&
      `${formatCount(existingCount, 'event was', 'events were')} already created`,
  ];
  return parts.filter(Boolean).join('. ');
}

function describeError(error, drafts) {
  const message = findFirstError(convertRequestError(error, ERROR_MESSAGES));
  const refusedDraft = drafts.find(({ sourceKey }) => sourceKey === error.details?.sourceKey);
  return refusedDraft
    ? `Nothing was created. Check “${refusedDraft.fields.title}”: ${message}`
    : message;
}

/**
 * Creates the selected drafts, and keeps the others on the device. The review stays open while it has
 * an incomplete draft or a changed event.
 */
export function useCreateDrafts(batch, { drafts, changedEvents }, { onDraftRefused }) {
  const navigation = useNavigation();
  const mutation = useCreateEventBatch(batch.calendarId);
  const { removeDrafts, discardReview, setText } = useReviewActions(batch);
  const { reportSuccess, reportFailure } = useFeedback();
  const selectedDrafts = drafts.filter(({ isSelected }) => isSelected);

  function handleSuccess(result) {
    reportSuccess(describeResult(result));
    removeDrafts(selectedDrafts.map(({ sourceKey }) => sourceKey));
    if (changedEvents.length > 0 || drafts.some(({ isComplete }) => !isComplete)) return;

    if (navigation.isFocused()) closeReview(batch);
    if (selectedDrafts.length === drafts.length) discardReview();
    setText(undefined);
  }

  function handleFailure(error) {
    reportFailure();
    if (error.details?.sourceKey) onDraftRefused(error.details.sourceKey);
  }

  function createDrafts() {
    const body = { source: batch.source, drafts: selectedDrafts.map(createRequestDraft) };
    return mutation.mutateAsync(body).then(handleSuccess, handleFailure);
  }

  return {
    createDrafts,
    selectedCount: selectedDrafts.length,
    isPending: mutation.isPending,
    errorMessage: mutation.error && describeError(mutation.error, drafts),
  };
}
