import { datePicker } from './datePicker';
import { fileStore } from './fileStore';
import { createNetwork } from './network';
import { shareIntent } from './shareIntent';
import { shareSheet } from './shareSheet';
import { createTokenStore } from './tokenStore';

/** The capabilities that need a phone but no account with a store or a vendor. */
export const createDeviceServices = () => ({
  datePicker,
  fileStore,
  network: createNetwork(),
  shareIntent,
  shareSheet,
  signedOutTokenStore: createTokenStore('signedOutToken'),
  tokenStore: createTokenStore('sessionToken'),
});
