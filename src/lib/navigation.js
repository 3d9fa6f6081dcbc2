import { router } from 'expo-router';

const TAB_PATHS = ['/', '/month', '/calendars', '/bookmarks', '/profile'];

/** A screen opened by a link has no history, so it leaves to the feed. */
export function navigateBack() {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}

/** From a screen above the tabs, `router.navigate` would mount a second tab navigator. */
export function navigateToPath(path) {
  if (TAB_PATHS.includes(path) && router.canDismiss()) router.dismissTo(path);
  else router.navigate(path);
}
