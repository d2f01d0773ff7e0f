import { z } from 'zod';
import { anyone, leadOr, wholeTeam } from '../access';
import { pointAtSurvivor } from '../duplicates/followMerges';
import {
  amount,
  area,
  currency,
  id,
  optional,
  optionalText,
  requiredText,
  text,
  trackedFields,
} from '../fields';
import { LIMITS } from '../limits';
import { PROPERTY_TYPES, TRANSACTION_TYPES } from './property';
import { fieldNames, type RecordRules } from './RecordRules';

export const LISTING_STATUSES = ['active', 'reserved', 'sold', 'rented', 'archived'] as const;
export type ListingStatus = (typeof LISTING_STATUSES)[number];

export const listingFields = {
  title: requiredText(LIMITS.name, 'Title required'),
  propertyType: z.enum(PROPERTY_TYPES).default('other'),
  transactionType: z.enum(TRANSACTION_TYPES, 'Transaction type required'),
  price: amount,
  currency,
  areaM2: optional(area),
  rooms: optionalText(LIMITS.tag),
  addressText: text(LIMITS.line).default(''),
  status: z.enum(LISTING_STATUSES).default('active'),
  description: text(LIMITS.longText).default(''),
  projectId: optional(id),
  /** The property's owner. `ownerId` is the member who looks after the listing. */
  customerId: optional(id),
  ownerId: id,
};

const schema = z.object({
  ...trackedFields,
  ...listingFields,
  imageIds: z.array(id).default([]),
  creatorId: optional(id),
  importId: optional(id),
});
export type Listing = z.infer<typeof schema>;

export const listingRules: RecordRules<Listing> = {
  noun: 'listing',
  schema,
  links: [
    { field: 'projectId', to: 'project' },
    { field: 'customerId', to: 'customer' },
    { field: 'ownerId', to: 'user' },
  ],
  audience: wholeTeam,
  writes: {
    editable: fieldNames(listingFields),
    mayCreate: anyone,
    mayEdit: leadOr('ownerId'),
    mayDelete: leadOr('ownerId'),
    defaults: (_actor, { records, teamId }) => ({
      currency: records.get('team', teamId)?.currency,
    }),
    imposed: (actor) => ({ ownerId: actor.id, creatorId: actor.id }),
    prepare: (change, deed) => pointAtSurvivor(change, deed, 'customerId'),
  },
};
