import * as Haptics from 'expo-haptics';

// A phone without a haptic engine rejects these calls, and the action goes on without feedback.
const ignoreError = () => {};

export const playTickHaptic = () => Haptics.selectionAsync().catch(ignoreError);

export const playDropHaptic = () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light).catch(ignoreError);

export const playSuccessHaptic = () =>
  Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success).catch(ignoreError);
