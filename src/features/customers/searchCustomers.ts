import { perRecord } from '@/utils/perRecord';
import type { Customer } from '@domain/records/customer';
import { matcherFor, searchText } from '@domain/text/search';

export const customerSearchText = perRecord(({ name, email, phones, tags }: Customer) =>
  searchText(name, email, ...phones, ...tags),
);

export function searchCustomers(customers: readonly Customer[], query: string) {
  if (!query.trim()) return customers;
  const matches = matcherFor(query);
  return customers.filter((customer) => matches(customerSearchText(customer)));
}
