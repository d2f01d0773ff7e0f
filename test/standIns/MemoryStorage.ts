/** A device's storage. A batch is written key by key, as on iOS, and `beforeWrite` may fail any. */
export class MemoryStorage {
  values = new Map();
  beforeWrite = (_key) => {};

  async getAllKeys() {
    return [...this.values.keys()];
  }

  async getMany(keys) {
    return Object.fromEntries(keys.map((key) => [key, this.values.get(key) ?? null]));
  }

  async setMany(entries) {
    for (const [key, value] of Object.entries(entries)) {
      this.beforeWrite(key);
      this.values.set(key, value);
    }
  }

  async removeMany(keys) {
    for (const key of keys) this.values.delete(key);
  }
}
