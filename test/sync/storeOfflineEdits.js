import AsyncStorage from '@react-native-async-storage/async-storage';
import { createDevice } from './createDevice';

/** Leaves AsyncStorage as after an earlier, offline use of the app, in which `edit` called the account's actions. */
export async function storeOfflineEdits(owner, edit) {
  const device = await createDevice();
  await device.signIn(owner);
  device.goOffline();
  await edit(device.actions);
  await device.stop();
  await AsyncStorage.multiSet([...device.records]);
}
