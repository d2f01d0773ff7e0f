import { Inline } from '@/components/layout';
import { CounterTile } from '@/components/list/CounterTile';
import { showRequests } from '@/features/requests/hooks/useRequestFilters';
import { STATUS_LOOK } from '@/features/requests/statusLook';
import { useList } from '@/sync/hooks';
import countBy from 'lodash/countBy.js';
import sumBy from 'lodash/sumBy.js';
import { useMemo } from 'react';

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
  const requests = useList('request');
  const counts = useMemo(() => countBy(requests, ({ status }) => status), [requests]);
  return (
    <Inline wrap>
      {TILES.map(({ statuses, ...tile }) => (
        <CounterTile
          key={tile.label}
          {...tile}
          count={sumBy<string>(statuses, (status) => counts[status] ?? 0)}
          onPress={() => showRequests({ status: statuses })}
        />
      ))}
    </Inline>
  );
}
