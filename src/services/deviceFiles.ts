import { Directory, File, Paths } from 'expo-file-system';
import sortBy from 'lodash/sortBy.js';
import type { LocalFiles } from './LocalFiles';

// Not the cache folder, which the system may empty while a photo waits for a signal.
const folder = () => new Directory(Paths.document, 'files');
const fileAt = (key: string) => new File(folder(), key.replaceAll('/', '_'));

export const deviceFiles: LocalFiles = {
  async getAllKeys() {
    const files = folder().exists ? folder().list() : [];
    return sortBy(files, (file) => file.info().modificationTime).map(({ name }) =>
      name.replaceAll('_', '/'),
    );
  },
  async removeMany(keys) {
    for (const file of keys.map(fileAt)) if (file.exists) file.delete();
  },
  async write(key, bytes) {
    folder().create({ idempotent: true });
    // Moved once whole, so that a crash leaves no half of a picture.
    const partial = new File(Paths.cache, fileAt(key).name);
    partial.write(new Uint8Array(bytes));
    await partial.move(fileAt(key), { overwrite: true });
  },
  async locate(key) {
    const { exists, uri } = fileAt(key);
    return exists ? uri : undefined;
  },
  async asForm(key) {
    const { uri, name } = fileAt(key);
    const form = new FormData();
    // React Native streams a part that is described this way from the disk.
    form.append('file', { uri, name, type: 'image/jpeg' } as unknown as Blob);
    return form;
  },
};
