import { sessionFor } from '@/auth/useSession';
import { alertRelayFor } from '@/features/alerts/AlertRelay';
import { catchUpInBackground } from '@/features/alerts/catchUpInBackground';
import { devicePushChannel } from '@/services/push/devicePushChannel';
import { when } from '@/utils/when';
import { sendAlert } from '@domain/alerts/sendAlert';
import { edits } from '@domain/sync/edits';
import { HOUR, MINUTE, toInstant } from '@domain/time';
import times from 'lodash/times.js';
import { afterEach, beforeEach, expect, onTestFinished, test, vi } from 'vitest';
import { memoryDevice } from '../standIns/memoryDevice';
import { MemoryServer } from '../standIns/MemoryServer';
import { phone } from '../standIns/phoneSystem';
import { slotIn } from '../support/slotIn';

vi.mock('expo-notifications', () => import('../standIns/phoneSystem'));
vi.mock('expo-task-manager', () => import('../standIns/phoneSystem'));
vi.mock('expo-background-task', () => import('../standIns/phoneSystem'));
vi.mock('expo-localization', () => ({ getCalendars: () => [{}] }));
vi.mock('react-native', () => ({
  Platform: { OS: 'android' },
  AppState: { addEventListener() {} },
}));

let server, lena, device, requestId;

beforeEach(() => {
  vi.useFakeTimers({ toFake: ['Date'], shouldAdvanceTime: true });
  phone.reset();
  server = new MemoryServer();
  lena = server.addMember('Lena');
  device = memoryDevice(server.link);
  requestId = logRequest(lena.user.id);
});
afterEach(() => void vi.useRealTimers());

function logRequest(assigneeId) {
  const deed = server.deed();
  const customerId = deed.create('customer', { name: 'Maya Collins', ownerId: assigneeId }).id;
  return deed.create('request', {
    customerId,
    assigneeId,
    transactionType: 'sale',
    currency: 'GBP',
  }).id;
}

const alert = (kind, title, more = {}) =>
  sendAlert(server.deed(), [lena.user.id], { kind, title, path: '/requests', ...more });

const book = (hours, more = {}) =>
  server
    .deed()
    .create('appointment', { requestId, ownerId: lena.user.id, ...slotIn(hours * HOUR), ...more });

const wait = (duration) => vi.setSystemTime(Date.now() + duration);

/** Starts the app as the production entry does, but with no screen. */
async function startApp(signedIn = undefined) {
  const services = { ...device, pushChannel: devicePushChannel(device) };
  const session = sessionFor(services);
  onTestFinished(() => session.close());
  const { settle } = alertRelayFor(services);
  catchUpInBackground(services);
  if (signedIn) {
    await session.enter(signedIn);
    await when(session.state.getState().account.sync.state, ({ hasCopy }) => hasCopy);
    await settle();
  }
  async function save(...changes) {
    await session.state.getState().account.sync.save(...changes);
    await settle();
  }
  const kill = () => session.state.getState().account.sync.close();
  return { session, settle, save, kill, channel: services.pushChannel };
}

function wake() {
  wait(1);
  return phone.runBackgroundTask();
}

test('a closed app that is woken raises what is new, once, and takes it back when read', async () => {
  alert('request_new', 'From before the sign-in');
  await (await startApp(lena)).kill();
  alert('request_shared', 'While it was closed');

  wait(15 * MINUTE);
  const { save } = await startApp();
  await wake();
  await wake();
  expect([phone.rung, phone.badge]).toEqual([['While it was closed'], 2]);

  const readAt = toInstant(Date.now());
  await save(
    ...server.all('notification').map(({ id }) => edits.update('notification', id, { readAt })),
  );
  expect([phone.tray.size, phone.badge]).toEqual([0, 0]);
});

test('a backlog rings once, and a switch that is off silences its kinds', async () => {
  const { save } = await startApp(lena);
  const pushOptIn = { requests: true, notes: false, appointments: false };
  await save(edits.update('user', lena.user.id, { pushOptIn }));
  times(4, () => alert('request_new', 'New request'));
  for (const kind of ['note', 'appointment', 'reminder', 'task']) alert(kind, 'Silenced');
  book(2);
  await wake();
  expect([phone.rung, phone.pending.size]).toEqual([['4 new notifications'], 0]);
});

test('until permission is given alerts stay inside the app, and then reminders are set', async () => {
  phone.granted = false;
  book(2);
  const { channel } = await startApp(lena);
  const heard = [];
  channel.onMessage(({ title }, event) => heard.push([title, event]));
  alert('note', 'New note');
  await wake();
  expect([heard, phone.rung, phone.pending.size]).toEqual([[['New note', 'arrived']], [], 0]);

  expect(await channel.register()).toBe('granted');
  expect(phone.pending.size).toBe(1);
});

test('a tap that starts the app is kept until a screen listens', async () => {
  const first = await startApp(lena);
  alert('note', 'New note');
  await wake();
  await first.kill();

  phone.lastTap = { notification: { request: [...phone.tray.values()][0] } };
  const { channel } = await startApp();
  const heard = [];
  times(2, () => channel.onMessage(({ path }, event) => heard.push([path, event])));
  expect(heard).toEqual([['/requests', 'tapped']]);
});

test('the nearest 50 of one’s own appointments are scheduled, follow changes, and go at sign-out', async () => {
  const tomId = server.addMember('Tom').user.id;
  book(0.9, { requestId: logRequest(tomId), ownerId: tomId });
  const [first, second, ...rest] = times(60, (index) => book(index + 1));
  const { session, settle } = await startApp(lena);
  const alarms = () => [...phone.pending.values()].map(({ trigger }) => trigger.date).sort();
  const halfHourBefore = ({ startAt }) => Date.parse(startAt) - 30 * MINUTE;
  expect(alarms()).toEqual([first, second, ...rest.slice(0, 48)].map(halfHourBefore));

  server.deed().update('appointment', first.id, { outcome: 'cancelled' });
  const moved = server.deed().update('appointment', second.id, slotIn(1.5 * HOUR));
  await wake();
  expect(alarms()).toEqual([moved, ...rest.slice(0, 49)].map(halfHourBefore));

  wait(HOUR);
  phone.fireAlarms();
  await session.signOut();
  await settle();
  expect([phone.rung.length, phone.tray.size, alarms()]).toEqual([1, 0, []]);
});

test.each([
  ['has fired with the app closed', true, 'Appointment with Maya Collins starts soon'],
  ['is running late', false, 'From the server'],
])('a reminder rings once if the phone’s own %s', async (_case, isOnTime, title) => {
  const { id } = book(1);
  await (await startApp(lena)).kill();
  wait(31 * MINUTE);
  if (isOnTime) phone.fireAlarms();
  phone.tray.clear();

  alert('reminder', 'From the server', { requestId, subjectId: id });
  await startApp();
  await wake();
  phone.fireAlarms();
  expect(phone.rung).toEqual([title]);
});
