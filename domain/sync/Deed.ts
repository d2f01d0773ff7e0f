import { derivedId } from '../derivedId';
import { isLive, rulesFor, type LooseRecord, type RecordOf, type RecordType } from '../records';
import { childrenOf, mentionsOf, parentOf } from '../records/links';
import type { Fields } from '../records/RecordRules';
import { parseOrRefuse, Refusal } from '../Refusal';
import type { Draft } from '../store/Draft';
import type { Stamps } from '../store/RecordSource';
import type { Effect, RecordEvent } from './Effect';

/** Where deeds are done: one team's records at one moment. */
export interface Workspace {
  records: Draft;
  teamId: string;
  now: string;
  effects: readonly Effect[];
}

export interface Cause {
  /** Seeds the ids of what the deed creates. */
  id: string;
  /** Null when the server acts by itself. */
  actorId: string | null;
  at: string;
}

/**
 * One thing that someone did, with all that follows from it. Its writes obey each record's own
 * rules and set off the effects, but ask no permission: `applyChange` does that for devices.
 */
export class Deed {
  readonly records: Draft;
  readonly teamId: string;
  readonly now: string;
  readonly actorId: string | null;
  /** When it was done, which is before `now` if it waited offline. */
  readonly at: string;
  private idsMade = 0;

  constructor(
    private readonly workspace: Workspace,
    private readonly cause: Cause,
  ) {
    this.records = workspace.records;
    this.teamId = workspace.teamId;
    this.now = workspace.now;
    this.actorId = cause.actorId;
    this.at = cause.at < workspace.now ? cause.at : workspace.now;
  }

  require<Type extends RecordType>(type: Type, id: string) {
    const record = this.records.get(type, id);
    if (!record) throw notFound(type);
    return record;
  }

  create<Type extends RecordType>(type: Type, values: Partial<RecordOf<Type>>) {
    const record = parseOrRefuse(rulesFor(type).schema, {
      createdAt: this.at,
      updatedAt: this.at,
      ...values,
      id: values.id ?? derivedId(this.cause.id, this.idsMade++),
      teamId: this.teamId,
    }) as LooseRecord;
    const parent = 'deletedAt' in record ? parentOf(this.records, type, record)?.record : undefined;
    if (parent && !isLive(parent)) {
      Object.assign(record, { deletedAt: parent.deletedAt, deletedWith: parent.id });
    }
    return this.write(
      type,
      'create',
      undefined,
      this.settle(type, undefined, record),
    ) as RecordOf<Type>;
  }

  /** Without `merge` it leaves no timestamps, so it never outranks what a person typed. */
  update<Type extends RecordType>(
    type: Type,
    id: string,
    values: Partial<RecordOf<Type>>,
    merge?: { lost: Fields; stamps: Stamps },
  ) {
    const before: LooseRecord = this.require<RecordType>(type, id);
    const merged: LooseRecord = { ...before, ...values };
    if (typeof before.updatedAt === 'string' && before.updatedAt < this.at)
      merged.updatedAt = this.at;
    const after = this.settle(type, before, merged, merge?.lost);
    return this.write(type, 'update', before, after, merge) as RecordOf<Type>;
  }

  delete(type: RecordType, id: string, deletedWith: string | null = null) {
    const before: LooseRecord = this.require(type, id);
    if (before.deletedAt !== null) return;
    // From arrival, so that a delete that waited offline can still be undone for the full term.
    this.write(type, 'delete', before, { ...before, deletedAt: this.now, deletedWith });
    for (const child of childrenOf(this.records, type, id))
      this.delete(child.type, child.record.id, id);
  }

  restore(type: RecordType, id: string) {
    const before: LooseRecord = this.require(type, id);
    if (isLive(before)) return;
    const parent = parentOf(this.records, type, before);
    if (parent && !isLive(parent.record)) {
      throw new Refusal('conflict', `Restore its ${rulesFor(parent.type).noun} first`);
    }
    const restored = this.settle(type, before, { ...before, deletedAt: null, deletedWith: null });
    this.write(type, 'restore', before, restored);
    for (const child of childrenOf(this.records, type, id)) {
      if (child.record.deletedWith === id) this.restore(child.type, child.record.id);
    }
  }

  /** Erases a record and its children for good, and unlinks whatever points at it. */
  purge(type: RecordType, id: string) {
    if (!this.records.get(type, id)) return;
    for (const mention of mentionsOf(this.records, type, id)) {
      const held = mention.record[mention.field];
      const rest = Array.isArray(held) ? held.filter((element) => element !== id) : null;
      this.records.put(mention.type, {
        ...this.require(mention.type, mention.record.id),
        [mention.field]: rest,
      });
    }
    const before = this.require(type, id);
    this.announce({ type, op: 'purge', before, after: before, lost: {} } as RecordEvent);
    for (const child of childrenOf(this.records, type, id)) this.purge(child.type, child.record.id);
    this.records.drop(type, id);
  }

  private settle(
    type: RecordType,
    before: LooseRecord | undefined,
    record: LooseRecord,
    lost: Fields = {},
  ) {
    return rulesFor(type).writes?.settle?.(record, { before, lost, deed: this }) ?? record;
  }

  private write(
    type: RecordType,
    op: RecordEvent['op'],
    before: LooseRecord | undefined,
    after: LooseRecord,
    merge?: { lost: Fields; stamps: Stamps },
  ) {
    this.records.put(type, after, merge?.stamps);
    this.announce({ type, op, before, after, lost: merge?.lost ?? {} } as RecordEvent);
    return after;
  }

  private announce(event: RecordEvent) {
    for (const effect of this.workspace.effects) effect(event, this);
  }
}

/** The same answer whether the record is gone or merely hidden. */
export const notFound = (type: RecordType, field?: string) =>
  new Refusal('not_found', `This ${rulesFor(type).noun} is gone or no longer open to you`, field);
