import { LIMITS } from './limits';
import { RECORD_TYPES, rulesFor } from './records';
import { DAY } from './time';

/** The types that are purged some time after deletion. A member who left stays, to name their work. */
export const DELETABLE_TYPES = RECORD_TYPES.filter(
  (type) => type !== 'user' && type !== 'team' && 'deletedAt' in rulesFor(type).schema.shape,
);

export const RESTORABLE_FOR = LIMITS.restorableDays * DAY;
