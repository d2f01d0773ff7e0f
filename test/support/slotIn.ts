import { HOUR, toInstant } from '@domain/time';

/** The times of an hour's appointment that starts this long from now. */
export function slotIn(duration) {
  const start = Date.now() + duration;
  return { startAt: toInstant(start), endAt: toInstant(start + HOUR) };
}
