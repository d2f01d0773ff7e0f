import type { RecordView } from '@/sync/SyncState';

/** During a first sync a request can arrive ahead of its customer. */
export const customerName = (records: RecordView, id: string) =>
  records.get('customer', id)?.name ?? 'Customer';
