import { Button } from '@/components/Button';
import { Row } from '@/components/Row';
import { useSync, useSyncState } from '@/sync/hooks';
import type { SyncState } from '@/sync/SyncState';
import { formatDayAndTime } from '@/utils/dates';
import { countOf } from '@domain/text/plural';

function describeSync({ queue, lastSyncAt }: SyncState) {
  const refused = queue.filter(({ refusal }) => refusal).length;
  if (refused > 0) return `${countOf(refused, 'change')} refused`;
  if (queue.length > 0) return `${countOf(queue.length, 'change')} waiting`;
  return lastSyncAt ? `All changes sent · ${formatDayAndTime(lastSyncAt)}` : 'Not synced yet';
}

export function SyncStatusRow() {
  const sync = useSync();
  return (
    <Row
      icon="sync"
      tone="blue"
      title="Sync"
      detail={useSyncState(describeSync)}
      trailing={<Button variant="quiet" label="Sync now" onPress={() => sync.syncNow()} />}
    />
  );
}
