import type { ApiClient } from '@/api/ApiClient';
import type { AppServices } from '@/services/AppServices';
import { isLive } from '@domain/records';
import sortBy from 'lodash/sortBy.js';
import { createStore } from 'zustand/vanilla';
import { StorageFull } from '../LocalStore';
import type { SyncClient } from '../SyncClient';
import { keepUploading } from './keepUploading';
import { PhotoShelf } from './PhotoShelf';
import type { PhotoState } from './PhotoState';

type TabNews =
  | { type: 'held' | 'retry'; id: string }
  | { type: 'opened' }
  | { type: 'transfers'; transfers: PhotoState['transfers'] };

/**
 * A photo's record syncs like any other, and its picture follows. Any tab may add one, but only
 * the tab that holds the lock sends.
 */
export class PhotoClient {
  readonly state = createStore<PhotoState>(() => ({ heldIds: new Set(), transfers: {} }));
  readonly shelf;
  private readonly channel;
  private uploads: ReturnType<typeof keepUploading> | undefined;
  private resign: (() => void) | undefined;
  private closed = false;

  constructor(
    private readonly services: AppServices,
    api: ApiClient,
    private readonly sync: SyncClient,
  ) {
    this.shelf = new PhotoShelf(services.files, api, sync.owner);
    this.channel = services.tabs.openChannel<TabNews>(this.shelf.prefix, (news) => this.hear(news));
  }

  /** What is held is known at once, so that a sign-out can warn of it. Uploads wait for the records. */
  async open(recordsRead: Promise<void>) {
    const files = await this.shelf.list().catch(() => []);
    this.noteHeld(files.filter(({ size }) => size === 'full').map(({ id }) => id));
    this.channel.post({ type: 'opened' });
    await recordsRead;
    void this.services.tabs.withLock(this.shelf.prefix, () => this.lead(files.map(({ id }) => id)));
  }

  /** Puts a new picture on disk, and gives the id that its record is to have. */
  async hold(bytes: ArrayBuffer) {
    const id = this.services.newId();
    await this.shelf
      .put(id, 'full', bytes)
      .catch((cause) => Promise.reject(new StorageFull(cause)));
    this.noteHeld([id]);
    this.channel.post({ type: 'held', id });
    return id;
  }

  /** Photos of which this device has the only copy, covers first. */
  readonly unsent = () => {
    const { heldIds } = this.state.getState();
    if (heldIds.size === 0) return [];
    const { records } = this.sync.state.getState();
    const photos = ['local', 'failed'].flatMap((state) =>
      records.where('image', 'uploadState', state),
    );
    return sortBy(photos, 'position').filter(
      (photo) =>
        isLive(photo) && heldIds.has(photo.id) && photo.creatorId === this.sync.owner.userId,
    );
  };

  retry(id: string) {
    if (this.uploads) this.uploads.retry(id);
    else this.channel.post({ type: 'retry', id });
  }

  async close() {
    this.closed = true;
    this.uploads?.stop();
    this.channel.close();
    await this.shelf.close();
    this.resign?.();
  }

  private async lead(idsAtOpening: string[]) {
    if (this.closed) return;
    this.tidyShelf(idsAtOpening).catch(console.error);
    this.state.subscribe(() => this.postTransfers());
    this.state.setState({ transfers: {} });
    this.uploads = keepUploading(this.sync, this.shelf, this.state, this.unsent);
    await new Promise<void>((resolve) => (this.resign = resolve));
  }

  /** The oldest tab leads, so what it found on opening belongs to no form that is still open. */
  private async tidyShelf(ids: string[]) {
    const { records, queue, hasCopy, loaded } = this.sync.state.getState();
    if (!hasCopy || loaded !== 'all') return;
    const queued = new Set(queue.map(({ change }) => change.recordId));
    await this.shelf.remove(ids.filter((id) => !queued.has(id) && !records.get('image', id)));
    await this.shelf.trim((id) => records.get('image', id)?.uploadState === 'done');
  }

  private noteHeld(ids: string[]) {
    this.state.setState(({ heldIds }) => ({ heldIds: new Set([...heldIds, ...ids]) }));
  }

  private postTransfers() {
    this.channel.post({ type: 'transfers', transfers: this.state.getState().transfers });
  }

  private hear(news: TabNews) {
    if (news.type === 'held') this.noteHeld([news.id]);
    else if (news.type === 'retry') this.uploads?.retry(news.id);
    else if (this.uploads) this.postTransfers();
    else if (news.type === 'transfers') this.state.setState({ transfers: news.transfers });
  }
}
