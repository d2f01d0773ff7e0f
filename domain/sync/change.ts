import { z } from 'zod';
import { id, instant } from '../fields';
import { LIMITS } from '../limits';
import { RECORD_TYPES } from '../records';

const elements = z.record(z.string(), z.array(z.string()).max(LIMITS.sharedWith));

export const changeSchema = z.object({
  id,
  type: z.enum(RECORD_TYPES, 'Unknown record type'),
  recordId: id,
  op: z.enum(['create', 'update', 'delete', 'restore'], 'Unknown operation'),
  /** When the edit was made, in server time. */
  at: instant,
  set: z.record(z.string(), z.unknown()).optional(),
  add: elements.optional(),
  remove: elements.optional(),
  /** It was applied once, and is sent again in case a restore from backup has lost it. */
  resent: z.boolean().optional(),
});

export type Change = z.infer<typeof changeSchema>;

/** A change before the device gives it an id and a time. */
export type Edit = Omit<Change, 'id' | 'at' | 'resent'>;
