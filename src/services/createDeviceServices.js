import { datePicker } from './datePicker';
import { fileStore } from './fileStore';
import { createNetwork } from './network';
import { shareIntent } from './shareIntent';
import { shareSheet } from './shareSheet';
import { tokenStore } from './tokenStore';

/** The capabilities that need a phone but no account with a store or a vendor. */
export const createDeviceServices = ({ apiUrl }) => ({
  datePicker,
  fileStore,
  network: createNetwork({ apiUrl }),
  shareIntent,
  shareSheet,
  tokenStore,
});
