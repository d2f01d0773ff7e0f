import { useRecords } from '@/sync/hooks';
import uniqBy from 'lodash/uniqBy.js';
import { useEffect, useMemo, useState } from 'react';
import { create } from 'zustand';
import { searchEverywhere, type SearchedType, type Source } from '../searchEverywhere';
import { warmUp } from '../warmUp';

const SHOWN_OF_EACH = 3;
const MOST_RECENT = 6;

export type Scope = SearchedType | 'all';

/** A line of the results: a record or, with `total`, the way to the rest of its group. */
export interface Entry {
  id: string;
  source: Source;
  /** Set on the first of a group. */
  heading?: string;
  total?: number;
}

// Ids only, so another user of the device is shown nothing that they do not hold themselves.
const useRecent = create<readonly Entry[]>(() => []);

export const rememberOpened = ({ id, source }: Entry) =>
  useRecent.setState(
    (earlier) => uniqBy([{ id, source }, ...earlier], 'id').slice(0, MOST_RECENT),
    true,
  );

const headed = (heading: string, entries: readonly Entry[]) =>
  entries.map((entry, index) => (index === 0 ? { ...entry, heading } : entry));

export function useSearch(query: string) {
  const records = useRecords();
  const recent = useRecent();
  const [chosenScope, setScope] = useState<Scope>('all');
  const isIdle = query.trim() === '';
  useEffect(() => (isIdle ? warmUp(records) : undefined), [isIdle, records]);

  const groups = useMemo(
    () => (isIdle ? [] : searchEverywhere(records, query)),
    [isIdle, query, records],
  );
  const chosen = groups.find(({ source }) => source.type === chosenScope);

  const entries = useMemo(() => {
    if (isIdle)
      return headed(
        'Recent',
        recent.filter(({ id, source }) => source.hitOf(id, records, '')),
      );
    const shown = chosen ? [chosen] : groups;
    return shown.flatMap(({ source, found }) => {
      const isWhole = shown.length === 1 || found.length <= SHOWN_OF_EACH + 1;
      const listed: Entry[] = (isWhole ? found : found.slice(0, SHOWN_OF_EACH)).map(({ id }) => ({
        id,
        source,
      }));
      if (!isWhole) listed.push({ id: source.type, source, total: found.length });
      return headed(source.label, listed);
    });
  }, [chosen, groups, isIdle, recent, records]);

  const scope: Scope = chosen ? chosenScope : 'all';
  return { records, isIdle, groups, entries, scope, setScope };
}
