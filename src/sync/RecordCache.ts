import { keysUnder, readValue, type KeyValueStore } from '@/services/KeyValueStore';
import { parseStored } from '@/utils/parseStored';
import { RECORD_TYPES, rulesFor, type AnyRecord, type RecordType } from '@domain/records';
import { derivedId } from '@domain/derivedId';
import { RecordSet } from '@domain/store/RecordSet';
import type { Page } from '@domain/sync/wire';
import inBatches from 'lodash/chunk.js';
import clamp from 'lodash/clamp.js';
import { z } from 'zod';
import { ChunkMap, type Chunk } from './ChunkMap';

// Android refuses a value near 2 MB, and a character takes up to three bytes.
const MAX_CHUNK_CHARACTERS = 500_000;

// Between two reads the screen can answer a tap.
const CHUNKS_PER_READ = 40;

/** Changes with any record's fields, so that a new version of the app fetches them afresh. */
const FORMAT = derivedId(
  ...RECORD_TYPES.flatMap((type) => [type, ...Object.keys(rulesFor(type).schema.shape)]),
);

const positionSchema = z.object({
  cursor: z.string(),
  /** Whether a first sync has ever run to its end. */
  complete: z.boolean(),
  /** The server's clock when last heard, and how far ahead of this device's it was. */
  heardAt: z.string(),
  clockOffset: z.number(),
});

const manifestSchema = z.object({
  format: z.literal(FORMAT),
  position: positionSchema,
  lastSerial: z.number(),
  chunks: z.partialRecord(z.enum(RECORD_TYPES), z.array(z.number())),
});
type Manifest = z.infer<typeof manifestSchema>;

const chunkSchema = z.custom<AnyRecord[]>(Array.isArray);

/** Both times are by this device's clock. A page that came unasked may be of any age. */
export interface ReceivedPage {
  page: Page;
  askedAt?: number;
  receivedAt: number;
}

/**
 * The server's last word, in memory and on disk. A changed chunk is written under a new key, and
 * then one manifest names the chunks and the cursor, so a crash at any point leaves a whole copy.
 */
export class RecordCache {
  records = new RecordSet();
  position: Manifest['position'] | undefined;
  private chunks = new ChunkMap();
  private lastSerial = 0;
  private keysOnDisk: Set<string> | undefined;

  constructor(
    private readonly storage: KeyValueStore,
    private readonly prefix: string,
    private readonly onChanged: (type: RecordType, record: AnyRecord | undefined) => void,
  ) {}

  apply({ page, askedAt = -Infinity, receivedAt }: ReceivedPage) {
    const { records, removed, cursor, more, now } = page;
    for (const type of RECORD_TYPES) {
      for (const id of removed[type] ?? []) {
        this.drop(type, id);
        this.chunks.noteDropped(type, id);
      }
      for (const record of records[type] ?? []) {
        this.put(type, record);
        this.chunks.noteWritten(type, record.id);
      }
    }
    const complete = this.position?.complete === true || !more;
    // The offset moves only as far as this page proves it wrong, since a page may have been slow.
    const [least, most] = [Date.parse(now) - receivedAt, Date.parse(now) - askedAt];
    const clockOffset = clamp(this.position?.clockOffset ?? least, least, most);
    this.position = { cursor, complete, heardAt: now, clockOffset };
  }

  clear() {
    for (const { type, ids } of this.chunks.all)
      for (const id of ids) this.onChanged(type, this.records.get(type, id));
    this.records = new RecordSet();
    this.chunks = new ChunkMap();
    this.position = undefined;
  }

  /** Brings these types in line with the disk, reading only the chunks that it does not hold. */
  async load(types: readonly RecordType[]): Promise<void> {
    const manifestText = await readValue(this.storage, this.manifestKey);
    const manifest = parseStored(manifestSchema, manifestText);
    if (!manifest) return this.clear();
    this.lastSerial = manifest.lastSerial;

    const held = [...this.chunks.all].filter(({ type }) => types.includes(type));
    const heldSerials = new Set(held.map(({ serial }) => serial));
    const listed = types.flatMap((type) =>
      (manifest.chunks[type] ?? []).map((serial) => ({ type, serial })),
    );
    const wanted = listed.filter(({ serial }) => !heldSerials.has(serial));
    const listedSerials = new Set<number | undefined>(listed.map(({ serial }) => serial));
    const stale = held.filter(({ serial }) => !listedSerials.has(serial));

    // What replaces stale chunks comes in one batch, so that no record vanishes in between.
    for (const batch of stale.length > 0 ? [wanted] : inBatches(wanted, CHUNKS_PER_READ)) {
      const stored = await this.storage.getMany(batch.map(({ serial }) => this.prefix + serial));
      const read = batch.map((chunk) => ({
        ...chunk,
        records: parseStored(chunkSchema, stored[this.prefix + chunk.serial]),
      }));
      if (read.some(({ records }) => !records)) {
        // Either another tab has moved on since the manifest was read, or the copy is damaged.
        const movedOn = (await readValue(this.storage, this.manifestKey)) !== manifestText;
        return movedOn ? this.load(types) : this.clear();
      }

      for (const chunk of stale) {
        for (const id of chunk.ids) this.drop(chunk.type, id);
        this.chunks.discard(chunk);
      }
      for (const { type, serial, records = [] } of read) {
        for (const record of records) this.put(type, record);
        this.chunks.add({ type, serial, ids: records.map(({ id }) => id) });
      }
    }
    this.position = manifest.position;
  }

  /** Writes what has changed. Calls must not overlap. */
  async flush() {
    const onDisk = (this.keysOnDisk ??= new Set(await keysUnder(this.storage, this.prefix)));
    const { position } = this;
    if (!position) return;

    const changed = new Map<Chunk, [key: string, text: string]>();
    const chunks: Manifest['chunks'] = {};
    const inUse = new Set([this.manifestKey]);
    for (const chunk of this.chunks.all) {
      if (chunk.serial === undefined) {
        // A copy that could not be read is still on disk, and stays whole until it is replaced.
        do chunk.serial = ++this.lastSerial;
        while (onDisk.has(this.prefix + chunk.serial));
        changed.set(chunk, [this.prefix + chunk.serial, this.serialize(chunk)]);
        onDisk.add(this.prefix + chunk.serial);
      }
      (chunks[chunk.type] ??= []).push(chunk.serial);
      inUse.add(this.prefix + chunk.serial);
    }

    const manifest: Manifest = { format: FORMAT, position, lastSerial: this.lastSerial, chunks };
    try {
      if (changed.size > 0) await this.storage.setMany(Object.fromEntries(changed.values()));
      await this.storage.setMany({ [this.manifestKey]: JSON.stringify(manifest) });
    } catch (error) {
      for (const chunk of changed.keys()) chunk.serial = undefined;
      throw error;
    }

    const stale = [...onDisk].filter((key) => !inUse.has(key));
    if (stale.length > 0) await this.storage.removeMany(stale);
    this.keysOnDisk = inUse;
  }

  private get manifestKey() {
    return `${this.prefix}manifest`;
  }

  private serialize(chunk: Chunk): string {
    const text = JSON.stringify(chunk.ids.map((id) => this.records.get(chunk.type, id)));
    if (text.length <= MAX_CHUNK_CHARACTERS || chunk.ids.length === 1) return text;
    this.chunks.split(chunk);
    return this.serialize(chunk);
  }

  private put(type: RecordType, record: AnyRecord) {
    this.onChanged(type, this.records.get(type, record.id));
    this.onChanged(type, record);
    this.records.put(type, record);
  }

  private drop(type: RecordType, id: string) {
    this.onChanged(type, this.records.get(type, id));
    this.records.drop(type, id);
  }
}
