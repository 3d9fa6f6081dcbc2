import { router } from 'expo-router';

/** A screen opened by a link has no history, so it leaves to the feed. */
export function navigateBack() {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}
