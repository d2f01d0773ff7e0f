import type { RecordType } from '@domain/records';

const RECORDS_PER_CHUNK = 200;

export interface Chunk {
  type: RecordType;
  ids: string[];
  /** The number it is stored under. Absent while it differs from the disk. */
  serial?: number;
}

interface Shelf {
  chunkOf: Map<string, Chunk>;
  open?: Chunk;
}

/** Which records are stored together. A record stays in the chunk that it first joined. */
export class ChunkMap {
  readonly all = new Set<Chunk>();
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
  }

  noteWritten(type: RecordType, id: string) {
    const { chunkOf, open } = this.shelf(type);
    let chunk = chunkOf.get(id);
    if (!chunk) {
      chunk = open && open.ids.length < RECORDS_PER_CHUNK ? open : this.add({ type, ids: [] });
      chunk.ids.push(id);
      chunkOf.set(id, chunk);
    }
    chunk.serial = undefined;
  }

  noteDropped(type: RecordType, id: string) {
    const { chunkOf } = this.shelf(type);
    const chunk = chunkOf.get(id);
    if (!chunk) return;
    chunkOf.delete(id);
    chunk.ids.splice(chunk.ids.indexOf(id), 1);
    chunk.serial = undefined;
    if (chunk.ids.length === 0) this.discard(chunk);
  }

  /** Moves half of a chunk into a new one. */
  split({ type, ids }: Chunk) {
    this.add({ type, ids: ids.splice(Math.ceil(ids.length / 2)) });
  }

  private shelf(type: RecordType): Shelf {
    return (this.shelves[type] ??= { chunkOf: new Map() });
  }
}
