import { Inline } from '@/components/layout';
import { CounterTile } from '@/components/list/CounterTile';
import { showRequests } from '@/features/requests/hooks/useRequestFilters';
import { STATUS_LOOK } from '@/features/requests/statusLook';
import sum from 'lodash/sum.js';
import { useRequestTotals } from '../hooks/useRequestTotals';

const TILES = [
  {
    label: 'Open requests',
    statuses: ['new', 'contacted', 'appointment_set', 'offer'],
    icon: 'file-tray-full',
    tone: 'blue',
  },
  { label: 'Offers', statuses: ['offer'], ...STATUS_LOOK.offer },
  { label: 'Won', statuses: ['won'], ...STATUS_LOOK.won },
] as const;

export function RequestTiles() {
  const totals = useRequestTotals();
  return (
    <Inline wrap>
      {TILES.map(({ statuses, ...tile }) => (
        <CounterTile
          key={tile.label}
          {...tile}
          count={sum(statuses.map((status) => totals[status]))}
          onPress={() => showRequests({ status: statuses })}
        />
      ))}
    </Inline>
  );
}
