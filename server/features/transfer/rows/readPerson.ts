import { derivedId } from '@domain/derivedId';
import { contactsOf } from '@domain/duplicates/findDuplicates';
import { email as emailField } from '@domain/fields';
import { LIMITS } from '@domain/limits';
import { formatPhone } from '@domain/text/phone';
import difference from 'lodash/difference.js';
import { splitList } from '../values/lists';
import { readPhones } from '../values/phones';
import { readId } from './commonFields';
import type { Person } from './Directory';
import type { Office } from './Office';
import type { Reading } from './Reading';
import type { RowReader } from './RowReader';

/** Someone with no name goes by their company, e-mail or phone. */
export function readPerson(row: RowReader, { team }: Office) {
  const phones = readAllPhones(row, team.country);
  const email = readEmail(row);
  const company = row.text('company');
  const ownName = readName(row) || company;
  if (company && company !== ownName) row.keep({ header: 'Company', value: company });
  const name = ownName || email || phones.slice(0, 1).map(formatPhone).join();
  return { person: { name, phones, email }, isNameless: !ownName };
}

/** "Name" may be the whole name beside its parts, or one part beside "Surname" or "Vorname". */
function readName(row: RowReader) {
  const name = row.text('name', ' ');
  const [first, middle, last] = (['firstName', 'middleName', 'lastName'] as const)
    .map((slot) => row.text(slot, ' '))
    .map((part) => (` ${name.replaceAll(',', ' ')} `.includes(` ${part} `) ? '' : part));
  return [first, middle, name, last].join(' ').replace(/\s+/g, ' ').trim();
}

function readAllPhones(row: RowReader, country: string) {
  const phones = new Set<string>();
  for (const { header, value } of row.values('phones')) {
    const label = row.labelOf(header);
    if (label && /fax|pager/i.test(label)) {
      row.keep({ header: label, value });
      continue;
    }
    for (const { written, phone, hasExtension } of readPhones(value, country)) {
      const cell = { header, value: written };
      if (!phone) row.setAside(cell, 'is not a usable phone number');
      else if (phones.size === LIMITS.phones) row.setAside(cell, 'is one phone too many');
      else phones.add(phone);
      if (hasExtension) row.keep(cell);
    }
  }
  return [...phones];
}

function readEmail(row: RowReader) {
  let first: string | null = null;
  for (const { header, value: cell } of row.values('email')) {
    for (const value of splitList(cell)) {
      const address = emailField.safeParse(value.replace(/^mailto:|^.*<|>$/gi, '')).data;
      first ??= address ?? null;
      if (!address) row.setAside({ header, value }, 'is not an e-mail address');
      else if (address !== first) row.keep({ header: 'Other e-mail', value: address });
    }
  }
  return first;
}

export function warnIfDuplicate(row: RowReader, { customers }: Office, person: Person) {
  const holder = customers.sharingAContact(person);
  if (holder) row.problems.push(`May be a duplicate: ${holder.name} has the same phone or e-mail`);
  return Boolean(holder);
}

/** The customer whom a request or listing names: one that the team has, or else a new one. */
export function readLinkedCustomer(
  row: RowReader,
  office: Office,
  recordId: string,
): Pick<Reading, 'customer' | 'isDuplicate'> {
  const { customers } = office;
  const id = row.read('customerId', readId) ?? derivedId(recordId, 'customer');
  const { person, isNameless } = readPerson(row, office);
  const contacts = contactsOf(person);
  const known =
    customers.withId(id) ??
    (isNameless ? customers.sharingAContact(person) : customers.samePerson(person)) ??
    (contacts.length === 0 ? customers.onlyOneNamed(person.name) : undefined);

  if (known) {
    for (const value of difference(contacts, contactsOf(known))) {
      row.keep({ header: 'Other contact', value });
    }
    return { customer: known };
  }
  if (!person.name) return {};
  const isDuplicate = warnIfDuplicate(row, office, person);
  return { isDuplicate, customer: customers.add({ id, tags: [], ...person }) };
}
