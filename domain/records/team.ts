import { isSupportedCountry } from 'libphonenumber-js';
import { z } from 'zod';
import { isLead, nobody, wholeTeam } from '../access';
import { currency, id, listOf, optional, requiredText, trackedFields } from '../fields';
import { isTimeZone } from '../isTimeZone';
import { LIMITS } from '../limits';
import { fieldNames, type RecordRules } from './RecordRules';

export const teamBasics = {
  name: requiredText(LIMITS.name, 'Team name required'),
  country: z
    .string('Choose a country')
    .toUpperCase()
    .refine((code): boolean => isSupportedCountry(code), 'Choose a country'),
  currency,
  timeZone: z.string('Choose a time zone').refine(isTimeZone, 'Choose a time zone'),
};

const editable = {
  ...teamBasics,
  leagueEnabled: z.boolean().default(true),
  intakeEnabled: z.boolean().default(false),
  /** Kept as who is left out, so that a new member is in the rotation from the start. */
  outOfRotation: listOf(id, LIMITS.sharedWith),
  responseMinutes: z.int().min(1).max(10_080).default(30),
};

const schema = z.object({
  ...trackedFields,
  ...editable,
  inviteCode: optional(z.string()),
  intakeKey: optional(z.string()),
});
export type Team = z.infer<typeof schema>;

/** Each of these opens the team to whoever holds it, so agents receive them as null. */
export const LEAD_ONLY_TEAM_FIELDS: readonly string[] = ['inviteCode', 'intakeKey'];

export const teamRules: RecordRules<Team> = {
  noun: 'team',
  schema,
  links: [{ field: 'outOfRotation', to: 'user' }],
  audience: wholeTeam,
  writes: {
    editable: fieldNames(editable),
    lists: ['outOfRotation'],
    mayCreate: nobody,
    mayEdit: isLead,
    mayDelete: nobody,
  },
};
