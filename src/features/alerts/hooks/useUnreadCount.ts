import { useSelect } from '@/sync/hooks';
import { isUnread } from '@domain/records/notification';

export const useUnreadCount = () =>
  useSelect((records) => records.list('notification').filter(isUnread).length);
