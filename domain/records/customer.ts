import { z } from 'zod';
import { anyone, isLead, leadOr, wholeTeam } from '../access';
import { followMerges } from '../duplicates/followMerges';
import {
  id,
  listOf,
  optional,
  optionalEmail,
  personName,
  phone,
  requiredText,
  trackedFields,
} from '../fields';
import { LIMITS } from '../limits';
import { readPhones } from '../sync/readAsTyped';
import { fieldNames, type RecordRules } from './RecordRules';

export const customerFields = {
  name: personName,
  phones: listOf(phone, LIMITS.phones),
  email: optionalEmail,
  tags: listOf(requiredText(LIMITS.tag, 'A tag needs a name'), LIMITS.tags),
  ownerId: id,
  doNotContact: z.boolean().default(false),
};

const schema = z.object({
  ...trackedFields,
  ...customerFields,
  creatorId: optional(id),
  importId: optional(id),
  /** Setting it merges this customer into that one. They stay, deleted, to forward late changes. */
  mergedIntoId: optional(id),
  /** Customers who share a phone or e-mail with this one, but are other people. */
  distinctFrom: listOf(id, LIMITS.sharedWith),
});
export type Customer = z.infer<typeof schema>;

export const customerRules: RecordRules<Customer> = {
  noun: 'customer',
  schema,
  links: [
    { field: 'ownerId', to: 'user' },
    {
      field: 'mergedIntoId',
      to: 'customer',
      parent: true,
      when: ({ mergedIntoId }) => Boolean(mergedIntoId),
    },
  ],
  audience: wholeTeam,
  writes: {
    editable: [...fieldNames(customerFields), 'mergedIntoId', 'distinctFrom'],
    lists: ['phones', 'tags', 'distinctFrom'],
    mayCreate: anyone,
    mayEdit: anyone,
    // A customer's requests go with them, so a colleague's request makes it a lead's decision.
    mayDelete: (actor, customer, records) =>
      isLead(actor) ||
      (customer.ownerId === actor.id &&
        records
          .where('request', 'customerId', customer.id)
          .every((request) => request.deletedAt || request.assigneeId === actor.id)),
    whoDeletes: 'Only a lead can delete a customer whom a colleague looks after',
    guarded: { ownerId: leadOr('ownerId') },
    imposed: (actor) => ({ ownerId: actor.id, creatorId: actor.id }),
    prepare: (change, deed) => followMerges(readPhones(change, deed, 'phones'), deed),
  },
};
