import type { Ports } from '@makerspace/sync/ports';
import * as SecureStore from 'expo-secure-store';

/** A token stays out of backups, so restoring one cannot make a second copy of this phone. */
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const secrets: Ports['secrets'] = {
  read: (keys) => Promise.all(keys.map((key) => SecureStore.getItemAsync(key, OPTIONS))),
  async write(records) {
    for (const [key, value] of records) await SecureStore.setItemAsync(key, value, OPTIONS);
  },
  async remove(keys) {
    for (const key of keys) await SecureStore.deleteItemAsync(key, OPTIONS);
  },
};
