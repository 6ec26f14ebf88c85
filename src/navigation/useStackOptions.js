import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { sizes } from '../constants/theme';

/** The `screenOptions` of every stack. Screens draw their own header. */
export function useStackOptions() {
  const isMotionReduced = useReducedMotion();
  // The fade preset would turn the iOS swipe-back into a downward swipe.
  return isMotionReduced
    ? { headerShown: false, animation: 'fade', gestureDirection: 'horizontal' }
    : { headerShown: false };
}

/** Added to `useStackOptions` for the forms that open over the tabs. */
export function useModalOptions() {
  const isMotionReduced = useReducedMotion();
  const insets = useSafeAreaInsets();
  // The downward swipe starts on the header only, so that it never takes the form's scrolling.
  return isMotionReduced
    ? {}
    : { animation: 'slide_from_bottom', gestureResponseDistance: insets.top + sizes.header };
}
