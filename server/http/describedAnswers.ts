import { accountUser, signedIn, signedInDevice } from '@domain/accounts';
import { RECORD_TYPES, rulesFor } from '@domain/records';
import { changeSchema } from '@domain/sync/change';
import { z } from 'zod';

// Answers are described here, not on their routes: there, each would be parsed again on its way out.

export const errorAnswer = z.object({
  code: z.string(),
  message: z.string().describe('Written for the user'),
  field: z.string().optional().describe('The field at fault'),
});

const SHARED: [string, z.ZodType][] = [
  ['change', changeSchema],
  ...RECORD_TYPES.map((type): [string, z.ZodType] => [type, rulesFor(type).schema]),
];

export const SHARED_SCHEMAS: Record<string, object> = Object.fromEntries(
  SHARED.map(([name, schema]) => [name, z.toJSONSchema(schema, { io: 'input' })]),
);

const shared = (name: string) => z.unknown().meta({ $ref: `#/components/schemas/${name}` });

const page = z.object({
  cursor: z.string(),
  more: z.boolean(),
  now: z.iso.datetime(),
  total: z.int().optional(),
  records: z.object(
    Object.fromEntries(RECORD_TYPES.map((type) => [type, z.array(shared(type)).optional()])),
  ),
  removed: z.partialRecord(z.enum(RECORD_TYPES), z.array(z.guid())),
});

const result = z.union([
  z.object({ id: z.string(), status: z.literal('applied') }),
  errorAnswer.extend({ id: z.string(), status: z.literal('refused') }),
]);

const withUser = z.object({ user: accountUser });
const teamEntered = withUser.extend({ team: shared('team') });

export const ANSWERS: Record<string, z.ZodType> = {
  'POST /auth/sign-up': signedIn,
  'POST /auth/sign-in': signedIn,
  'POST /auth/refresh': signedIn,
  'GET /me': withUser,
  'POST /me/confirm-email': withUser,
  'POST /me/password': withUser,
  'GET /me/devices': z.object({ devices: z.array(signedInDevice) }),
  'POST /teams': teamEntered,
  'POST /teams/join': teamEntered,
  'GET /sync': page,
  'POST /sync': z.object({ results: z.array(result), page: page.optional() }),
  other: z.unknown(),
};
