import { useReducedMotion } from 'react-native-reanimated';

/** The `screenOptions` of a stack navigator. With reduced motion, screens fade instead of sliding. */
export function useStackOptions() {
  return { headerShown: false, animation: useReducedMotion() ? 'fade' : 'default' };
}
