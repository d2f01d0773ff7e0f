import { fromBrowserFiles } from './fromBrowserFiles';
import type { PhotoPicker } from './types';

/** Not the library's picker, which drops a whole selection for one file that is no picture. */
export const photoPicker: PhotoPicker = {
  hasCamera: () => matchMedia('(pointer: coarse)').matches,
  pick: (source) =>
    new Promise((resolve) => {
      const input = Object.assign(document.createElement('input'), {
        type: 'file',
        accept: 'image/*',
        multiple: source === 'gallery',
        hidden: true,
      });
      if (source === 'camera') input.setAttribute('capture', 'environment');
      input.onchange = input.oncancel = () => {
        resolve(fromBrowserFiles(input.files));
        input.remove();
      };
      document.body.appendChild(input).click();
    }),
  recover: async () => [],
};
