import sharp from 'sharp';

export const plainPhoto = (background = 'teal', width = 60, height = 40) =>
  sharp({ create: { width, height, channels: 3, background } })
    .jpeg()
    .toBuffer();

/** Red above blue when upright, but stored on its side, as a camera does, with a place in it. */
export async function sidewaysPhoto() {
  return sharp(await plainPhoto('red', 1200, 3000))
    .extend({ right: 1200, background: 'blue' })
    .withExif({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '51/1 27/1 0/1' } })
    .withMetadata({ orientation: 6 })
    .toBuffer();
}

export async function isUpright(bytes) {
  const [, , , topRightRed, , , bottomLeftRed] = await sharp(bytes)
    .resize(2, 2, { fit: 'fill' })
    .raw()
    .toBuffer();
  return topRightRed > 200 && bottomLeftRed < 50;
}

export function uploadPhoto(person, id, bytes) {
  const form = new FormData();
  form.append('file', new Blob([bytes], { type: 'image/jpeg' }), 'photo.jpg');
  return person.call(`/images/${id}`, form);
}
