import { useNow } from '@/hooks/useNow';
import moment from 'moment';
import { useMemo } from 'react';
import { periodFor, type PeriodChoice } from './periods';

/** The same object until the choice or the day changes. */
export function usePeriod(choice: PeriodChoice) {
  const today = moment(useNow()).startOf('day').valueOf();
  return useMemo(() => periodFor(choice, today), [choice, today]);
}
