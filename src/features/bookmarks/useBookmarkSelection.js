import { useIsFocused } from 'expo-router';
import { useState } from 'react';
import { useDetailSelection } from '../../components/ui/useDetailSelection';

/**
 * Selects the soonest bookmark by default. That default is fixed while the tab is in view, or
 * removing a bookmark would put the next event's button under the user's finger.
 */
export function useBookmarkSelection(occurrences) {
  const isFocused = useIsFocused();
  const soonestId = occurrences[0]?.id;
  const [defaultId, setDefaultId] = useState(soonestId);
  if (defaultId !== soonestId && (!defaultId || !isFocused)) setDefaultId(soonestId);

  return useDetailSelection('/occurrences', defaultId);
}
