/**
 * Reduces an Expo permission response to what a screen acts on.
 * @returns {'granted' | 'undetermined' | 'blocked'} "blocked" can only be changed in Settings.
 */
export function parsePermissionResponse({ granted, canAskAgain }) {
  if (granted) return 'granted';
  return canAskAgain ? 'undetermined' : 'blocked';
}
