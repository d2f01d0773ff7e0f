import { searchBy } from '@/utils/searchBy';
import type { Customer } from '@domain/records/customer';
import { searchText } from '@domain/text/search';

export const searchCustomers = searchBy(({ name, email, phones, tags }: Customer) =>
  searchText(name, email, ...phones, ...tags),
);
