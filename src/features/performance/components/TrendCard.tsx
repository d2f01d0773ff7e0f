import { Card } from '@/components/Card';
import { TrendChart } from '@/components/charts/TrendChart';
import { PillTabs } from '@/components/PillTabs';
import moment from 'moment';
import { useMemo, useState } from 'react';
import { FIGURES } from '../figures';
import type { Performance } from '../hooks/usePerformance';
import { listEntries } from '../listEntries';
import { trendOf } from '../trendOf';

const TABS = (['requests', 'appointments', 'offers', 'wins'] as const).map((key) => ({
  key,
  label: FIGURES[key].short,
}));

export function TrendCard({ performance }: { performance: Performance }) {
  const [shown, setShown] = useState<(typeof TABS)[number]['key']>('requests');
  const figure = FIGURES[shown];
  const parts = useMemo(
    () => trendOf(figure.behind(performance.activity), spanOf(performance)),
    [figure, performance],
  );
  return (
    <Card title="Trend">
      <PillTabs tabs={TABS} current={shown} onChange={setShown} />
      <TrendChart
        points={parts.map(({ label, entries }) => ({
          label,
          value: entries.length,
          onPress: () => listEntries(`${figure.label}, ${label}`, entries),
        }))}
      />
    </Card>
  );
}

/** All time starts on the day of the first thing that happened. */
function spanOf({ period, activity }: Performance) {
  if (period.from) return period;
  const first = activity.earliest() ?? period.to;
  return { ...period, from: moment(first).startOf('day').toISOString() };
}
