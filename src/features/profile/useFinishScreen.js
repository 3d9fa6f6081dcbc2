import { useNavigation } from 'expo-router';
import { useFeedback } from '../../components/ui/useFeedback';
import { navigateBack } from '../../lib/navigation';

/** Returns the function that calls `leaveScreen`, unless the user has left while a request ran. */
export function useLeaveScreen(leaveScreen = navigateBack) {
  const navigation = useNavigation();
  return () => {
    if (navigation.isFocused()) leaveScreen();
  };
}

/** Returns the function that reports a saved change with `message` and leaves the screen. */
export function useFinishScreen(message, onLeave) {
  const { reportSuccess } = useFeedback();
  const leaveScreen = useLeaveScreen(onLeave);
  return function finishScreen() {
    reportSuccess(message);
    leaveScreen();
  };
}
