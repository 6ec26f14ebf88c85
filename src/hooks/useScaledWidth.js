import { useWindowDimensions } from 'react-native';

/** `width` multiplied by the user's font scale. As a `flexBasis`, it wraps a row before large text breaks a word. */
export const useScaledWidth = (width) => width * useWindowDimensions().fontScale;
