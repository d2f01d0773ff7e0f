import { haptics } from '@/services/haptics';
import { useCallback, useMemo, useState } from 'react';

export type Selection<Item extends { id: string }> = ReturnType<typeof useSelection<Item>>;

/** Picks several of a list's items. One that leaves the list is no longer acted on. */
export function useSelection<Item extends { id: string }>(items: readonly Item[]) {
  const [ids, setIds] = useState<ReadonlySet<string>>();
  const chosen = useMemo(() => (ids ? items.filter(({ id }) => ids.has(id)) : []), [ids, items]);
  const isOn = ids !== undefined;

  const toggle = useCallback((id: string) => {
    haptics.tick();
    setIds((held) => {
      const next = new Set(held);
      return next.delete(id) ? next : next.add(id);
    });
  }, []);

  return {
    isOn,
    chosen,
    hasAll: chosen.length === items.length,
    /** Undefined while nothing is being selected. */
    has: (id: string) => ids?.has(id),
    toggle,
    selectNone: () => setIds(new Set()),
    selectAll: () => setIds(new Set(items.map(({ id }) => id))),
    end: () => setIds(undefined),
  };
}
