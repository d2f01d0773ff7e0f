import { contactsOf } from '@domain/duplicates/findDuplicates';
import { LIMITS } from '@domain/limits';
import difference from 'lodash/difference.js';
import { splitList } from '../values/lists';
import { readYesOrNo } from '../values/choices';
import { readCreatedAt, readOwnerId } from './commonFields';
import type { ReadRow } from './Reading';
import { readPerson, warnIfDuplicate } from './readPerson';
import type { RowReader } from './RowReader';

// Google and Android put every contact in these.
const BUILT_IN_GROUP = /^\* |^my ?contacts$/i;

export const readCustomer: ReadRow<'customer'> = (row, office, id) => {
  const { person } = readPerson(row, office);
  const { name, phones, email } = person;
  const tags = readTags(row);
  const fields = {
    name,
    phones,
    email,
    tags,
    doNotContact: row.read('doNotContact', readYesOrNo, 'is neither yes nor no'),
    ownerId: readOwnerId(row, office),
    createdAt: readCreatedAt(row, office),
  };
  const note = row.leftOver();

  const same = office.customers.samePerson(person);
  const news = same && difference([...contactsOf(person), ...tags], contactsOf(same), same.tags);
  const addsNothing = news?.length === 0 && note.length === 0 && !fields.doNotContact;
  if (addsNothing || office.customers.withId(id)) return { fields, note, isKnown: true };

  const isDuplicate = warnIfDuplicate(row, office, person);
  if (!row.isRefused) office.customers.add({ id, name, phones, email, tags });
  return { fields, note, isDuplicate };
};

function readTags(row: RowReader) {
  const tags = new Set<string>();
  for (const { header, value: cell } of row.values('tags')) {
    for (const value of splitList(cell).filter((tag) => !BUILT_IN_GROUP.test(tag))) {
      if (value.length <= LIMITS.tag && tags.size < LIMITS.tags) tags.add(value);
      else row.setAside({ header, value }, 'does not fit as a tag');
    }
  }
  return [...tags];
}
