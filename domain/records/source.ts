import { z } from 'zod';
import { isLead, wholeTeam } from '../access';
import { requiredText, trackedFields } from '../fields';
import { LIMITS } from '../limits';
import { fieldNames, type RecordRules } from './RecordRules';

export const SOURCE_KINDS = ['phone', 'walk_in', 'portal', 'social', 'referral', 'other'] as const;
export type SourceKind = (typeof SOURCE_KINDS)[number];

export const sourceFields = {
  name: requiredText(LIMITS.name, 'Name required'),
  kind: z.enum(SOURCE_KINDS).default('other'),
  active: z.boolean().default(true),
};

const schema = z.object({ ...trackedFields, ...sourceFields });
export type NamedSource = z.infer<typeof schema>;

export const sourceRules: RecordRules<NamedSource> = {
  noun: 'source',
  schema,
  links: [],
  audience: wholeTeam,
  writes: {
    editable: fieldNames(sourceFields),
    mayCreate: isLead,
    mayEdit: isLead,
    mayDelete: isLead,
  },
};
