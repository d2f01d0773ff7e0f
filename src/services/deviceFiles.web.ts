import type { LocalFiles } from './LocalFiles';

// Kept, and protected by `storage.persist()`, together with the records in IndexedDB.
const open = () => caches.open('keyturn-files');

const read = async (key: string) => (await (await open()).match(`/${key}`))?.blob();

const addresses = new Map<string, string>();

export const deviceFiles: LocalFiles = {
  getAllKeys: async () =>
    (await (await open()).keys()).map(({ url }) => new URL(url).pathname.slice(1)),
  async removeMany(keys) {
    const cache = await open();
    await Promise.all(keys.map((key) => cache.delete(`/${key}`)));
    for (const key of keys) {
      URL.revokeObjectURL(addresses.get(key) ?? '');
      addresses.delete(key);
    }
  },
  write: async (key, bytes) =>
    (await open()).put(`/${key}`, new Response(new Blob([bytes], { type: 'image/jpeg' }))),
  async locate(key) {
    const file = addresses.has(key) ? undefined : await read(key);
    if (file) addresses.set(key, URL.createObjectURL(file));
    return addresses.get(key);
  },
  async asForm(key) {
    const file = await read(key);
    if (!file) throw new Error('The photo is no longer on this device');
    const form = new FormData();
    form.append('file', file, 'photo.jpg');
    return form;
  },
};
