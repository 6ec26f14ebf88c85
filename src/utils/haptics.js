import { noop } from 'es-toolkit';
import * as Haptics from 'expo-haptics';

// A phone without a haptic engine rejects these calls, and the action goes on without feedback.

export const playTickHaptic = () => Haptics.selectionAsync().catch(noop);

export const playDropHaptic = () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light).catch(noop);

export const playSuccessHaptic = () =>
  Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success).catch(noop);
