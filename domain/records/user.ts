import { z } from 'zod';
import { isLead, leadOr, nobody, wholeTeam, type Actor } from '../access';
import { optional, personName, phone, trackedFields } from '../fields';
import { Refusal } from '../Refusal';
import type { RecordSource } from '../store/RecordSource';
import { readPhones } from '../sync/readAsTyped';
import { fieldNames, type RecordRules } from './RecordRules';

export const ROLES = ['lead', 'agent'] as const;
export type Role = (typeof ROLES)[number];

const editable = {
  name: personName,
  phone: optional(phone),
  role: z.enum(ROLES),
  pushOptIn: z
    .object({ requests: z.boolean(), notes: z.boolean(), appointments: z.boolean() })
    .default({ requests: true, notes: true, appointments: true }),
  emailOptIn: z.boolean().default(true),
};

const schema = z.object({
  ...trackedFields,
  ...editable,
  email: z.string(),
  googleLinked: z.boolean().default(false),
});

/** A user's place in a team. One who left has `deletedAt`, and stays to name what they wrote. */
export type Member = z.infer<typeof schema>;

export const membersOf = (records: RecordSource, teamId: string) =>
  records.where('user', 'teamId', teamId).filter((member) => !member.deletedAt);

export const leadIdsOf = (records: RecordSource, teamId: string) =>
  membersOf(records, teamId)
    .filter(isLead)
    .map(({ id }) => id);

const isSelf = (actor: Actor, member: Member) => actor.id === member.id;

export const userRules: RecordRules<Member> = {
  noun: 'member',
  schema,
  links: [],
  audience: wholeTeam,
  writes: {
    editable: fieldNames(editable),
    mayCreate: nobody,
    mayEdit: leadOr('id'),
    mayDelete: nobody,
    guarded: { role: isLead, name: isSelf, phone: isSelf, pushOptIn: isSelf, emailOptIn: isSelf },
    prepare: (change, deed) => readPhones(change, deed, 'phone'),
    settle(member, { before, deed }) {
      if (before && isLead(before) && !isLead(member)) {
        const others = membersOf(deed.records, deed.teamId).filter(({ id }) => id !== member.id);
        if (!others.some(isLead)) throw new Refusal('invalid', 'A team needs a lead', 'role');
      }
      return member;
    },
  },
};
