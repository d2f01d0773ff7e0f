import { perRecord } from '@/utils/perRecord';
import { searchBy } from '@/utils/searchBy';
import type { Customer } from '@domain/records/customer';
import { searchText } from '@domain/text/search';

export const customerSearchText = perRecord(({ name, email, phones, tags }: Customer) =>
  searchText(name, email, ...phones, ...tags),
);

export const searchCustomers = searchBy(customerSearchText);
