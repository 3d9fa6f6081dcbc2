import { router } from 'expo-router';
import { useCallback, useState } from 'react';
import { useLayout } from '../../theme/useLayout';

/**
 * `openDetail(id)` selects an item for the detail pane, or on a narrow window opens the route
 * `${basePath}/${id}`. The selection returns to `defaultId` when `resetKey` changes.
 */
export function useDetailSelection(basePath, defaultId, resetKey) {
  const { isSplit } = useLayout();
  const [selection, setSelection] = useState(null);

  const openDetail = useCallback(
    (id) => {
      setSelection({ id, resetKey });
      // Unlike `push`, `navigate` opens one screen for a double tap.
      if (!isSplit) router.navigate(`${basePath}/${id}`);
    },
    [basePath, isSplit, resetKey],
  );

  const currentId = selection && selection.resetKey === resetKey ? selection.id : defaultId;
  return {
    selectedId: isSplit ? currentId : undefined,
    openDetail,
    resetSelection: () => setSelection(null),
  };
}
