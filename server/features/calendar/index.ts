import { belongsInCalendar, PENDING } from '@domain/appointments/calendarState';
import type { Write } from '@domain/store/Draft';
import type { Effect, RecordEvent } from '@domain/sync/Effect';
import type { RecordSource } from '@domain/store/RecordSource';
import type { Feature } from '@server/Context';
import { calendarRoutes, publicCalendarRoutes } from './calendarRoutes';
import { forgetCalendars } from './forgetCalendars';
import { orderReconciling, reconcileJob } from './reconcile';
import { revokeLinkJob } from './retireLink';

function renamedRequests({ type, before, after }: RecordEvent, records: RecordSource) {
  if (type === 'request' && before && before.customerId !== after.customerId) return [after];
  const isRenamed = type === 'customer' && before && before.name !== after.name;
  return isRenamed ? records.where('request', 'customerId', after.id) : [];
}

/** An event's title holds the customer's name. */
const retitleEvents: Effect = (event, deed) => {
  for (const request of renamedRequests(event, deed.records)) {
    for (const { id, syncState, endAt } of deed.records.where(
      'appointment',
      'requestId',
      request.id,
    )) {
      if (syncState === 'synced' && endAt > deed.now) deed.update('appointment', id, PENDING);
    }
  }
};

function concernsGoogle({ type, before, after }: Write) {
  if (type !== 'appointment' || before === after) return false;
  if (after?.syncState === 'pending') return true;
  const staysPut = after && belongsInCalendar(after) && after.ownerId === before?.ownerId;
  return before !== undefined && belongsInCalendar(before) && !staysPut;
}

export const calendar: Feature = {
  publicRoutes: publicCalendarRoutes,
  routes: calendarRoutes,
  jobs: [reconcileJob, revokeLinkJob],
  effects: [retitleEvents],
  async afterSave({ db, teamId }, writes) {
    await orderReconciling(
      db,
      teamId,
      writes.filter(concernsGoogle).map(({ id }) => id),
    );
    for (const { type, id, before, after } of writes) {
      const hasLeft = type === 'user' && before && !before.deletedAt && (!after || after.deletedAt);
      if (hasLeft) await forgetCalendars(db, id);
    }
  },
};
