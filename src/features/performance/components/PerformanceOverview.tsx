import { Card } from '@/components/Card';
import { BarList } from '@/components/charts/BarList';
import { RingChart } from '@/components/charts/RingChart';
import { EmptyState } from '@/components/EmptyState';
import { Columns } from '@/components/layout';
import { Text } from '@/components/Text';
import { STATUS_LOOK } from '@/features/requests/statusLook';
import { formatPart } from '@/utils/figures';
import { groupByWording } from '@/utils/groupByWording';
import { joinLists } from '@/utils/joinLists';
import { STATUS_LABELS } from '@domain/labels';
import { StyleSheet } from 'react-native';
import { countAll, FUNNEL, type Entry } from '../activity';
import { FIGURES } from '../figures';
import type { Performance } from '../hooks/usePerformance';
import { listEntries } from '../listEntries';
import { FigureTiles } from './FigureTiles';
import { TrendCard } from './TrendCard';

export function PerformanceOverview({ performance }: { performance: Performance }) {
  const { activity } = performance;
  const total = countAll(activity);
  return (
    <>
      {total > 0 && <FigureTiles figures={Object.values(FIGURES)} performance={performance} />}
      {total === activity('overdue').length ? (
        <EmptyState
          icon="bar-chart"
          title="Nothing happened in this period"
          hint="Choose a longer one. Figures appear as requests come in and move on."
        />
      ) : (
        <>
          <TrendCard performance={performance} />
          <Columns minWidth={340}>
            <FunnelCard received={activity('request')} />
            <LostReasonsCard losses={activity('lost')} />
          </Columns>
        </>
      )}
    </>
  );
}

const barFor = (label: string, entries: Entry[]) => ({
  label,
  value: entries.length,
  onPress: () => listEntries(label, entries),
});

function FunnelCard({ received }: { received: Entry[] }) {
  const stoppedAt = FUNNEL.map((): Entry[] => []);
  for (const entry of received) stoppedAt[entry.stage ?? 0]?.push(entry);
  const bars = FUNNEL.map((status, index) => {
    const reached = joinLists(stoppedAt.slice(index));
    return {
      ...barFor(index === 0 ? 'Received' : STATUS_LABELS[status], reached),
      text: formatPart(reached.length, received.length),
      tone: STATUS_LOOK[status].tone,
    };
  });
  return (
    <Card title="Funnel" style={styles.card}>
      <Text ink="supporting">
        {received.length > 0
          ? 'How far this period’s requests have come.'
          : 'No requests came in during this period.'}
      </Text>
      {received.length > 0 && <BarList bars={bars} whole={received.length} />}
    </Card>
  );
}

const REASONS_SHOWN = 5;

function LostReasonsCard({ losses }: { losses: Entry[] }) {
  const reasons = groupByWording(losses, ({ reason }) => reason ?? '');
  const slices = reasons.slice(0, REASONS_SHOWN).map(({ label, items }) => barFor(label, items));
  const rarer = reasons.slice(REASONS_SHOWN).flatMap(({ items }) => items);
  return (
    <Card title="Lost reasons" style={styles.card}>
      {losses.length > 0 ? (
        <RingChart
          caption="lost"
          slices={rarer.length > 0 ? [...slices, barFor('All other reasons', rarer)] : slices}
        />
      ) : (
        <Text ink="supporting">No request was lost in this period.</Text>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ card: { flexGrow: 1 } });
