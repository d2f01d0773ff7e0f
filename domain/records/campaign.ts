import { z } from 'zod';
import { isLead, wholeTeam } from '../access';
import { amount, currency, optional, requiredText, trackedFields } from '../fields';
import { LIMITS } from '../limits';
import { fieldNames, type RecordRules } from './RecordRules';

export const campaignFields = {
  name: requiredText(LIMITS.name, 'Name required'),
  active: z.boolean().default(true),
  cost: optional(amount),
  currency,
};

const schema = z.object({ ...trackedFields, ...campaignFields });
export type Campaign = z.infer<typeof schema>;

export const campaignRules: RecordRules<Campaign> = {
  noun: 'campaign',
  schema,
  links: [],
  audience: wholeTeam,
  writes: {
    editable: fieldNames(campaignFields),
    mayCreate: isLead,
    mayEdit: isLead,
    mayDelete: isLead,
    defaults: (_actor, { records, teamId }) => ({
      currency: records.get('team', teamId)?.currency,
    }),
  },
};
