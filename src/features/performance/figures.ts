import type { IconName } from '@/components/Icon';
import type { Tone } from '@/theme/palettes';
import { formatShare, formatWait, medianOf, NO_FIGURE, shareOf } from '@/utils/figures';
import type { Activity, Entry } from './activity';

export interface Figure {
  label: string;
  /** For a table's head. */
  short: string;
  icon: IconName;
  tone: Tone;
  /** Null when there is nothing to work it out from. */
  measure(activity: Activity): number | null;
  format(value: number): string;
  behind(activity: Activity): Entry[];
  lowerIsBetter?: true;
}

const counting = (kind: Entry['kind']) => ({
  measure: (activity: Activity) => activity(kind).length,
  format: (count: number) => count.toLocaleString(),
  behind: (activity: Activity) => activity(kind),
});

const successRate = (success: Entry['kind'], failure: Entry['kind']) => ({
  measure: (activity: Activity) =>
    shareOf(activity(success).length, activity(success).length + activity(failure).length),
  format: formatShare,
  behind: (activity: Activity) => activity(success).concat(activity(failure)),
});

const contacted = (activity: Activity) =>
  activity('request').filter(({ wait }) => wait !== undefined);

export const FIGURES = {
  requests: {
    label: 'Requests',
    short: 'Requests',
    icon: 'file-tray-full',
    tone: 'blue',
    ...counting('request'),
  },
  firstContact: {
    label: 'Median first contact',
    short: 'First contact',
    icon: 'stopwatch',
    tone: 'purple',
    measure: (activity) => medianOf(contacted(activity).map(({ wait = 0 }) => wait)),
    format: formatWait,
    behind: contacted,
    lowerIsBetter: true,
  },
  appointments: {
    label: 'Appointments held',
    short: 'Appts held',
    icon: 'calendar',
    tone: 'yellow',
    ...counting('appointment'),
  },
  offers: {
    label: 'Offers',
    short: 'Offers',
    icon: 'pricetag',
    tone: 'orange',
    ...counting('offer'),
  },
  wins: { label: 'Wins', short: 'Wins', icon: 'trophy', tone: 'green', ...counting('won') },
  // Of what closed: a deal takes months, so a period's own requests have seldom been won yet.
  conversion: {
    label: 'Conversion, won vs lost',
    short: 'Conversion',
    icon: 'trending-up',
    tone: 'green',
    ...successRate('won', 'lost'),
  },
  tasks: {
    label: 'Tasks on time',
    short: 'Tasks on time',
    icon: 'checkmark-circle',
    tone: 'teal',
    ...successRate('task', 'lateTask'),
  },
  overdue: {
    label: 'Overdue follow-ups',
    short: 'Overdue',
    icon: 'alarm',
    tone: 'red',
    ...counting('overdue'),
  },
} satisfies Record<string, Figure>;

export function textOf(figure: Figure, activity: Activity) {
  const value = figure.measure(activity);
  return value === null ? NO_FIGURE : figure.format(value);
}
