import { useIsFilling, useReadRecords } from '@/sync/hooks';
import { whileIdle } from '@/utils/whileIdle';
import { MINUTE } from '@domain/time';
import { useEffect } from 'react';
import { ledgersOf } from '../ledgers';

/** Reads the history behind the figures in idle moments, rather than all at once under a finger. */
export function useEarlyLedgers() {
  const readRecords = useReadRecords();
  const isFilling = useIsFilling();
  useEffect(() => {
    if (isFilling) return undefined;
    const read = () => whileIdle(ledgersOf(readRecords()));
    let stop = read();
    const timer = setInterval(() => {
      stop();
      stop = read();
    }, MINUTE);
    return () => {
      stop();
      clearInterval(timer);
    };
  }, [isFilling, readRecords]);
}
