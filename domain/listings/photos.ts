import sortBy from 'lodash/sortBy.js';
import { LIMITS } from '../limits';
import type { Photo } from '../records/image';
import type { RecordSource } from '../store/RecordSource';
import type { Effect } from '../sync/Effect';

export type PhotoOwner = Photo['ownerType'];

export const PHOTO_SIZES = ['full', 'thumb'] as const;
export type PhotoSize = (typeof PHOTO_SIZES)[number];

/** The longer side, in pixels. */
export const PHOTO_EDGE: Record<PhotoSize, number> = { full: 2048, thumb: 800 };

const MAX_MEGABYTES = 25;
export const MAX_PHOTO_BYTES = MAX_MEGABYTES * 1024 * 1024;

export const PHOTO_REFUSALS = {
  notAPicture: 'This is not a picture that can be read. Use JPEG, PNG or WebP',
  tooLarge: `This picture is too large. The limit is ${MAX_MEGABYTES} MB`,
  tooMany: `At most ${LIMITS.images} photos are allowed. Remove one to add another`,
};

/** A photo that was deleted only along with its listing or project keeps its place there. */
export const holdsAPlace = ({ deletedAt, deletedWith }: Photo) =>
  !deletedAt || deletedWith !== null;

/** The cover comes first. */
export const photosOf = (records: RecordSource, ownerId: string) =>
  sortBy(records.where('image', 'ownerId', ownerId).filter(holdsAPlace), [
    'position',
    'createdAt',
    'id',
  ]);

export const listImageIds: Effect = ({ type, op, after }, { records }) => {
  if (type !== 'image') return;
  const owner = records.get(after.ownerType, after.ownerId);
  const imageIds = photosOf(records, after.ownerId)
    .map(({ id }) => id)
    .filter((id) => op !== 'purge' || id !== after.id);
  if (owner && owner.imageIds.join() !== imageIds.join())
    records.put(after.ownerType, { ...owner, imageIds });
};
