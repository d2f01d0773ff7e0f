import type { z } from 'zod';
import type { Actor, Audience } from '../access';
import type { RecordSource } from '../store/RecordSource';
import type { Change } from '../sync/change';
import type { Deed } from '../sync/Deed';
import type { RecordType } from './index';

export type Fields = Record<string, unknown>;
type FieldOf<Row> = keyof Row & string;

/** A field that holds the id, or ids, of other records. */
interface Link<Row> {
  field: FieldOf<Row>;
  to: RecordType;
  /** The record is deleted, restored and purged with its parent. */
  parent?: true;
  when?(record: Row): boolean;
}

type Permission<Row> = (actor: Actor, record: Row, records: RecordSource) => boolean;

/** What devices may do to a record. They must also be in its audience. */
export interface WriteRules<Row> {
  /** Fields a device may set at any time. What is named neither here nor in `fixed` is ignored. */
  editable: readonly FieldOf<Row>[];
  /** Fields a device sets once, at creation. */
  fixed?: readonly FieldOf<Row>[];
  /** Editable lists in which each element merges on its own. */
  lists?: readonly FieldOf<Row>[];
  mayCreate: Permission<Row>;
  mayEdit: Permission<Row>;
  mayDelete: Permission<Row>;
  /** Explains a refused delete, where a device cannot foresee it. */
  whoDeletes?: string;
  /** Fields that need more than `mayEdit`. */
  guarded?: { [Field in FieldOf<Row>]?: Permission<Row> };
  /** Accepted from someone who wrote it before they lost sight of the parent request. */
  outlivesAccess?: true;
  /** A change that finds the record gone has lost nothing, so it is not refused. */
  disposable?: true;
  /** Values for a new record that the device may override. */
  defaults?(actor: Actor, deed: Deed): Partial<Row>;
  /** Values for a new record that it may not. */
  imposed?(actor: Actor, deed: Deed): Partial<Row>;
  /** Rewrites a change before it is applied. */
  prepare?(change: Change, deed: Deed): Change;
  /** Derives fields after a merge and throws a `Refusal` if the result breaks a rule. */
  settle?(record: Row, merge: { before: Row | undefined; lost: Partial<Row>; deed: Deed }): Row;
}

/** All that is particular to one record type. Sync, storage and deletion follow from it. */
export interface RecordRules<Row> {
  noun: string;
  schema: z.ZodObject;
  links: readonly Link<Row>[];
  audience(record: Row, records: RecordSource): Audience;
  /** Absent where only the server writes. */
  writes?: WriteRules<Row>;
}

export const fieldNames = <Shape extends object>(shape: Shape) =>
  Object.keys(shape) as FieldOf<Shape>[];
