import { Row } from '@/components/Row';
import { useSyncState } from '@/sync/hooks';
import { router } from 'expo-router';
import { SYNC_PATH, syncStatus } from '../syncStatus';

export function SyncStatusRow() {
  const { words, ...look } = useSyncState(syncStatus);
  return <Row {...look} title="Sync" detail={words} onPress={() => router.push(SYNC_PATH)} />;
}
