// An invite that a guest opens is kept on the device, outside any account, until a signed-in user
// has seen it.
import { router, useSegments } from 'expo-router';
import { useEffect } from 'react';
import { useAdapters } from '../../adapters/context';
import { useAccount } from '../../api/SessionProvider';

const PENDING_INVITE_KEY = 'trestle/pendingInvite';

/** Stores `code` while a guest views it, and removes it once it is seen signed in or is invalid. */
export function useStorePendingInvite(code, { isFocused, isInvalid }) {
  const { storage } = useAdapters();
  const { isGuest } = useAccount();

  useEffect(() => {
    if (!isFocused) return;
    if (isGuest && !isInvalid) storage.setItem(PENDING_INVITE_KEY, code);
    else storage.removeItem(PENDING_INVITE_KEY);
  }, [code, isFocused, isGuest, isInvalid, storage]);
}

/** Opens the stored invite when a signed-in user reaches the tabs. */
export function useResumePendingInvite() {
  const { storage } = useAdapters();
  const { isGuest } = useAccount();
  const isOnTabs = useSegments()[0] === '(tabs)';

  useEffect(() => {
    if (isGuest || !isOnTabs) return;
    storage.getItem(PENDING_INVITE_KEY).then((code) => {
      if (code) router.navigate(`/invite/${code}`);
    });
  }, [isGuest, isOnTabs, storage]);
}
