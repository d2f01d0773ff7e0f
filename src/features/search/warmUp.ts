import { useReadRecords } from '@/sync/hooks';
import type { RecordView } from '@/sync/SyncState';
import { SOURCES, type SearchedType } from './searchEverywhere';

/** Folds the records' text a little at a time, in the moment before the first key is pressed. */
export function warmUp(records: RecordView, sources = SOURCES) {
  const steps = sources.flatMap((source) => source.warmUpSteps(records));
  const timer = setInterval(() => (steps.shift() ?? stop)(), 1);
  const stop = () => clearInterval(timer);
  return stop;
}

/** For a list to call when its search box opens. */
export function useWarmUpOf(type: SearchedType) {
  const readRecords = useReadRecords();
  const sources = SOURCES.filter((source) => source.type === type);
  return () => void warmUp(readRecords(), sources);
}
