import { useEffect } from 'react';
import { useReadRecords } from './hooks';

/**
 * A field is indexed when it is first searched. Notes and history load last, so searching them now
 * has their indexes grow with each batch, rather than all at once under a finger.
 */
export function useEarlyIndexes() {
  const readRecords = useReadRecords();
  useEffect(() => {
    readRecords().where('note', 'parentId', '');
    readRecords().where('historyEvent', 'requestId', '');
  }, [readRecords]);
}
