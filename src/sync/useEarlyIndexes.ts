import { useEffect } from 'react';
import { useHasOnlyHome, useReadRecords } from './hooks';

/**
 * A field is indexed when it is first searched. Notes and history load last, so searching them now
 * has their indexes grow with each batch, rather than all at once under a finger.
 */
export function useEarlyIndexes() {
  const readRecords = useReadRecords();
  const hasOnlyHome = useHasOnlyHome();
  useEffect(() => {
    if (hasOnlyHome) return;
    readRecords().where('note', 'parentId', '');
    readRecords().where('historyEvent', 'requestId', '');
  }, [hasOnlyHome, readRecords]);
}
