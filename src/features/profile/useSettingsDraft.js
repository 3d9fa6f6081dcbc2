import { useCallback, useState } from 'react';

function selectChanges(edits, profile) {
  const isChanged = ([name, value]) => JSON.stringify(value) !== JSON.stringify(profile[name]);
  return Object.fromEntries(Object.entries(edits).filter(isChanged));
}

/** Holds edits to `profile` until they are saved. `changes` has only the values that differ. */
export function useSettingsDraft(profile) {
  const [edits, setEdits] = useState({});
  const changes = selectChanges(edits, profile);

  return {
    values: { ...profile, ...edits },
    changes,
    hasChanges: Object.keys(changes).length > 0,
    editValues: (values) =>
      setEdits((current) => selectChanges({ ...current, ...values }, profile)),
    // An edit made while the save was in progress remains.
    clearSavedEdits: (savedProfile) => setEdits((current) => selectChanges(current, savedProfile)),
    clearEdits: useCallback(() => setEdits({}), []),
  };
}
