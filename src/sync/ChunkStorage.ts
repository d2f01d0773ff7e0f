import { keysUnder, readValue, type KeyValueStore } from '@/services/KeyValueStore';
import { parseStored } from '@/utils/parseStored';
import type { AnyRecord, RecordType } from '@domain/records';
import inBatches from 'lodash/chunk.js';
import { z } from 'zod';
import type { Chunk } from './ChunkMap';
import { FORMAT, manifestSchema, type Manifest, type SerialsByType } from './manifest';

// Android refuses a value near 2 MB, and a character takes up to three bytes.
const MAX_CHUNK_CHARACTERS = 500_000;

/** Between two reads or writes the screen can answer a tap. */
export const CHUNKS_AT_A_TIME = 10;

const chunkSchema = z.custom<AnyRecord[]>(Array.isArray);

export type Listing = Omit<Manifest, 'format' | 'lastSerial'>;

interface Listed {
  type: RecordType;
  serial: number;
}

export const listedIn = (serials: SerialsByType, types: readonly RecordType[]): Listed[] =>
  types.flatMap((type) => (serials[type] ?? []).map((serial) => ({ type, serial })));

export function serialsOf(chunks: readonly Chunk[]) {
  const listing: SerialsByType = {};
  for (const { type, serials } of chunks) (listing[type] ??= []).push(...serials);
  return listing;
}

/**
 * Chunks on disk. A changed one is written under a new key, and then one manifest names the chunks
 * and the cursor, so a crash at any point leaves a whole copy. Writes must not overlap.
 */
export class ChunkStorage {
  private lastSerial = 0;
  /** Every serial that may be on disk, named by the manifest or not. */
  private used: Set<number> | undefined;

  constructor(
    private readonly storage: KeyValueStore,
    private readonly prefix: string,
  ) {}

  async readManifest() {
    const manifest = parseStored(manifestSchema, await readValue(this.storage, this.manifestKey));
    this.lastSerial = manifest?.lastSerial ?? this.lastSerial;
    return manifest;
  }

  /** Nothing, if one of them is gone or damaged. */
  async read(listed: readonly Listed[]) {
    const stored = await this.storage.getMany(listed.map(({ serial }) => this.keyOf(serial)));
    const read = listed.flatMap((chunk) => {
      const records = parseStored(chunkSchema, stored[this.keyOf(chunk.serial)]);
      return records ? { ...chunk, records } : [];
    });
    return read.length === listed.length ? read : undefined;
  }

  /** Gives each chunk its new serials, and then writes the manifest that `describe` makes of them. */
  async write(contents: readonly { chunk: Chunk; records: unknown[] }[], describe: () => Listing) {
    const used = await this.usedSerials();
    const written: string[] = [];
    try {
      for (const batch of inBatches(contents, CHUNKS_AT_A_TIME)) {
        const values: Record<string, string> = {};
        for (const { chunk, records } of batch) {
          chunk.serials = asValues(records).map((text) => {
            // A copy that could not be read is still on disk, and stays whole until it is replaced.
            do this.lastSerial++;
            while (used.has(this.lastSerial));
            used.add(this.lastSerial);
            values[this.keyOf(this.lastSerial)] = text;
            return this.lastSerial;
          });
        }
        written.push(...Object.keys(values));
        await this.storage.setMany(values);
      }
      const listing = describe();
      await this.writeManifest(listing);
      return listing;
    } catch (error) {
      // On a full disk, what was written in vain would take the room that the queue needs.
      await this.storage.removeMany(written);
      throw error;
    }
  }

  writeManifest(listing: Listing) {
    const manifest: Manifest = { format: FORMAT, lastSerial: this.lastSerial, ...listing };
    return this.storage.setMany({ [this.manifestKey]: JSON.stringify(manifest) });
  }

  async removeAllBut(chunks: readonly Chunk[]) {
    const kept = new Set<number>();
    for (const { serials } of chunks) for (const serial of serials) kept.add(serial);
    const stale = [...(await this.usedSerials())].filter((serial) => !kept.has(serial));
    if (stale.length > 0) await this.storage.removeMany(stale.map(this.keyOf));
    this.used = kept;
  }

  private async usedSerials() {
    return (this.used ??= new Set(
      (await keysUnder(this.storage, this.prefix))
        .filter((key) => key !== this.manifestKey)
        .map((key) => Number(key.slice(this.prefix.length))),
    ));
  }

  private readonly keyOf = (serial: number) => this.prefix + serial;

  private get manifestKey() {
    return `${this.prefix}manifest`;
  }
}

function asValues(records: unknown[]): string[] {
  const text = JSON.stringify(records);
  if (text.length <= MAX_CHUNK_CHARACTERS || records.length === 1) return [text];
  return inBatches(records, Math.ceil(records.length / 2)).flatMap(asValues);
}
