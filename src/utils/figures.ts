import { countOf } from '@domain/text/plural';
import { DAY, HOUR, MINUTE } from '@domain/time';

/** Shown where a figure has nothing to be worked out from. */
export const NO_FIGURE = '–';

export const shareOf = (part: number, whole: number) => (whole > 0 ? part / whole : null);

export function medianOf(values: readonly number[]) {
  const sorted = new Float64Array(values).sort();
  const [low, high] = [sorted[(sorted.length - 1) >> 1], sorted[sorted.length >> 1]];
  return low === undefined || high === undefined ? null : (low + high) / 2;
}

export const formatShare = (share: number) => `${Math.round(share * 100)}%`;

/** `12 · 40%`. */
export const formatPart = (part: number, whole: number) =>
  `${part.toLocaleString()}\u00a0·\u00a0${formatShare(shareOf(part, whole) ?? 0)}`;

/** `25 min`, `3.5 h` or `4 days`. */
export function formatWait(duration: number) {
  if (duration < HOUR) return `${Math.round(duration / MINUTE)} min`;
  if (duration < 2 * DAY) return `${Number((duration / HOUR).toFixed(1)).toLocaleString()} h`;
  return countOf(Math.round(duration / DAY), 'day');
}
