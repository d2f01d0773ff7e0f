/** One key's write is atomic. A batch may not be. */
export interface KeyValueStore {
  getAllKeys(): Promise<readonly string[]>;
  getMany(keys: string[]): Promise<Record<string, string | null>>;
  setMany(entries: Record<string, string>): Promise<void>;
  removeMany(keys: string[]): Promise<void>;
}

export const readValue = async (store: KeyValueStore, key: string) =>
  (await store.getMany([key]))[key] ?? null;

export type Keyed = Pick<KeyValueStore, 'getAllKeys' | 'removeMany'>;

export const keysUnder = async (store: Keyed, prefix: string) =>
  (await store.getAllKeys()).filter((key) => key.startsWith(prefix));

export const removeUnder = async (store: Keyed, prefix: string) =>
  store.removeMany(await keysUnder(store, prefix));
