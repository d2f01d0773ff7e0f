/** A device's files. */
export class MemoryFiles {
  values = new Map();

  async getAllKeys() {
    return [...this.values.keys()];
  }

  async removeMany(keys) {
    for (const key of keys) this.values.delete(key);
  }

  async write(key, bytes) {
    this.values.set(key, bytes);
  }

  async locate(key) {
    return this.values.has(key) ? `memory://${key}` : undefined;
  }

  async asForm(key) {
    const form = new FormData();
    form.append('file', new Blob([this.values.get(key)]), 'photo.jpg');
    return form;
  }
}
