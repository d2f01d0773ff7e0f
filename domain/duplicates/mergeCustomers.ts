import union from 'lodash/union.js';
import { LIMITS } from '../limits';
import type { Customer } from '../records/customer';
import { childrenOf, mentionsOf } from '../records/links';
import type { Effect } from '../sync/Effect';
import { leaveNote } from './leaveNote';

/** What the survivor holds after a merge, and the lines of a note for what has no room. */
function combine(survivor: Customer, merged: Customer) {
  const phones = union(survivor.phones, merged.phones);
  const tags = union(survivor.tags, merged.tags);
  const email = survivor.email ?? merged.email;
  const leftOver = {
    'Other name': merged.name !== survivor.name && merged.name,
    'Other e-mail': merged.email !== email && merged.email,
    'More phones': phones.splice(LIMITS.phones).join(', '),
    'More tags': tags.splice(LIMITS.tags).join(', '),
  };
  return {
    fields: {
      phones,
      tags,
      email,
      doNotContact: survivor.doNotContact || merged.doNotContact,
      distinctFrom: union(survivor.distinctFrom, merged.distinctFrom).slice(0, LIMITS.sharedWith),
    },
    lines: Object.entries(leftOver).flatMap(([label, value]) =>
      value ? `${label}: ${value}` : [],
    ),
  };
}

/** Once a customer names a survivor, all that was theirs moves there and they are deleted. */
export const mergeCustomers: Effect = ({ type, op, before, after }, deed) => {
  if (type !== 'customer' || op !== 'update' || before?.mergedIntoId || !after.mergedIntoId) return;
  const { records } = deed;
  const linked = [...childrenOf(records, type, after.id), ...mentionsOf(records, type, after.id)];
  const survivor = deed.require(type, after.mergedIntoId);

  const { fields, lines } = combine(survivor, after);
  deed.update(type, survivor.id, fields);
  for (const link of linked) deed.update(link.type, link.record.id, { [link.field]: survivor.id });
  leaveNote(
    deed,
    { parentType: type, parentId: survivor.id },
    ['Merged with a duplicate.', ...lines],
    after.id,
  );
  deed.delete(type, after.id);
};
