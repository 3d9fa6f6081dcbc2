import { router, useNavigation } from 'expo-router';

/** Returns the function that closes every sign-in screen and shows the screen beneath them. */
export function useLeaveAuthFlow() {
  const rootNavigation = useNavigation().getParent();
  return function leaveAuthFlow() {
    if (rootNavigation.getState().index > 0) rootNavigation.pop();
    else router.replace('/');
  };
}
