import Constants from 'expo-constants';
import { Platform } from 'react-native';
import { createDeviceServices } from '../src/services/createDeviceServices';
import { createFakeBilling } from './fakes/createFakeBilling';
import { createFakePush } from './fakes/createFakePush';
import { withForcedOffline } from './fakes/withForcedOffline';
import { createPreviewServices } from './preview/createPreviewServices';

const IS_PREVIEW = Platform.OS === 'web';

const crashReporter = {
  reportError: (error) => console.warn('Crash report:', error),
  reportFailedSync: (notice) => console.warn('Failed sync:', notice),
};

/** The dev server runs on the computer that serves the bundle. End-to-end tests set `globalThis.testApiUrl`. */
export function getDevApiUrl() {
  const { hostUri, extra } = Constants.expoConfig;
  const hostname = IS_PREVIEW ? globalThis.location.hostname : hostUri.split(':')[0];
  return globalThis.testApiUrl ?? extra.apiUrl ?? `http://${hostname}:${extra.apiPort}`;
}

export function createDevServices(settings) {
  const deviceServices = IS_PREVIEW ? createPreviewServices() : createDeviceServices();
  return {
    ...deviceServices,
    network: withForcedOffline(deviceServices.network, settings),
    billing: createFakeBilling(settings),
    push: createFakePush(settings),
    crashReporter,
  };
}
