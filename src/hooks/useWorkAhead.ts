import { useIsFilling, useReadRecords } from '@/sync/hooks';
import type { RecordView } from '@/sync/SyncState';
import { whileIdle } from '@/utils/whileIdle';
import { MINUTE } from '@domain/time';
import { useEffect } from 'react';

/**
 * Takes a screen's `perStretch` steps in idle moments, rather than all at once under a finger: when
 * the records are in, and then now and again for those that have changed.
 */
export function useWorkAhead(stepsFor: (records: RecordView) => Iterator<unknown>) {
  const readRecords = useReadRecords();
  const isFilling = useIsFilling();
  useEffect(() => {
    if (isFilling) return undefined;
    const start = () => whileIdle(stepsFor(readRecords()));
    let stop = start();
    const timer = setInterval(() => {
      stop();
      stop = start();
    }, MINUTE);
    return () => {
      stop();
      clearInterval(timer);
    };
  }, [isFilling, readRecords, stepsFor]);
}
