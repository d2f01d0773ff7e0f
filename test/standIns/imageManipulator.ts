import { randomUUID } from 'node:crypto';
import { File, Paths } from 'expo-file-system';

export const SaveFormat = { JPEG: 'jpeg' };

/** Takes every picture for a phone camera's, and saves its format and size as its bytes. */
export const ImageManipulator = {
  manipulate() {
    let sides = { width: 4000, height: 3000 };
    async function saveAsync({ format }) {
      const file = new File(Paths.cache, randomUUID());
      file.write(`${format} ${sides.width}x${sides.height}`);
      return { uri: file.uri, ...sides };
    }
    return {
      resize: ({ width }) => (sides = { width, height: width * 0.75 }),
      renderAsync: async () => ({ ...sides, saveAsync, release() {} }),
      release() {},
    };
  },
};
