import type { Deed } from '../sync/Deed';

export function eraseCustomer(deed: Deed, customerId: string) {
  const { records } = deed;
  deed.require('customer', customerId);
  // A task usually outlives its request, but its title tends to name the customer.
  const tasks = records
    .where('request', 'customerId', customerId)
    .flatMap(({ id }) => records.where('task', 'requestId', id));
  for (const { id } of tasks) deed.purge('task', id);
  deed.purge('customer', customerId);
}
