import { useReadRecords, useRecord, useSave } from '@/sync/hooks';
import { useDelete } from '@/sync/useDelete';
import { LIMITS } from '@domain/limits';
import { moved, movePhoto } from '@domain/listings/movePhoto';
import { PHOTO_REFUSALS, photosOf, type PhotoOwner } from '@domain/listings/photos';
import type { Photo } from '@domain/records/image';
import { Refusal } from '@domain/Refusal';
import { edits } from '@domain/sync/edits';
import { useState } from 'react';
import { createStore, useStore } from 'zustand';

type HeldPhoto = Pick<Photo, 'id' | 'width' | 'height'>;

export type Album = ReturnType<typeof useAlbum>;

/** The photos of a listing or project. Until that is first saved, they wait here as a draft. */
export function useAlbum(ownerType: PhotoOwner, ownerId: string) {
  const save = useSave();
  const remove = useDelete();
  const readRecords = useReadRecords();
  const owner = useRecord(ownerType, ownerId);
  const [draft] = useState(() => createStore<HeldPhoto[]>(() => []));
  const drafted = useStore(draft);

  // Read at each call: a form can be saved while its last photos are still being shrunk.
  const isSaved = () => readRecords().get(ownerType, ownerId) !== undefined;
  const saved = () => photosOf(readRecords(), ownerId);
  const redraft = (change: (photos: HeldPhoto[]) => HeldPhoto[]) => draft.setState(change, true);

  const creation = ({ id, ...sides }: HeldPhoto, position: number) =>
    edits.create('image', id, { ...sides, ownerType, ownerId, position });

  function requireRoom() {
    if ((isSaved() ? saved() : draft.getState()).length >= LIMITS.images)
      throw new Refusal('invalid', PHOTO_REFUSALS.tooMany);
  }

  return {
    ownerId,
    /** The same after a restart, which the id of a draft is not. */
    name: owner ? ownerId : ownerType,
    ids: owner?.imageIds ?? drafted.map(({ id }) => id),
    isUnsaved: !owner && drafted.length > 0,
    /** To be saved along with the new listing or project. */
    draftEdits: () => draft.getState().map(creation),
    requireRoom,
    add(photo: HeldPhoto) {
      requireRoom();
      return isSaved()
        ? save(creation(photo, (saved().at(-1)?.position ?? -1) + 1))
        : redraft((photos) => [...photos, photo]);
    },
    move: (from: number, to: number) =>
      isSaved()
        ? save(...movePhoto(saved(), from, to))
        : redraft((photos) => moved(photos, from, to)),
    remove: (id: string) =>
      isSaved()
        ? remove('image', id)
        : redraft((photos) => photos.filter((photo) => photo.id !== id)),
  };
}
