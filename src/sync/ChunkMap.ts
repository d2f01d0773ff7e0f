import type { RecordType } from '@domain/records';

const RECORDS_PER_CHUNK = 200;

export interface Chunk {
  type: RecordType;
  ids: string[];
  /** The numbers it was last stored under: several, if it was too long for one value. */
  serials: number[];
}

interface Shelf {
  chunkOf: Map<string, Chunk>;
  open?: Chunk;
}

/** Which records are stored together. A record stays in the chunk that it first joined. */
export class ChunkMap {
  readonly all = new Set<Chunk>();
  /** Those that differ from the disk. */
  readonly changed = new Set<Chunk>();
  private readonly shelves: Partial<Record<RecordType, Shelf>> = {};

  add(chunk: Chunk) {
    const shelf = this.shelf(chunk.type);
    for (const id of chunk.ids) shelf.chunkOf.set(id, chunk);
    shelf.open = chunk;
    this.all.add(chunk);
    return chunk;
  }

  discard(chunk: Chunk) {
    const shelf = this.shelf(chunk.type);
    for (const id of chunk.ids) shelf.chunkOf.delete(id);
    if (shelf.open === chunk) shelf.open = undefined;
    this.all.delete(chunk);
    this.changed.delete(chunk);
  }

  noteWritten(type: RecordType, id: string) {
    const { chunkOf, open } = this.shelf(type);
    let chunk = chunkOf.get(id);
    if (!chunk) {
      const hasRoom = open && open.ids.length < RECORDS_PER_CHUNK;
      chunk = hasRoom ? open : this.add({ type, ids: [], serials: [] });
      chunk.ids.push(id);
      chunkOf.set(id, chunk);
    }
    this.changed.add(chunk);
  }

  noteDropped(type: RecordType, id: string) {
    const { chunkOf } = this.shelf(type);
    const chunk = chunkOf.get(id);
    if (!chunk) return;
    chunkOf.delete(id);
    chunk.ids.splice(chunk.ids.indexOf(id), 1);
    this.changed.add(chunk);
    if (chunk.ids.length === 0) this.discard(chunk);
  }

  private shelf(type: RecordType): Shelf {
    return (this.shelves[type] ??= { chunkOf: new Map() });
  }
}
