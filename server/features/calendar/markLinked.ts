import { belongsInCalendar, failedBecause, PENDING } from '@domain/appointments/calendarState';
import type { Deed } from '@domain/sync/Deed';

const toBeSynced = ({ records }: Deed, userId: string) =>
  records.where('appointment', 'ownerId', userId).filter(belongsInCalendar);

/** Sends what failed for want of a link, and what is coming, as the account may be another one. */
export function markLinked(deed: Deed, userId: string) {
  deed.update('user', userId, { googleLinked: true });
  for (const { id, syncState, endAt } of toBeSynced(deed, userId)) {
    if (syncState === 'failed' || endAt > deed.now) deed.update('appointment', id, PENDING);
  }
}

/** Coming appointments say that their events no longer follow them. */
export function markUnlinked(deed: Deed, userId: string, reason: string) {
  deed.update('user', userId, { googleLinked: false });
  for (const { id, endAt } of toBeSynced(deed, userId)) {
    if (endAt > deed.now) deed.update('appointment', id, failedBecause(reason));
  }
}
