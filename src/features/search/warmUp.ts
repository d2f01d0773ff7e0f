import { useReadRecords } from '@/sync/hooks';
import type { RecordView } from '@/sync/SyncState';
import { whileIdle } from '@/utils/whileIdle';
import { SOURCES, type SearchedType, type Source } from './searchEverywhere';

/** Folds the records' text a little at a time, in the moment before the first key is pressed. */
export const warmUp = (records: RecordView, sources = SOURCES) =>
  whileIdle(foldEach(sources, records));

function* foldEach(sources: readonly Source[], records: RecordView) {
  for (const source of sources) yield* source.foldTexts(records);
}

/** For a list to call when its search box opens. */
export function useWarmUpOf(...types: SearchedType[]) {
  const readRecords = useReadRecords();
  const sources = SOURCES.filter(({ type }) => types.includes(type));
  return () => void warmUp(readRecords(), sources);
}
