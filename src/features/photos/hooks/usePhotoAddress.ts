import { useSelect } from '@/sync/hooks';
import type { PhotoSize } from '@domain/listings/photos';
import { SECOND } from '@domain/time';
import { useQuery } from '@tanstack/react-query';
import { usePhotos } from './usePhotos';

/** Where a picture is on this device, fetched first if it has never been seen. */
export function usePhotoAddress(id: string | undefined, size: PhotoSize) {
  const { shelf } = usePhotos();
  const isOnServer = useSelect((records) => records.get('image', id ?? '')?.uploadState === 'done');

  const held = useQuery({
    queryKey: ['photo on device', id, size],
    queryFn: async () => (id && (await shelf.locate(id, size))) ?? null,
    staleTime: Infinity,
  });
  const fetched = useQuery({
    queryKey: ['photo from server', id, size],
    queryFn: async () => (id && (await shelf.download(id, size))) ?? null,
    enabled: isOnServer && held.data === null,
    staleTime: Infinity,
    refetchInterval: ({ state }) => state.status === 'error' && 5 * SECOND,
  });
  const uri = held.data ?? fetched.data ?? undefined;
  return { uri, isMissing: !uri && !held.isPending && (!isOnServer || fetched.isFetched) };
}
