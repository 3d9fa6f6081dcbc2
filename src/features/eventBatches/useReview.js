import { createReviewDraft } from './drafts';
import { useDraftEdits } from './reviewStore';

// Keyed by a draft's immutable inputs, so that a keystroke validates one draft and not all 2,000.
const reviewDraftCache = new WeakMap();

const isImported = ({ warnings }) => warnings.includes('ALREADY_IMPORTED');

export const listNewDrafts = (preview) => preview.drafts.filter((draft) => !isImported(draft));

function getReviewDraft(parsedDraft, edits) {
  const key = edits ?? parsedDraft;
  if (!reviewDraftCache.has(key)) reviewDraftCache.set(key, createReviewDraft(parsedDraft, edits));
  return reviewDraftCache.get(key);
}

/** Returns the `drafts` with the user's edits, the `changedEvents` and the `skippedEntries`. */
export function useReview(batch, preview) {
  const edits = useDraftEdits(batch);
  const { changedEvents = [] } = preview;
  const changedKeys = new Set(changedEvents.map(({ sourceKey }) => sourceKey));
  const importedEntries = preview.drafts
    .filter((draft) => isImported(draft) && !changedKeys.has(draft.sourceKey))
    .map(({ title }) => ({ sourceText: title, reason: 'ALREADY_IMPORTED' }));

  return {
    drafts: listNewDrafts(preview).map((draft) => getReviewDraft(draft, edits?.[draft.sourceKey])),
    changedEvents,
    skippedEntries: [...preview.skippedEntries, ...importedEntries],
  };
}
