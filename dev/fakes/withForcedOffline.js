import axios, { AxiosError, getAdapter } from 'axios';

const sendRequest = getAdapter(axios.defaults.adapter);

/** While `isForcedOffline` is set, `network` reports no connection and every axios request fails, as in airplane mode. */
export function withForcedOffline(network, settings) {
  function assertOnline(config) {
    if (settings.getState().isForcedOffline) {
      throw new AxiosError('forced offline', AxiosError.ERR_NETWORK, config);
    }
  }

  axios.defaults.adapter = async (config) => {
    assertOnline(config);
    const response = await sendRequest(config);
    // A response that was in flight is lost too.
    assertOnline(config);
    return response;
  };

  return {
    subscribe(listener) {
      let isConnected = true;
      const notifyListener = () => listener(isConnected && !settings.getState().isForcedOffline);
      const unsubscribeFromSettings = settings.subscribe(notifyListener);
      const unsubscribeFromNetwork = network.subscribe((value) => {
        isConnected = value;
        notifyListener();
      });
      return () => {
        unsubscribeFromSettings();
        unsubscribeFromNetwork();
      };
    },
  };
}
