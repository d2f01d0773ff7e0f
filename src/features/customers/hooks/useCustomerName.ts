import { useSelect } from '@/sync/hooks';

/** During a first sync a request can arrive ahead of its customer. */
export const useCustomerName = (id: string) =>
  useSelect((records) => records.get('customer', id)?.name ?? 'Customer');
