import { z } from 'zod';
import { anyone, leadOr, requestAudience } from '../access';
import { pointAtSurvivor } from '../duplicates/followMerges';
import {
  amount,
  area,
  currency,
  id,
  instant,
  listOf,
  optional,
  optionalText,
  requiredId,
  text,
  trackedFields,
} from '../fields';
import { LIMITS } from '../limits';
import { Refusal } from '../Refusal';
import type { RecordSource } from '../store/RecordSource';
import { PROPERTY_TYPES, TRANSACTION_TYPES } from './property';
import { fieldNames, type RecordRules } from './RecordRules';
import { SOURCE_KINDS } from './source';

export const REQUEST_STATUSES = [
  'new',
  'contacted',
  'appointment_set',
  'offer',
  'won',
  'lost',
] as const;
export type RequestStatus = (typeof REQUEST_STATUSES)[number];

export const requestFields = {
  customerId: requiredId('Customer required'),
  transactionType: z.enum(TRANSACTION_TYPES, 'Transaction type required'),
  side: z.enum(['seeking', 'offering']).default('seeking'),
  propertyType: z.enum(PROPERTY_TYPES).default('other'),
  budgetMin: optional(amount),
  budgetMax: optional(amount),
  currency,
  targetArea: optionalText(LIMITS.line),
  minRooms: optional(z.int('Enter a whole number').min(0).max(1000)),
  minAreaM2: optional(area),
  source: z.enum(SOURCE_KINDS).default('other'),
  sourceId: optional(id),
  campaignId: optional(id),
  listingId: optional(id),
  assigneeId: id,
  sharedWith: listOf(id, LIMITS.sharedWith),
  status: z.enum(REQUEST_STATUSES).default('new'),
  lostReason: optionalText(LIMITS.line),
  description: text(LIMITS.longText).default(''),
  questionSetIds: listOf(id, LIMITS.questions),
  followUpAt: optional(instant),
  closingPrice: optional(amount),
  commission: optional(amount),
};

const schema = z.object({
  ...trackedFields,
  ...requestFields,
  creatorId: optional(id),
  importId: optional(id),
});
export type CustomerRequest = z.infer<typeof schema>;

export const isOpen = ({ status }: CustomerRequest) => status !== 'won' && status !== 'lost';

/** Who may assign, share and delete a request. */
export const managesRequest = leadOr('assigneeId');

const MINIMUM_TOO_HIGH = {
  seeking: 'Minimum budget cannot be above the maximum',
  offering: 'Minimum price cannot be above the asking price',
};

export const requestRules: RecordRules<CustomerRequest> = {
  noun: 'request',
  schema,
  links: [
    { field: 'customerId', to: 'customer', parent: true },
    { field: 'assigneeId', to: 'user' },
    { field: 'sharedWith', to: 'user' },
    { field: 'sourceId', to: 'source' },
    { field: 'campaignId', to: 'campaign' },
    { field: 'listingId', to: 'listing' },
    { field: 'questionSetIds', to: 'questionSet' },
  ],
  audience: requestAudience,
  writes: {
    editable: fieldNames(requestFields),
    lists: ['sharedWith', 'questionSetIds'],
    mayCreate: anyone,
    mayEdit: anyone,
    mayDelete: managesRequest,
    guarded: { assigneeId: managesRequest, sharedWith: managesRequest },
    defaults: (actor, { records, teamId }) => ({
      assigneeId: actor.id,
      currency: records.get('team', teamId)?.currency,
    }),
    imposed: (actor) => ({ creatorId: actor.id }),
    prepare(sent, deed) {
      const change = pointAtSurvivor(sent, deed, 'customerId');
      return change.set?.status ? { ...change, set: { lostReason: null, ...change.set } } : change;
    },
    settle(request, { before, deed }) {
      const { budgetMin, budgetMax, status, lostReason, customerId } = request;
      if (budgetMin !== null && budgetMax !== null && budgetMin > budgetMax) {
        throw new Refusal('invalid', MINIMUM_TOO_HIGH[request.side], 'budgetMin');
      }
      if (status === 'lost' && !lostReason) {
        throw new Refusal('invalid', 'Reason required', 'lostReason');
      }
      // Filed under a deleted customer, an inquiry would vanish without a word.
      if (
        customerId !== before?.customerId &&
        deed.records.get('customer', customerId)?.deletedAt
      ) {
        throw new Refusal(
          'conflict',
          'This customer was deleted. Restore them first',
          'customerId',
        );
      }
      return {
        ...request,
        ...agreeingSource(request, before, deed.records),
        lostReason: status === 'lost' ? lostReason : null,
      };
    },
  },
};

/** A named source sets the kind, and a change of kind drops it, whoever's edits were merged. */
function agreeingSource(
  { source, sourceId }: CustomerRequest,
  before: CustomerRequest | undefined,
  records: RecordSource,
) {
  if (!sourceId || (sourceId === before?.sourceId && source === before.source)) return undefined;
  const kind = records.get('source', sourceId)?.kind ?? source;
  if (kind === source) return undefined;
  return sourceId === before?.sourceId ? { sourceId: null } : { source: kind };
}
