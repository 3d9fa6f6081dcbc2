import { useMemo } from 'react';
import { createReviewDraft } from './drafts';
import { useDraftEdits } from './reviewStore';

const isImported = ({ warnings }) => warnings.includes('ALREADY_IMPORTED');

export const listNewDrafts = (preview) => preview.drafts.filter((draft) => !isImported(draft));

/** Returns the `drafts` to review, with the user's edits, and the `skippedEntries`. */
export function useReview(batch, preview) {
  const edits = useDraftEdits(batch);
  const uneditedDrafts = useMemo(
    () => listNewDrafts(preview).map((draft) => createReviewDraft(draft)),
    [preview],
  );
  const importedEntries = preview.drafts
    .filter(isImported)
    .map(({ title }) => ({ sourceText: title, reason: 'ALREADY_IMPORTED' }));

  return {
    drafts: uneditedDrafts.map((draft) =>
      edits?.[draft.sourceKey]
        ? createReviewDraft(draft.parsedDraft, edits[draft.sourceKey])
        : draft,
    ),
    skippedEntries: [...preview.skippedEntries, ...importedEntries],
  };
}
