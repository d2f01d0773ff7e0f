import { plainPhoto, uploadPhoto } from './photos';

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
  const { status } = await uploadPhoto(person, imageId, await plainPhoto());
  if (status !== 200) throw new Error(`The upload got ${status}`);
  return { listingId, imageId };
}
