import { useReducedMotion } from 'react-native-reanimated';

/** The `screenOptions` of every stack. Screens draw their own header. */
export function useStackOptions() {
  const isMotionReduced = useReducedMotion();
  return isMotionReduced ? { headerShown: false, animation: 'fade' } : { headerShown: false };
}
