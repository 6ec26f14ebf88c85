import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

/**
 * @typedef {object} Push
 * @property {() => Promise<boolean>} hasPermission Never prompts.
 * @property {() => Promise<boolean>} requestPermission Prompts if the system still allows it.
 * @property {() => Promise<{ token: string, platform: 'ios' | 'android' }>} getToken The native APNs or FCM token.
 * @property {(listener: (push: { data: object, isTapped: boolean }) => void) => () => void} onReceive
 *   Reports pushes that arrive in the foreground, and taps, including the one that started the app.
 */

const ANDROID_CHANNEL_ID = 'default';

const hasPermission = async () => (await Notifications.getPermissionsAsync()).granted;

async function requestPermission() {
  if (Platform.OS === 'android') {
    // Android 13 shows its prompt only once a channel exists.
    await Notifications.setNotificationChannelAsync(ANDROID_CHANNEL_ID, {
      name: 'Nidelle',
      importance: Notifications.AndroidImportance.HIGH,
    });
  }
  return (await Notifications.requestPermissionsAsync()).granted;
}

async function getToken() {
  const { data, type } = await Notifications.getDevicePushTokenAsync();
  return { token: data, platform: type };
}

function onReceive(listener) {
  const handleTap = ({ notification }) => {
    Notifications.clearLastNotificationResponse();
    listener({ data: notification.request.content.data, isTapped: true });
  };
  const subscriptions = [
    Notifications.addNotificationResponseReceivedListener(handleTap),
    Notifications.addNotificationReceivedListener(({ request }) =>
      listener({ data: request.content.data, isTapped: false }),
    ),
  ];
  const launchResponse = Notifications.getLastNotificationResponse();
  if (launchResponse) handleTap(launchResponse);
  return () => subscriptions.forEach((subscription) => subscription.remove());
}

/** @returns {Push} */
export function createPush() {
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });
  return { hasPermission, requestPermission, getToken, onReceive };
}
