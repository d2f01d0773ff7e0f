import type { PhotoSize } from '@domain/listings/photos';
import type { Photo } from '@domain/records/image';
import { MINUTE } from '@domain/time';
import type { ApiClient } from './ApiClient';
import { ApiError } from './ApiError';

const timeout = 2 * MINUTE;

// A sign-on page of a public network must pass for neither a photo nor a receipt.
const notOurs = () => new ApiError('offline', 'Something other than the server answered');

export const photoCalls = (api: ApiClient) => ({
  async upload(id: string, form: FormData, onProgress: (share: number) => void) {
    const answer = await api.post<Photo | null>(`/images/${id}`, form, {
      timeout,
      onUploadProgress: ({ progress = 0 }) => onProgress(progress),
    });
    if (answer?.id !== id) throw notOurs();
  },
  async download(id: string, size: PhotoSize) {
    const bytes = await api.get<ArrayBuffer>(`/images/${id}`, {
      params: { size },
      responseType: 'arraybuffer',
      timeout,
    });
    const [first, second] = new Uint8Array(bytes);
    if (first !== 0xff || second !== 0xd8) throw notOurs();
    return bytes;
  },
});
