import { ApiError } from '@/api/ApiError';
import { oneAtATime } from '@domain/oneAtATime';
import type { Photo } from '@domain/records/image';
import { SECOND } from '@domain/time';
import omit from 'lodash/omit.js';
import type { StoreApi } from 'zustand/vanilla';
import type { SyncClient } from '../SyncClient';
import type { PhotoShelf } from './PhotoShelf';
import type { PhotoState, Transfer } from './PhotoState';

const ATTEMPTS = 3;

const isRefusal = (error: unknown) =>
  error instanceof ApiError && [400, 403, 404, 413, 415].includes(error.status ?? 0);

/** Sends photos one after another, each as soon as the server holds its record. */
export function keepUploading(
  sync: SyncClient,
  shelf: PhotoShelf,
  state: StoreApi<PhotoState>,
  unsent: () => Photo[],
) {
  const askedFor = new Set<string>();
  /** Given up on until the connection next returns. */
  const interrupted: string[] = [];
  let stopped = false;

  const report = (id: string, transfer: Transfer) =>
    state.setState(({ transfers }) => ({ transfers: { ...transfers, [id]: transfer } }));

  function forget(ids: string[]) {
    if (ids.length > 0) state.setState(({ transfers }) => ({ transfers: omit(transfers, ids) }));
  }

  const maySend = () => !stopped && !sync.state.getState().unreachable;

  const isDue = ({ id, uploadState }: Photo) =>
    (uploadState === 'local' || askedFor.has(id)) &&
    !state.getState().transfers[id] &&
    !sync.state.getState().waitingIds.has(id);

  async function send(id: string, attempt = 1): Promise<void> {
    if (!maySend()) return forget([id]);
    askedFor.delete(id);
    report(id, { share: 0 });
    try {
      await shelf.upload(id, (share) => report(id, { share }));
      void sync.syncNow();
    } catch (error) {
      if (!isRefusal(error) && attempt < ATTEMPTS) {
        await new Promise((resolve) => setTimeout(resolve, attempt * SECOND));
        return send(id, attempt + 1);
      }
      if (!isRefusal(error)) interrupted.push(id);
      report(id, { failure: error instanceof Error ? error.message : 'It could not be sent' });
    }
  }

  const run = oneAtATime(async () => {
    const photos = unsent();
    const known = Object.keys(state.getState().transfers);
    forget(known.filter((id) => !photos.some((photo) => photo.id === id)));
    const next = maySend() && photos.find(isDue);
    if (next) await send(next.id);
  });

  const subscriptions = [
    state.subscribe(run),
    sync.state.subscribe(({ unreachable }, previous) => {
      if (previous.unreachable && !unreachable) forget(interrupted.splice(0));
      void run();
    }),
  ];
  void run();

  return {
    retry(id: string) {
      askedFor.add(id);
      forget([id]);
    },
    stop() {
      stopped = true;
      for (const unsubscribe of subscriptions) unsubscribe();
    },
  };
}
