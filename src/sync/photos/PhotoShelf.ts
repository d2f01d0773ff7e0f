import type { ApiClient } from '@/api/ApiClient';
import { photoCalls } from '@/api/photoCalls';
import { keysUnder } from '@/services/KeyValueStore';
import type { LocalFiles } from '@/services/LocalFiles';
import { inTurns } from '@/utils/inTurns';
import { PHOTO_SIZES, type PhotoSize } from '@domain/listings/photos';
import { ownerPrefix, type Owner } from '../storageKeys';

// About 150 MB of each.
const MOST_KEPT = { full: 300, thumb: 5000 } satisfies Record<PhotoSize, number>;

/** One user's pictures on this device: those that wait to be sent, and those seen before. */
export class PhotoShelf {
  readonly prefix;
  private readonly calls;
  private readonly inTurn = inTurns();
  private readonly shownIds = new Set<string>();
  private closed = false;

  constructor(
    private readonly files: LocalFiles,
    api: ApiClient,
    owner: Owner,
  ) {
    this.prefix = `${ownerPrefix(owner)}photos/`;
    this.calls = photoCalls(api);
  }

  async list() {
    return (await keysUnder(this.files, this.prefix)).map((key) => {
      const [id = '', size] = key.slice(this.prefix.length).split('.');
      return { id, size };
    });
  }

  put(id: string, size: PhotoSize, bytes: ArrayBuffer) {
    return this.inTurn(async () => {
      if (!this.closed) await this.files.write(this.keyOf(id, size), bytes);
    });
  }

  /** The full picture does for a thumbnail. */
  async locate(id: string, size: PhotoSize) {
    this.shownIds.add(id);
    return (
      (await this.files.locate(this.keyOf(id, size))) ?? this.files.locate(this.keyOf(id, 'full'))
    );
  }

  async download(id: string, size: PhotoSize) {
    await this.put(id, size, await this.calls.download(id, size));
    return this.locate(id, size);
  }

  async upload(id: string, onProgress: (share: number) => void) {
    await this.calls.upload(id, await this.files.asForm(this.keyOf(id, 'full')), onProgress);
  }

  remove(ids: readonly string[]) {
    return this.files.removeMany(
      ids.flatMap((id) => PHOTO_SIZES.map((size) => this.keyOf(id, size))),
    );
  }

  /** Drops the pictures that were fetched longest ago, of those that can be fetched again. */
  async trim(isOnServer: (id: string) => boolean) {
    const spare = (await this.list()).filter(({ id }) => isOnServer(id) && !this.shownIds.has(id));
    await this.files.removeMany(
      PHOTO_SIZES.flatMap((size) =>
        spare
          .filter((file) => file.size === size)
          .slice(0, -MOST_KEPT[size])
          .map(({ id }) => this.keyOf(id, size)),
      ),
    );
  }

  /** Resolves once nothing more will be written. */
  close() {
    this.closed = true;
    return this.inTurn(async () => {});
  }

  private keyOf(id: string, size: PhotoSize) {
    return `${this.prefix}${id}.${size}.jpg`;
  }
}
