import { remindedOf } from '@domain/appointments/reminders';
import { isLive, type AnyRecord, type RecordOf, type RecordType } from '@domain/records';
import { isUnread } from '@domain/records/notification';
import { isOpen } from '@domain/records/request';
import type { RecordSet } from '@domain/store/RecordSet';
import { DAY, toInstant } from '@domain/time';
import compact from 'lodash/compact.js';
import { newestFirst } from './SortedLists';

export const NEW_REQUESTS_ON_HOME = 4;

/** All that Home may show this user at any time between `now` and `until`. Some come twice. */
export function neededByHome(
  records: RecordSet,
  userId: string,
  now: number,
  until: number,
): Partial<Record<RecordType, AnyRecord[]>> {
  const live = <Type extends RecordType>(
    type: Type,
    field: keyof RecordOf<Type> & string,
    value: string,
  ) => records.where(type, field, value).filter(isLive);
  const requestOf = ({ requestId }: { requestId: string | null }) =>
    compact([requestId && records.get('request', requestId)]);

  // A day and a month begin at other moments in other zones.
  const [from, to] = [toInstant(now - 2 * DAY), toInstant(until + 2 * DAY)];
  const toCall = live('request', 'assigneeId', userId).filter(isOpen);
  const ownTasks = live('task', 'assigneeId', userId).filter(({ done }) => !done);
  // One is kept in any case, since a card tells whether the user has ever had any.
  const ownAppointments = live('appointment', 'ownerId', userId).filter(
    ({ outcome }, index) => outcome === 'planned' || index === 0,
  );
  const teamsAppointments = records
    .all('appointment')
    .filter(({ startAt, endAt }) => endAt > from && startAt < to);
  const colleaguesNew = live('request', 'status', 'new')
    .filter(({ assigneeId }) => assigneeId !== userId)
    .sort(newestFirst);
  const inbox = records.all('notification').filter(isLive);

  const requests = [
    ...toCall,
    ...colleaguesNew.slice(0, NEW_REQUESTS_ON_HOME),
    ...[...ownTasks, ...ownAppointments].flatMap(requestOf),
    ...teamsAppointments.flatMap((visit) =>
      requestOf(visit).filter((request) => remindedOf(visit, request).includes(userId)),
    ),
  ];
  return {
    team: records.all('team'),
    user: records.all('user'),
    leagueScore: records.all('leagueScore').filter(({ month }) => month >= from.slice(0, 7)),
    // Any alert about a request brings up the invitation to turn alerts on.
    notification: compact([...inbox.filter(isUnread), inbox.find(({ requestId }) => requestId)]),
    request: requests,
    customer: requests.flatMap(({ customerId }) => records.get('customer', customerId) ?? []),
    // A request with a next step, whoever's it is, has not gone quiet.
    appointment: [
      ...ownAppointments,
      ...teamsAppointments,
      ...toCall.flatMap(({ id }) => live('appointment', 'requestId', id)),
    ],
    task: [...ownTasks, ...toCall.flatMap(({ id }) => live('task', 'requestId', id))],
  };
}
