import { z } from 'zod';
import { LIMITS } from './limits';
import { isStoredPhone } from './text/phone';
import { toInstant } from './time';

// PostgreSQL stores neither a NUL nor half of a surrogate pair.
const UNSTORABLE = /[\0\ud800-\udfff]/u;

export const text = (max: number) =>
  z
    .string('Enter some text')
    .trim()
    .max(max, `Use at most ${max} characters`)
    .refine((value) => !UNSTORABLE.test(value), 'This holds a character that cannot be saved');

export const requiredText = (max: number, message: string) =>
  z.string(message).pipe(text(max).min(1, message));

export const optional = <Schema extends z.ZodType>(schema: Schema) =>
  schema.nullable().default(null);

export const optionalText = (max: number) =>
  optional(text(max).transform((value) => value || null));

export const requiredId = (message: string) => z.guid(message).toLowerCase();
export const id = requiredId('Not a valid id');

export const instant = z.iso
  .datetime({ offset: true, error: 'Enter a valid date and time' })
  .refine((value) => value >= '1900' && value < '3000', 'Enter a valid year')
  .transform(toInstant);

export const amount = z
  .number('Enter an amount')
  .min(0, 'The amount cannot be negative')
  .max(LIMITS.amount, 'This amount is too large')
  .refine((value) => Number(value.toFixed(2)) === value, 'Use at most two decimals');

export const area = z
  .number('Enter a number')
  .positive('The area must be above zero')
  .max(1e9, 'This area is too large');

export const currency = z
  .string('Choose a currency')
  .trim()
  .toUpperCase()
  .regex(/^[A-Z]{3}$/, 'Use a three-letter currency code');

export const phone = z.string().refine(isStoredPhone, 'Enter a valid phone number');

const EMAIL_MESSAGE = 'Enter a valid e-mail address';
export const email = z
  .string(EMAIL_MESSAGE)
  .pipe(text(254).toLowerCase())
  .pipe(
    z.email({
      pattern: /^[^\s@<>(),;:"\\]+@([^\s@<>(),;:"\\.]+\.)+[^\s@<>(),;:"\\.]{2,}$/,
      error: EMAIL_MESSAGE,
    }),
  );

export const optionalEmail = optionalText(254).pipe(email.nullable());

export const personName = requiredText(LIMITS.name, 'Name required');

export const listOf = (element: z.ZodType<string, string>, max: number) =>
  z
    .array(element)
    .max(max, `At most ${max} are allowed`)
    .transform((values) => [...new Set(values)])
    .default([]);

export const teamRecordFields = { id, teamId: id };

/** Carried by every record that people edit. */
export const trackedFields = {
  ...teamRecordFields,
  createdAt: z.string(),
  updatedAt: z.string(),
  deletedAt: optional(z.string()),
  /** The parent whose deletion took this record along, and whose restore brings it back. */
  deletedWith: optional(id),
};
