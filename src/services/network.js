import NetInfo from '@react-native-community/netinfo';

export function createNetwork({ apiUrl }) {
  // By default NetInfo probes a third party.
  NetInfo.configure({
    reachabilityUrl: `${apiUrl}/health`,
    reachabilityTest: async (response) => response.status === 200,
  });

  return {
    // `isConnected` is null until it is known. Failed requests reveal a network that has no internet.
    subscribe: (listener) => NetInfo.addEventListener(({ isConnected }) => listener(isConnected !== false)),
  };
}
