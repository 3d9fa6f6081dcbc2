import { useFeedback } from '../../components/ui/useFeedback';
import { navigateBack } from '../../lib/navigation';

/** Returns the function that reports a saved change with `message` and leaves the screen. */
export function useFinishScreen(message, leaveScreen = navigateBack) {
  const { reportSuccess } = useFeedback();
  return function finishScreen() {
    reportSuccess(message);
    leaveScreen();
  };
}
