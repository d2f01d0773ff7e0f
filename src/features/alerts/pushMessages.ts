import type { PushMessage, TimedMessage } from '@/services/push/PushChannel';
import type { RecordView } from '@/sync/SyncState';
import { formatTime } from '@/utils/dates';
import { appointmentPath, appointmentTitle } from '@domain/appointments/describeAppointment';
import { isAhead, remindedOf, reminderTime } from '@domain/appointments/reminders';
import type { Appointment } from '@domain/records/appointment';
import { isUnread, type InboxAlert } from '@domain/records/notification';
import type { Member } from '@domain/records/user';
import { toInstant } from '@domain/time';
import partition from 'lodash/partition.js';
import sortBy from 'lodash/sortBy.js';
import { ALERT_KINDS, INBOX_PATH } from './alertKinds';

const MOST_AT_ONCE = 3;

// iOS keeps only 64 waiting notifications.
const MOST_SCHEDULED = 50;

const reminderId = ({ id, startAt }: Appointment) => `reminder-${id}-${Date.parse(startAt)}`;

const remindsOf = ({ kind, subjectId }: InboxAlert, records: RecordView) =>
  kind === 'reminder' && subjectId ? records.get('appointment', subjectId) : undefined;

/** The server's reminder has the id of the phone's own, so that only one of them is shown. */
export function messageIdOf(alert: InboxAlert, records: RecordView) {
  const appointment = remindsOf(alert, records);
  return appointment ? reminderId(appointment) : alert.id;
}

/** What to raise for alerts that have just arrived, newest first. A backlog makes one message. */
export function messagesFor(
  me: Member,
  alerts: readonly InboxAlert[],
  records: RecordView,
  now: number,
): PushMessage[] {
  const wanted = alerts.filter((alert) => {
    const appointment = remindsOf(alert, records);
    const isTooLate = appointment && !isAhead(appointment, toInstant(now));
    return isUnread(alert) && me.pushOptIn[ALERT_KINDS[alert.kind].topic] && !isTooLate;
  });
  const toMessage = (alert: InboxAlert) => {
    const { title, body, path } = alert;
    return { id: messageIdOf(alert, records), title, body, path };
  };

  const [reminders, news] = partition(wanted, ({ kind }) => kind === 'reminder');
  const [newest] = news;
  if (!newest || news.length <= MOST_AT_ONCE) return wanted.map(toMessage).reverse();
  const backlog = {
    id: newest.id,
    title: `${news.length} new notifications`,
    body: `Latest: ${newest.title}`,
    path: INBOX_PATH,
  };
  return [backlog, ...reminders.map(toMessage)];
}

/** The reminders of the user's next appointments. */
export function remindersFor(me: Member, records: RecordView, now: number): TimedMessage[] {
  if (!me.pushOptIn.appointments) return [];
  const instant = toInstant(now);
  const mine = records.list('appointment').filter((appointment) => {
    const request = isAhead(appointment, instant) && records.get('request', appointment.requestId);
    return request && remindedOf(appointment, request).includes(me.id);
  });
  return sortBy(mine, 'startAt')
    .slice(0, MOST_SCHEDULED)
    .map((appointment) => ({
      id: reminderId(appointment),
      title: `${appointmentTitle(records, appointment)} starts soon`,
      body: [formatTime(appointment.startAt), appointment.place].filter(Boolean).join(' · '),
      path: appointmentPath(appointment),
      at: reminderTime(appointment),
    }));
}
