import { messageOf, reportingErrors } from '@/components/toast';
import { useServices } from '@/services/AppServices';
import { readValue } from '@/services/KeyValueStore';
import { LIMITS } from '@domain/limits';
import { MAX_PHOTO_BYTES, PHOTO_REFUSALS } from '@domain/listings/photos';
import { useEffect, useEffectEvent, useState } from 'react';
import type { Album } from '../hooks/useAlbum';
import { usePhotos } from '../hooks/usePhotos';
import { photoPicker } from './photoPicker';
import type { PhotoSource, PickedFile } from './types';

export type Adding = ReturnType<typeof useAddPhotos>;

export function useAddPhotos(album: Album) {
  const photos = usePhotos();
  const { storage } = useServices();
  const [preparing, setPreparing] = useState(0);
  const [refused, setRefused] = useState<{ name: string; reason: string }[]>([]);
  const [denied, setDenied] = useState<PhotoSource>();
  const lastPickKey = `${photos.shelf.prefix}picked-for`;

  async function addOne({ size = 0, shrink }: PickedFile) {
    album.requireRoom();
    if (size > MAX_PHOTO_BYTES) throw new Error(PHOTO_REFUSALS.tooLarge);
    const { bytes, ...sides } = await shrink().catch((cause) => {
      throw new Error(PHOTO_REFUSALS.notAPicture, { cause });
    });
    await album.add({ ...sides, id: await photos.hold(bytes) });
  }

  async function add(files: PickedFile[]) {
    if (files.length === 0) return;
    setRefused([]);
    setPreparing((count) => count + files.length);
    for (const file of files) {
      await addOne(file).catch((error) =>
        setRefused((earlier) => [...earlier, { name: file.name, reason: messageOf(error) }]),
      );
      setPreparing((count) => count - 1);
    }
  }

  async function pick(source: PhotoSource) {
    album.requireRoom();
    // Started together, as a browser opens its picker only straight after a tap.
    const [picked] = await Promise.all([
      photoPicker.pick(source, LIMITS.images - album.ids.length),
      storage.setMany({ [lastPickKey]: album.name }),
    ]);
    setDenied(picked === 'denied' ? source : undefined);
    if (picked !== 'denied') await add(picked);
  }

  const recover = useEffectEvent(async () => {
    if ((await readValue(storage, lastPickKey)) === album.name)
      await add(await photoPicker.recover());
  });
  useEffect(() => void reportingErrors(() => recover()), []);

  return { pick, add, preparing, refused, denied };
}
