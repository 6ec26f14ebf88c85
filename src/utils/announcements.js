import { AccessibilityInfo, Platform } from 'react-native';

/** Has VoiceOver read `message`, since iOS has no live regions. On Android, a live region must hold the message. */
export function announceOnIos(message) {
  if (message && Platform.OS === 'ios') AccessibilityInfo.announceForAccessibility(message);
}
