import AsyncStorage from '@react-native-async-storage/async-storage';
import type { KeyValueStore } from './KeyValueStore';

export const openDeviceStorage = (): KeyValueStore => ({
  getAllKeys: () => AsyncStorage.getAllKeys(),
  getMany: async (keys) =>
    keys.length > 0 ? Object.fromEntries(await AsyncStorage.multiGet(keys)) : {},
  // The library refuses an empty batch.
  async setMany(entries) {
    if (Object.keys(entries).length > 0) await AsyncStorage.multiSet(Object.entries(entries));
  },
  async removeMany(keys) {
    if (keys.length > 0) await AsyncStorage.multiRemove(keys);
  },
});
