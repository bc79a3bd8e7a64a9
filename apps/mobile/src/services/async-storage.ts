import type { Storage } from '@makerspace/sync/ports';
import AsyncStorage from '@react-native-async-storage/async-storage';

export const asyncStorage: Storage = {
  keys: async (prefix) => (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(prefix)),
  async read(keys) {
    if (!keys.length) return [];
    const found = new Map(await AsyncStorage.multiGet(keys));
    return keys.map((key) => found.get(key) ?? null);
  },
  // AsyncStorage refuses an empty list.
  write: async (records) => (records.length ? AsyncStorage.multiSet(records) : undefined),
  remove: async (keys) => (keys.length ? AsyncStorage.multiRemove(keys) : undefined),
};
