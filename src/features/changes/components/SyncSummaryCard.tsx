import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { IconBadge } from '@/components/IconBadge';
import { Column, Inline } from '@/components/layout';
import { Text } from '@/components/Text';
import { toast } from '@/components/toast';
import { useIsWide } from '@/hooks/useIsWide';
import { useSync, useSyncState } from '@/sync/hooks';
import { formatDayAndTime } from '@/utils/dates';
import { useMutation } from '@tanstack/react-query';
import { syncStatus } from '../syncStatus';

export function SyncSummaryCard() {
  const sync = useSync();
  const isWide = useIsWide();
  const { words, ...look } = useSyncState(syncStatus);
  const lastSyncAt = useSyncState((state) => state.lastSyncAt);
  const syncing = useMutation({
    mutationFn: () => sync.syncNow(),
    onSuccess() {
      if (sync.state.getState().unreachable)
        toast.info('Still offline', { detail: 'Your changes are safe on this device.' });
    },
  });
  const button = (
    <Button
      variant="outlined"
      icon="sync"
      label="Sync now"
      busy={syncing.isPending}
      onPress={syncing.mutateAsync}
    />
  );

  return (
    <Card>
      <Inline gap={14}>
        <IconBadge {...look} size={54} round />
        <Column gap={1} grow aria-live="polite">
          <Text variant="section">{words}</Text>
          <Text ink="supporting">
            {lastSyncAt ? `Last sync: ${formatDayAndTime(lastSyncAt)}` : 'Not synced yet'}
          </Text>
        </Column>
        {isWide && button}
      </Inline>
      {!isWide && button}
    </Card>
  );
}
