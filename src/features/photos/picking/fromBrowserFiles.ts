import { PHOTO_EDGE } from '@domain/listings/photos';
import { JPEG_QUALITY, type PickedFile } from './types';

export const fromBrowserFiles = (files: FileList | null): PickedFile[] =>
  Array.from(files ?? [], (file) => ({
    name: file.name,
    size: file.size,
    shrink: () => shrink(file),
  }));

async function shrink(file: File) {
  const picture = await createImageBitmap(file);
  const scale = Math.min(1, PHOTO_EDGE.full / Math.max(picture.width, picture.height));
  const width = Math.round(picture.width * scale) || 1;
  const height = Math.round(picture.height * scale) || 1;
  const canvas = new OffscreenCanvas(width, height);
  const brush = canvas.getContext('2d');
  if (!brush) throw new Error('The browser cannot draw');
  // JPEG has no transparency, and would show it as black.
  brush.fillStyle = 'white';
  brush.fillRect(0, 0, width, height);
  brush.imageSmoothingQuality = 'high';
  brush.drawImage(picture, 0, 0, width, height);
  picture.close();
  const jpeg = await canvas.convertToBlob({ type: 'image/jpeg', quality: JPEG_QUALITY });
  return { bytes: await jpeg.arrayBuffer(), width, height };
}
