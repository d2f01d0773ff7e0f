import type { RecordOf, RecordType } from '../records';
import type { Change } from './change';
import type { Deed } from './Deed';

export type RecordEvent<Types extends RecordType = RecordType> = {
  [Type in Types]: {
    type: Type;
    /** A purge is announced just before it happens, with the record as both `before` and `after`. */
    op: Change['op'] | 'purge';
    before: RecordOf<Type> | undefined;
    after: RecordOf<Type>;
    /** Values in the change that lost to a later edit. */
    lost: Partial<RecordOf<Type>>;
  };
}[Types];

/** Writes what follows from a write. It touches nothing but the deed, as it may be run again. */
export type Effect = (event: RecordEvent, deed: Deed) => void;
