import { usePeriod } from '@/components/period/usePeriod';
import { useNow } from '@/hooks/useNow';
import { useIsFilling, useMe, useRecords } from '@/sync/hooks';
import { isLead } from '@domain/access';
import { useMemo } from 'react';
import { activityIn } from '../activity';
import { usePeriodChoice } from './usePeriodChoice';

export type Performance = NonNullable<ReturnType<typeof usePerformance>>;

/** The team's activity or one member's, and an agent's own. Null while records are still arriving. */
export function usePerformance(memberId?: string) {
  const me = useMe();
  const userId = isLead(me) ? memberId : me.id;
  const period = usePeriod(usePeriodChoice(({ value }) => value));
  const records = useRecords();
  const isFilling = useIsFilling();
  const now = useNow();

  return useMemo(() => {
    if (isFilling) return null;
    return {
      records,
      period,
      activity: activityIn(records, period, now, userId),
      previous: period.previous && activityIn(records, period.previous, now, userId),
    };
  }, [isFilling, records, period, userId, now]);
}
