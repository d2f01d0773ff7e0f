import { optionsFrom } from '@/utils/options';
import sum from 'lodash/sum.js';
import type { Look } from '../Look';
import { SidewaysRow } from '../SidewaysRow';
import { CounterTile } from './CounterTile';
import type { ListFilters } from './listFilters';

interface Props<Status extends string> {
  filters: Pick<ListFilters<'status'>, 'chosen' | 'choose'>;
  labels: Record<Status, string>;
  looks: Record<Status, Look>;
  counts: Record<string, number>;
}

/** A tile for each status, which narrows the list to it. */
export function StatusCounters<Status extends string>({
  filters,
  labels,
  looks,
  counts,
}: Props<Status>) {
  const chosen = filters.chosen.status ?? [];
  return (
    <SidewaysRow>
      <CounterTile
        label="All"
        icon="albums"
        tone="green"
        count={sum(Object.values(counts))}
        chosen={chosen.length === 0}
        onPress={() => filters.choose('status', [])}
      />
      {optionsFrom(labels).map(({ value: status, label }) => (
        <CounterTile
          key={status}
          label={label}
          icon={looks[status].icon}
          tone={looks[status].tone}
          count={counts[status] ?? 0}
          chosen={chosen.includes(status)}
          onPress={() => filters.choose('status', chosen.join() === status ? [] : [status])}
        />
      ))}
    </SidewaysRow>
  );
}
