import * as Notifications from 'expo-notifications';
import { createPush } from './push';

jest.mock('expo-notifications', () => ({
  setNotificationHandler: jest.fn(),
  addNotificationReceivedListener: () => ({ remove() {} }),
  addNotificationResponseReceivedListener: () => ({ remove() {} }),
  clearLastNotificationResponse: jest.fn(),
  getLastNotificationResponse: () => ({
    notification: { request: { content: { data: { type: 'dailySummary' } } } },
  }),
  getDevicePushTokenAsync: async () => ({ type: 'ios', data: 'native-token' }),
}));

it('returns the native device token with its platform', async () => {
  expect(await createPush().getToken()).toEqual({ token: 'native-token', platform: 'ios' });
});

it('reports the tap that started the app, and clears it so that it is handled once', () => {
  const listener = jest.fn();

  createPush().onReceive(listener);

  expect(listener).toHaveBeenCalledWith({ data: { type: 'dailySummary' }, isTapped: true });
  expect(Notifications.clearLastNotificationResponse).toHaveBeenCalled();
});
