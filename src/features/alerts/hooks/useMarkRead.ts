import { useServices } from '@/services/AppServices';
import { useSave } from '@/sync/hooks';
import { isUnread, type InboxAlert } from '@domain/records/notification';
import { edits } from '@domain/sync/edits';
import { toInstant } from '@domain/time';

export function useMarkRead() {
  const save = useSave();
  const { clock } = useServices();
  return (alerts: readonly InboxAlert[]) => {
    const readAt = toInstant(clock());
    return save(
      ...alerts.filter(isUnread).map(({ id }) => edits.update('notification', id, { readAt })),
    );
  };
}
