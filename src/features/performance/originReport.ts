import type { Span } from '@/components/period/periods';
import type { RecordView } from '@/sync/SyncState';
import { SOURCE_LABELS } from '@domain/labels';
import type { CustomerRequest } from '@domain/records/request';
import { sumAmounts } from '@domain/text/money';
import countBy from 'lodash/countBy.js';
import groupBy from 'lodash/groupBy.js';
import mapValues from 'lodash/mapValues.js';
import { activityOf, type Activity, type Entry } from './activity';

/** Amounts by currency, which are never added to each other. */
export type Amounts = Record<string, number>;

export type Origin = 'source' | 'campaign';

export interface OriginRow {
  id: string;
  name: string;
  activity: Activity;
  commission: Amounts;
  cost: Amounts;
  costPerWin: Amounts;
}

const NAMES: Record<string, string> = { ...SOURCE_LABELS, none: 'No campaign' };

const ID_OF = {
  source: ({ sourceId, source }: CustomerRequest) => sourceId ?? source,
  campaign: ({ campaignId }: CustomerRequest) => campaignId ?? 'none',
};

const requestsOf = (entries: readonly Entry[]) => entries.flatMap(({ request }) => request ?? []);

/** What each source or campaign brought in. A running campaign is listed even if that is nothing. */
export function originReport(
  records: RecordView,
  whole: Activity,
  origin: Origin,
  span: Span,
): OriginRow[] {
  const groups = groupBy(
    [...whole('request'), ...whole('won'), ...whole('lost')],
    ({ request }) => request && ID_OF[origin](request),
  );
  if (origin === 'campaign') {
    for (const { id, active, createdAt } of records.list('campaign'))
      if (active && createdAt < span.to) groups[id] ??= [];
  }
  const sizes = countBy(
    records.list('request').filter(({ importId }) => !importId),
    ID_OF.campaign,
  );

  return Object.entries(groups).map(([id, entries]) => {
    const activity = activityOf(entries);
    const wins = requestsOf(activity('won'));
    const paid = groupBy(
      wins.filter(({ commission }) => commission !== null),
      'currency',
    );
    // A campaign's cost is spread evenly over its requests. With none, all of it stays in view.
    const shares = mapValues(
      countBy(requestsOf(activity('request')), ID_OF.campaign),
      (count, campaignId) => count / (sizes[campaignId] ?? count),
    );
    const cost = costOf(records, origin === 'campaign' && !sizes[id] ? { [id]: 1 } : shares);
    const costPer = (count: number) =>
      mapValues(cost, (amount) => Number((amount / count).toFixed(2)));
    return {
      id,
      name: NAMES[id] ?? records.get(origin, id)?.name ?? 'Removed',
      activity,
      commission: mapValues(paid, (requests) =>
        sumAmounts(requests.map(({ commission }) => commission ?? 0)),
      ),
      cost: costPer(1),
      costPerWin: wins.length > 0 ? costPer(wins.length) : {},
    };
  });
}

function costOf(records: RecordView, shareByCampaign: Record<string, number>) {
  const amounts: Amounts = {};
  for (const [id, share] of Object.entries(shareByCampaign)) {
    const { cost, currency } = records.get('campaign', id) ?? {};
    if (cost && currency) amounts[currency] = (amounts[currency] ?? 0) + cost * share;
  }
  return amounts;
}
