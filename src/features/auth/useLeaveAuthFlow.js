import { router, useNavigation } from 'expo-router';
import { useSession } from '../../api/SessionProvider';

/** Returns the function that closes every sign-in screen and shows the screen beneath them. */
export function useLeaveAuthFlow() {
  const rootNavigation = useNavigation().getParent();
  return function leaveAuthFlow() {
    if (!rootNavigation.isFocused()) return;
    if (rootNavigation.getState().index > 0) rootNavigation.pop();
    else router.replace('/');
  };
}

export function useContinueAsGuest() {
  const session = useSession();
  const leaveAuthFlow = useLeaveAuthFlow();
  return async function continueAsGuest() {
    await session.continueAsGuest();
    leaveAuthFlow();
  };
}
