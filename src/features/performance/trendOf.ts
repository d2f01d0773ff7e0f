import { formatSpan, isWithin, timesOf, type Span } from '@/components/period/periods';
import moment from 'moment';
import type { Entry } from './activity';

const STEPS = [
  { unit: 'day', upToDays: 31 },
  { unit: 'week', upToDays: 26 * 7 },
  { unit: 'month', upToDays: 3 * 366, format: 'MMM YYYY' },
] as const;
const YEARS = { unit: 'year', format: 'YYYY' } as const;

/** Splits a span into days, weeks, months or years, whichever gives a readable number of them. */
export function trendOf(entries: readonly Entry[], span: Span) {
  const days = moment(span.to).diff(span.from, 'days');
  const step = STEPS.find(({ upToDays }) => days <= upToDays) ?? YEARS;
  const parts: (Span<number> & { label: string; entries: Entry[] })[] = [];
  const times = timesOf(span);
  for (let { from } = times; from < times.to;) {
    const next = moment(from)
      .add(1, step.unit)
      .startOf('format' in step ? step.unit : 'day')
      .valueOf();
    const part = { from, to: Math.min(next, times.to) };
    parts.push({
      ...part,
      label: 'format' in step ? moment(from).format(step.format) : formatSpan(part),
      entries: [],
    });
    from = next;
  }

  let part = parts[0];
  for (const entry of entries) {
    // Neighbours mostly fall in the same part.
    if (!part || !isWithin(part, entry.at)) part = parts.find((other) => isWithin(other, entry.at));
    part?.entries.push(entry);
  }
  return parts;
}
