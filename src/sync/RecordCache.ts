import { RECORD_TYPES, type AnyRecord, type RecordType } from '@domain/records';
import { RecordSet } from '@domain/store/RecordSet';
import type { Page } from '@domain/sync/wire';
import inBatches from 'lodash/chunk.js';
import clamp from 'lodash/clamp.js';
import isEqual from 'lodash/isEqual.js';
import { ChunkMap } from './ChunkMap';
import {
  CHUNKS_AT_A_TIME,
  listedIn,
  serialsOf,
  type ChunkStorage,
  type Listing,
} from './ChunkStorage';
import { HomeCopy } from './HomeCopy';
import type { Manifest } from './manifest';

/** Both times are by this device's clock. A page that came unasked may be of any age. */
export interface ReceivedPage {
  page: Page;
  askedAt?: number;
  receivedAt: number;
}

/** Even with no record changed, Home's copy is due when a first sync ends, and again each day. */
const homeCopyKey = ({ complete, heardAt }: Manifest['position']) =>
  complete && heardAt.slice(0, 10);

/** The server's last word, in memory and on disk. */
export class RecordCache {
  records = new RecordSet();
  position: Manifest['position'] | undefined;
  private chunks = new ChunkMap();
  private home = new HomeCopy();
  /** Counts changes to the records. */
  private revision = 0;
  private flushed: (Listing & { revision: number }) | undefined;
  /** Once the disk has been full, Home's copy is not worth the room. */
  private keepsHomeCopy = true;

  constructor(
    private readonly disk: ChunkStorage,
    private readonly userId: string,
    private readonly onChanged: (type: RecordType, record: AnyRecord | undefined) => void,
  ) {}

  apply({ page, askedAt = -Infinity, receivedAt }: ReceivedPage) {
    const { records, removed, cursor, more, now } = page;
    for (const type of RECORD_TYPES) {
      for (const id of removed[type] ?? []) {
        this.replace(type, id, undefined);
        this.chunks.noteDropped(type, id);
      }
      for (const record of records[type] ?? []) {
        this.replace(type, record.id, record);
        this.chunks.noteWritten(type, record.id);
      }
    }
    const complete = this.position?.complete === true || !more;
    // The offset moves only as far as this page proves it wrong, since a page may have been slow.
    const [least, most] = [Date.parse(now) - receivedAt, Date.parse(now) - askedAt];
    const clockOffset = clamp(this.position?.clockOffset ?? least, least, most);
    this.position = { cursor, complete, more, heardAt: now, clockOffset };
  }

  clear() {
    for (const { type, ids } of this.chunks.all)
      for (const id of ids) this.onChanged(type, this.records.get(type, id));
    this.records = new RecordSet();
    this.chunks = new ChunkMap();
    this.home = new HomeCopy();
    this.position = undefined;
    this.revision++;
  }

  /** Brings these types in line with the disk, reading only the chunks that it does not hold. */
  async load(types: readonly RecordType[]): Promise<void> {
    const manifest = await this.disk.readManifest();
    if (!manifest) return this.clear();

    const held = [...this.chunks.all].filter(({ type }) => types.includes(type));
    const heldSerials = new Set(held.flatMap(({ serials }) => serials));
    const listed = listedIn(manifest.chunks, types);
    const wanted = listed.filter(({ serial }) => !heldSerials.has(serial));
    const listedSerials = new Set(listed.map(({ serial }) => serial));
    const stale = held.filter(({ serials }) => !serials.some((one) => listedSerials.has(one)));

    // What replaces stale chunks comes in one batch, so that no record vanishes in between.
    const batches = stale.length > 0 ? [wanted] : inBatches(wanted, CHUNKS_AT_A_TIME);
    let ahead: ReturnType<ChunkStorage['read']> | undefined;
    for (const [index, batch] of batches.entries()) {
      const [reading, next] = [ahead ?? this.disk.read(batch), batches[index + 1]];
      // The disk fetches the next batch while this one is parsed.
      ahead = next && this.disk.read(next).catch(() => undefined);
      const read = await reading;
      if (!read) {
        // Either another tab has moved on since the manifest was read, or the copy is damaged.
        const movedOn = !isEqual(await this.disk.readManifest(), manifest);
        return movedOn ? this.load(types) : this.clear();
      }

      for (const chunk of stale) {
        for (const id of chunk.ids) this.replace(chunk.type, id, undefined);
        this.chunks.discard(chunk);
      }
      for (const { type, serial, records } of read) {
        for (const record of records) this.replace(type, record.id, record);
        this.chunks.add({ type, serials: [serial], ids: records.map(({ id }) => id) });
      }
    }
    this.position = manifest.position;
  }

  /** Writes what has changed. Calls must not overlap. */
  async flush() {
    const { position, revision, flushed } = this;
    if (!position || position === flushed?.position) return;
    if (revision !== flushed?.revision || homeCopyKey(position) !== homeCopyKey(flushed.position))
      return this.writeRecords(position);
    await this.disk.writeManifest({ position, chunks: flushed.chunks, home: flushed.home });
    flushed.position = position;
  }

  private async writeRecords(position: Manifest['position']) {
    // All is picked out before the first write, as more pages may come during it.
    const { records, revision, disk } = this;
    const summary =
      position.complete &&
      this.keepsHomeCopy &&
      this.home.renew(records, this.userId, Date.parse(position.heardAt));
    const maps = summary ? [this.chunks, this.home.chunks] : [this.chunks];
    const [whole = [], ofHome = []] = maps.map(({ all }) => [...all]);
    const contents = maps.flatMap((map) => {
      const changed = [...map.changed];
      map.changed.clear();
      return changed.map((chunk) => ({
        map,
        chunk,
        records: chunk.ids.map((id) => records.get(chunk.type, id)),
      }));
    });

    const describe = () => ({
      position,
      chunks: serialsOf(whole),
      home: summary ? { ...summary, chunks: serialsOf(ofHome) } : undefined,
    });
    const listing = await disk.write(contents, describe).catch((error) => {
      for (const { map, chunk } of contents) if (map.all.has(chunk)) map.changed.add(chunk);
      this.keepsHomeCopy = false;
      throw error;
    });
    this.flushed = undefined;
    await disk.removeAllBut(whole.concat(ofHome));
    this.flushed = { ...listing, revision };
  }

  private replace(type: RecordType, id: string, record: AnyRecord | undefined) {
    const earlier = this.records.get(type, id);
    this.onChanged(type, earlier);
    this.onChanged(type, record);
    if (type === 'request') this.home.recount(earlier, record);
    if (record) this.records.put(type, record);
    else this.records.drop(type, id);
    this.revision++;
  }
}
