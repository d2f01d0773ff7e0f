import omit from 'lodash/omit.js';
import pick from 'lodash/pick.js';
import { leadOr, type Actor } from '../access';
import { id } from '../fields';
import type { Customer } from '../records/customer';
import { Refusal } from '../Refusal';
import type { RecordSource } from '../store/RecordSource';
import type { Change } from '../sync/change';
import type { Deed } from '../sync/Deed';

const LISTS = ['phones', 'tags'];

export const mayMerge = (actor: Actor, pair: readonly Customer[]) =>
  pair.every((customer) => leadOr('ownerId')(actor, customer));

/** The customer that an id now stands for. A merge repoints earlier ones, so one step is enough. */
function survivorOf(records: RecordSource, sentId: unknown) {
  const customerId = id.safeParse(sentId).data;
  const customer = customerId ? records.get('customer', customerId) : undefined;
  return customer?.mergedIntoId ? records.get('customer', customer.mergedIntoId) : customer;
}

/** Points `field` at the survivor, where it names a customer who has since been merged away. */
export function pointAtSurvivor(change: Change, { records }: Deed, field: string): Change {
  const survivor = change.set?.[field] ? survivorOf(records, change.set[field]) : undefined;
  return survivor ? { ...change, set: { ...change.set, [field]: survivor.id } } : change;
}

/** Sends a late edit of a merged-away customer to the survivor, and vets a new merge. */
export function followMerges(sent: Change, deed: Deed): Change {
  const change = { ...sent, set: omit(sent.set, 'mergedIntoId') };
  const customer = survivorOf(deed.records, sent.recordId);
  if (!customer) return change;
  const isLate = customer.id !== sent.recordId;
  if (isLate && sent.op === 'restore') {
    // A refusal is kept with its receipt, where erasing a customer would not find their name.
    throw new Refusal('conflict', 'This customer was merged into another');
  }
  if (sent.op !== 'update') return change;

  const mergedIntoId = sent.set?.mergedIntoId
    ? vetMerge(deed, customer, sent.set.mergedIntoId)
    : undefined;
  if (!isLate) return { ...change, set: { ...change.set, mergedIntoId } };
  return {
    ...change,
    recordId: customer.id,
    // Set whole, a list would wipe out the survivor's own elements.
    set: { ...omit(change.set, LISTS), mergedIntoId },
    add: { ...change.add, ...(pick(change.set, LISTS) as Change['add']) },
  };
}

/** The id to merge into, or nothing if the two are one already. */
function vetMerge(deed: Deed, customer: Customer, targetId: unknown) {
  const survivor = survivorOf(deed.records, targetId);
  if (survivor?.id === customer.id) return undefined;
  if (!survivor || survivor.deletedAt || customer.deletedAt) {
    throw new Refusal('conflict', 'One of these customers was deleted', 'mergedIntoId');
  }
  if (deed.actorId && !mayMerge(deed.require('user', deed.actorId), [customer, survivor])) {
    throw new Refusal('forbidden', 'Only a lead or the owner of both can merge customers');
  }
  return survivor.id;
}
