import { PHOTO_EDGE, PHOTO_REFUSALS, type PhotoSize } from '@domain/listings/photos';
import { HttpError } from '@server/http/errors';
import sharp from 'sharp';

const MAX_MEGAPIXELS = 60;

// JPEG, PNG and WebP. Checked first, as sharp would also run SVG and rarer decoders.
const SIGNATURES = /^(ffd8ff|89504e47|52494646.{8}57454250)/;

function refuseAsNoPicture(): never {
  throw new HttpError(415, 'not_a_picture', PHOTO_REFUSALS.notAPicture);
}

/** sharp writes no metadata unless asked to, so the place where a photo was taken is left behind. */
const render = (bytes: Buffer, size: PhotoSize) =>
  sharp(bytes, { failOn: 'error' })
    .autoOrient()
    .resize(PHOTO_EDGE[size], PHOTO_EDGE[size], { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: 'white' })
    .jpeg({ quality: 82 })
    .toBuffer({ resolveWithObject: true })
    .catch(refuseAsNoPicture);

/** An upload as upright JPEGs, one of each size. */
export async function preparePhoto(bytes: Buffer) {
  if (!SIGNATURES.test(bytes.toString('hex', 0, 12))) refuseAsNoPicture();
  const { width, height } = await sharp(bytes, { limitInputPixels: false })
    .metadata()
    .catch(refuseAsNoPicture);
  if (width * height > MAX_MEGAPIXELS * 1e6) {
    const message = `This picture is too large. The limit is ${MAX_MEGAPIXELS} megapixels`;
    throw new HttpError(413, 'too_large', message);
  }
  const full = await render(bytes, 'full');
  return { full, thumb: await render(full.data, 'thumb') };
}
