import type { AnyRecord, RecordOf, RecordType } from '../records';
import { RecordSet } from './RecordSet';
import { recordKey, type RecordSource, type Stamps } from './RecordSource';

/** The net change to one record. No `before`: it is new. No `after`: it is purged. */
export type Write<Types extends RecordType = RecordType> = {
  [Type in Types]: {
    type: Type;
    id: string;
    before: RecordOf<Type> | undefined;
    after: RecordOf<Type> | undefined;
    stamps: Stamps;
  };
}[Types];

const undo = (steps: (() => void)[]) => steps.reverse().forEach((step) => step());

/** Unsaved writes on top of other records, which stay untouched. */
export class Draft implements RecordSource {
  readonly writes = new Map<string, Write>();
  private readonly written = new RecordSet();
  private hasDropped = false;
  private undoSteps: (() => void)[] | undefined;

  constructor(private readonly base: RecordSource) {}

  get<Type extends RecordType>(type: Type, id: string) {
    return (
      this.written.get(type, id) ?? (this.isDropped(type, id) ? undefined : this.base.get(type, id))
    );
  }

  where<Type extends RecordType>(type: Type, field: keyof RecordOf<Type> & string, value: string) {
    const stored = this.base.where(type, field, value);
    if (this.writes.size === 0) return stored;
    return stored
      .filter(({ id }) => !this.written.get(type, id) && !this.isDropped(type, id))
      .concat(this.written.where(type, field, value));
  }

  stamps(type: RecordType, id: string): Stamps {
    return this.writes.get(recordKey(type, id))?.stamps ?? this.base.stamps?.(type, id) ?? {};
  }

  put(type: RecordType, record: AnyRecord, newStamps?: Stamps) {
    this.write(type, record.id, record, newStamps);
  }

  drop(type: RecordType, id: string) {
    this.hasDropped = true;
    this.write(type, id, undefined);
  }

  /** Takes over the writes of a draft that was made on top of this one. */
  adopt({ writes }: Draft) {
    for (const { type, id, after, stamps } of writes.values()) {
      if (after) this.put(type, after, stamps);
      else this.drop(type, id);
    }
  }

  /** Runs `work`, and takes back all that it wrote if it throws. */
  attempt(work: () => void) {
    const outer = this.undoSteps;
    const steps: (() => void)[] = (this.undoSteps = []);
    try {
      work();
      outer?.push(() => undo(steps));
    } catch (error) {
      undo(steps);
      throw error;
    } finally {
      this.undoSteps = outer;
    }
  }

  /** For a record that is not among the written. Most drafts drop none, and so build no key. */
  private isDropped(type: RecordType, id: string) {
    return this.hasDropped && this.writes.has(recordKey(type, id));
  }

  private write(type: RecordType, id: string, after: AnyRecord | undefined, newStamps?: Stamps) {
    const key = recordKey(type, id);
    const earlier = this.writes.get(key);
    const before = earlier ? earlier.before : this.stored(type, id);
    const stamps = { ...(earlier?.stamps ?? this.base.stamps?.(type, id)), ...newStamps };
    this.undoSteps?.push(() => this.place(key, type, id, earlier));
    this.place(key, type, id, { type, id, before, after, stamps } as Write);
  }

  // A record that is replaced was read first, so there is no need to go looking for it.
  private stored(type: RecordType, id: string) {
    return this.base.peek ? this.base.peek(type, id) : this.base.get(type, id);
  }

  private place(key: string, type: RecordType, id: string, write: Write | undefined) {
    if (write) this.writes.set(key, write);
    else this.writes.delete(key);
    if (write?.after) this.written.put(type, write.after);
    else this.written.drop(type, id);
  }
}
