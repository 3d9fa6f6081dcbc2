/** Sets `isFirst` and `isLast`. Closed rows share a card, and an open one has its own. */
function markCardEdges(rows) {
  const isJoined = (row, adjacentRow) =>
    Boolean(adjacentRow) && !row.isExpanded && !adjacentRow.isExpanded;
  return rows.map((row, index) => ({
    ...row,
    isFirst: !isJoined(row, rows[index - 1]),
    isLast: !isJoined(row, rows[index + 1]),
  }));
}

export function listReviewRows({ drafts, changedEvents, skippedEntries, expandedKeys }) {
  const draftRows = drafts.map((draft) => ({
    type: 'draft',
    key: draft.sourceKey,
    draft,
    isExpanded: expandedKeys.includes(draft.sourceKey),
  }));
  const changedRows = changedEvents.map((event) => ({
    type: 'changed',
    key: event.sourceKey,
    event,
  }));
  const skippedRows = skippedEntries.map((entry, index) => ({
    type: 'skipped',
    key: `skipped-${index}`,
    entry,
  }));
  return [draftRows, changedRows, skippedRows].flatMap(markCardEdges);
}
