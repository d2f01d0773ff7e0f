import { createAsyncStorage } from 'async-storage-v3';
import type { KeyValueStore } from './KeyValueStore';

/** Version 3 keeps to IndexedDB. Version 2 would use localStorage, which an office outgrows. */
export function openDeviceStorage(): KeyValueStore {
  void navigator.storage.persist();
  return createAsyncStorage('keyturn');
}
