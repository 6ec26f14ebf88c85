import NetInfo from '@react-native-community/netinfo';

export function createNetwork() {
  // By default NetInfo polls a third party. The app's own failed requests reveal a network that has no internet.
  NetInfo.configure({ reachabilityShouldRun: () => false });

  return {
    // `isConnected` is null until it is known.
    subscribe: (listener) => NetInfo.addEventListener(({ isConnected }) => listener(isConnected !== false)),
  };
}
