import { Card } from '@/components/Card';
import { FigureTable, type TableColumn } from '@/components/charts/FigureTable';
import { EmptyState } from '@/components/EmptyState';
import { Text } from '@/components/Text';
import { useMe, useTeam } from '@/sync/hooks';
import { NO_FIGURE } from '@/utils/figures';
import { isLead } from '@domain/access';
import { formatMoney } from '@domain/text/formatMoney';
import { useMemo } from 'react';
import { FIGURES, type Figure } from '../figures';
import type { Performance } from '../hooks/usePerformance';
import { originReport, type Amounts, type Origin, type OriginRow } from '../originReport';
import { figureColumn, nameColumn } from '../tableColumns';

const HEADS = { source: 'Source', campaign: 'Campaign' };

const formatAmounts = (amounts: Amounts) =>
  Object.entries(amounts)
    .map(([currency, amount]) => formatMoney(amount, currency))
    .join('\n') || NO_FIGURE;

export function OriginTable({
  origin,
  performance: { records, activity, period },
}: {
  origin: Origin;
  performance: Performance;
}) {
  const { currency } = useTeam();
  // An agent holds only some of a campaign's requests, which is too few to share out its cost.
  const showsCost = isLead(useMe());
  const rows = useMemo(
    () => originReport(records, activity, origin, period),
    [records, activity, origin, period],
  );
  if (rows.length === 0) {
    return (
      <EmptyState
        icon="megaphone"
        title="No requests or wins in this period"
        hint="Choose a longer one to see where business comes from."
      />
    );
  }

  const money = (
    label: string,
    field: 'commission' | 'cost' | 'costPerWin',
    from: Figure,
  ): TableColumn<OriginRow> => ({
    ...figureColumn(from),
    label,
    text: (row) => formatAmounts(row[field]),
    sortKey: (row) => row[field][currency] ?? null,
  });
  return (
    <Card>
      <FigureTable
        label={`Figures by ${origin}`}
        items={rows}
        sortedBy={FIGURES.requests.short}
        name={nameColumn(HEADS[origin])}
        figures={[
          ...[FIGURES.requests, FIGURES.wins, FIGURES.conversion].map(figureColumn),
          money('Commission', 'commission', FIGURES.wins),
          ...(showsCost
            ? [
                money('Cost', 'cost', FIGURES.requests),
                money('Cost per win', 'costPerWin', FIGURES.wins),
              ]
            : []),
        ]}
      />
      {showsCost && (
        <Text variant="secondary" ink="supporting">
          A campaign’s cost is spread evenly over all the requests it has brought. Each row bears
          the part for its requests in this period.
        </Text>
      )}
    </Card>
  );
}
