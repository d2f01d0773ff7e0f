import { useRecord } from '@/sync/hooks';
import type { Photo } from '@domain/records/image';
import { useStore } from 'zustand';
import { usePhotos } from './usePhotos';

/** What the server says of a photo, with what only this device knows on top. */
export function usePhotoStatus(id: string) {
  const { state } = usePhotos();
  const stored = useRecord('image', id)?.uploadState;
  const isHeld = useStore(state, ({ heldIds }) => heldIds.has(id));
  const transfer = useStore(state, ({ transfers }) => transfers[id]);

  let uploadState: Photo['uploadState'] | undefined = stored;
  if (transfer && stored !== 'done') uploadState = transfer.failure ? 'failed' : 'uploading';
  return { ...transfer, uploadState, isHeld };
}
