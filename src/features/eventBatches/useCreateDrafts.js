import { router, useNavigation } from 'expo-router';
import { useFeedback } from '../../components/ui/useFeedback';
import { formatCount } from '../../lib/text';
import { convertRequestError, findFirstError } from '../eventEditor/validation';
import { useCreateEventBatch } from './api';
import { createRequestDraft } from './drafts';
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

/** Creates the selected drafts. The review stays open while an incomplete draft is left in it. */
export function useCreateDrafts(batch, drafts, { onDraftRefused }) {
  const navigation = useNavigation();
  const mutation = useCreateEventBatch(batch.calendarId);
  const { removeDrafts, discardReview, setText } = useReviewActions(batch);
  const { reportSuccess, reportFailure } = useFeedback();
  const selectedDrafts = drafts.filter(({ isSelected }) => isSelected);

  function handleSuccess(result) {
    reportSuccess(describeResult(result));
    if (drafts.some(({ isComplete }) => !isComplete)) {
      removeDrafts(selectedDrafts.map(({ sourceKey }) => sourceKey));
      return;
    }
    if (navigation.isFocused()) router.dismissTo(`/calendars/${batch.calendarId}/manage/events`);
    discardReview();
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
