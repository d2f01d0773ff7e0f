import type { AnyRecord, RecordOf, RecordType } from '../records';

/** When each field, or list element, was last edited. Only the server keeps them. */
export type Stamps = Readonly<Record<string, string>>;

/** One team's records as the rules read them, soft-deleted ones included. */
export interface RecordSource {
  get<Type extends RecordType>(type: Type, id: string): RecordOf<Type> | undefined;
  /** Records whose `field` equals `value` or, if it is a list, holds it. In no set order. */
  where<Type extends RecordType>(
    type: Type,
    field: keyof RecordOf<Type> & string,
    value: string,
  ): RecordOf<Type>[];
  /** Where records load on demand: `get`, but only among those already loaded. */
  peek?(type: RecordType, id: string): AnyRecord | undefined;
  stamps?(type: RecordType, id: string): Stamps | undefined;
}

export const recordKey = (type: RecordType, id: string) => `${type}:${id}`;
