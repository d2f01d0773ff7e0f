import { Row } from '@/components/Row';
import { reviewChanges } from '@/features/changes/hooks/useRefusalAlerts';
import { syncStatus } from '@/features/changes/syncStatus';
import { useSyncState } from '@/sync/hooks';

export function SyncStatusRow() {
  const { words, ...look } = useSyncState(syncStatus);
  return <Row {...look} title="Sync" detail={words} onPress={reviewChanges} />;
}
