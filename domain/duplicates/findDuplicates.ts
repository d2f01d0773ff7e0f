import type { Customer } from '../records/customer';

export interface LikelyPair {
  id: string;
  older: Customer;
  newer: Customer;
}

export const contactsOf = ({ phones, email }: Pick<Customer, 'phones' | 'email'>) =>
  email ? [...phones, email] : phones;

const areDistinct = (one: Customer, other: Customer) =>
  one.distinctFrom.includes(other.id) || other.distinctFrom.includes(one.id);

/**
 * Customers who share a phone or an e-mail, newest first. Each is paired with the earliest holder
 * only, so a switchboard number on a hundred cards makes 99 pairs and not 4,950.
 */
export function findDuplicates(newestFirst: readonly Customer[]) {
  const holders = new Map<string, Customer[]>();
  const pairs = new Map<string, LikelyPair>();
  for (const newer of [...newestFirst].reverse()) {
    for (const contact of contactsOf(newer)) {
      const earlier = holders.get(contact);
      const older = earlier?.find((holder) => !areDistinct(holder, newer));
      if (older) pairs.set(older.id + newer.id, { id: older.id + newer.id, older, newer });
      if (earlier) earlier.push(newer);
      else holders.set(contact, [newer]);
    }
  }
  return [...pairs.values()].reverse();
}
