import { derivedId } from '@domain/derivedId';
import { RECORD_TYPES, rulesFor } from '@domain/records';
import { REQUEST_STATUSES } from '@domain/records/request';
import { z } from 'zod';

/** Changes with any record's fields, so that a new version of the app fetches them afresh. */
export const FORMAT = derivedId(
  ...RECORD_TYPES.flatMap((type) => [type, ...Object.keys(rulesFor(type).schema.shape)]),
);

const serialsByType = z.partialRecord(z.enum(RECORD_TYPES), z.array(z.number()));
export type SerialsByType = z.infer<typeof serialsByType>;

export const manifestSchema = z.object({
  format: z.literal(FORMAT),
  position: z.object({
    cursor: z.string(),
    /** Whether a first sync has ever run to its end. */
    complete: z.boolean(),
    /** Whether the last page said that there are more. */
    more: z.boolean().optional(),
    /** The server's clock when last heard, and how far ahead of this device's it was. */
    heardAt: z.string(),
    clockOffset: z.number(),
  }),
  lastSerial: z.number(),
  chunks: serialsByType,
  home: z
    .object({
      chunks: serialsByType,
      requestTotals: z.record(z.enum(REQUEST_STATUSES), z.number()),
      goodUntil: z.number(),
    })
    .optional(),
});

/** Names the chunks that make up one whole copy, and the cursor that they reach. */
export type Manifest = z.infer<typeof manifestSchema>;
