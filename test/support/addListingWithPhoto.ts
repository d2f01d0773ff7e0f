import { randomBytes } from 'node:crypto';
import sharp from 'sharp';

/** Adds a listing with one uploaded photo, unlike any other. */
export async function addListingWithPhoto(person, fields = {}) {
  const listingId = await person.create('listing', {
    title: 'Garden flat',
    propertyType: 'flat',
    transactionType: 'sale',
    price: 250_000,
    addressText: '4 Mill Lane',
    ...fields,
  });
  const imageId = await person.create('image', { ownerType: 'listing', ownerId: listingId });
  const raw = { width: 64, height: 64, channels: 3 };
  const form = new FormData();
  form.set(
    'file',
    new Blob([
      await sharp(randomBytes(64 * 64 * 3), { raw })
        .jpeg()
        .toBuffer(),
    ]),
    'a.jpg',
  );
  await person.ok(`/images/${imageId}`, form);
  return { listingId, imageId };
}
