import { CounterTile } from '@/components/list/CounterTile';
import { SidewaysScroll } from '@/components/PillTabs';
import { STATUS_LABELS } from '@domain/labels';
import { REQUEST_STATUSES } from '@domain/records/request';
import sum from 'lodash/sum.js';
import { useRequestFilters } from '../hooks/useRequestFilters';
import { STATUS_LOOK } from '../statusLook';

export function StatusCounters({ counts }: { counts: Record<string, number> }) {
  const {
    chosen: { status: chosen = [] },
    choose,
  } = useRequestFilters();
  return (
    <SidewaysScroll>
      <CounterTile
        label="All"
        icon="albums"
        tone="green"
        count={sum(Object.values(counts))}
        chosen={chosen.length === 0}
        onPress={() => choose('status', [])}
      />
      {REQUEST_STATUSES.map((status) => (
        <CounterTile
          key={status}
          label={STATUS_LABELS[status]}
          {...STATUS_LOOK[status]}
          count={counts[status] ?? 0}
          chosen={chosen.includes(status)}
          onPress={() => choose('status', chosen.join() === status ? [] : [status])}
        />
      ))}
    </SidewaysScroll>
  );
}
