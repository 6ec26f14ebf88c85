import { randomUUID } from 'expo-crypto';

/** A Push whose permission is `pushPermission`, where a prompt is always accepted. `emit` delivers a push. */
export function createFakePush(settings) {
  const token = `fake-${randomUUID()}`;
  const listeners = new Set();
  const hasPermission = async () => settings.getState().pushPermission === 'granted';

  return {
    hasPermission,
    requestPermission() {
      if (settings.getState().pushPermission === 'undetermined')
        settings.setState({ pushPermission: 'granted' });
      return hasPermission();
    },
    getToken: async () => ({ token, platform: 'ios' }),
    onReceive(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    emit: (push) => listeners.forEach((listener) => listener(push)),
  };
}
