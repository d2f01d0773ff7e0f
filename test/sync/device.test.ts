import { randomUUID } from 'node:crypto';
import { Session } from '@/auth/Session';
import { Draft } from '@domain/store/Draft';
import { RecordSet } from '@domain/store/RecordSet';
import { edits } from '@domain/sync/edits';
import { DAY, SECOND } from '@domain/time';
import { afterEach, beforeEach, expect, onTestFinished, test, vi } from 'vitest';
import { httpError } from '../standIns/MemoryAccounts';
import { memoryDevice } from '../standIns/memoryDevice';
import { MemoryServer } from '../standIns/MemoryServer';
import { when } from '@/utils/when';

let server, lena, device;

beforeEach(() => {
  server = new MemoryServer();
  lena = server.addMember('Lena');
  device = memoryDevice(server.link);
});
afterEach(() => void vi.useRealTimers());

async function startApp(signedIn = undefined, services = device) {
  const session = new Session(services);
  onTestFinished(() => session.close());
  await session.restore();
  if (signedIn) await session.enter(signedIn);
  const { sync } = session.state.getState().account;
  await when(sync.state, ({ hasCopy, loaded }) => hasCopy && loaded === 'all');
  await sync.syncNow();
  return {
    session,
    sync,
    names: () =>
      sync.state
        .getState()
        .records.list('customer')
        .map(({ name }) => name),
  };
}

const newCustomer = (name) => edits.create('customer', randomUUID(), { name });
const namesOnServer = () => server.all('customer').map(({ name }) => name);
const emptied = (sync) => when(sync.state, ({ queue }) => queue.length === 0);

test('a change saved offline outlasts a restart and is sent when the network returns', async () => {
  const first = await startApp(lena);
  server.isReachable = false;
  await first.sync.save(newCustomer('Ana'));
  await first.session.close();

  const { sync, names } = await startApp();
  expect(names()).toEqual(['Ana']);
  await when(sync.state, ({ unreachable }) => unreachable);
  server.isReachable = true;
  device.reportConnected(true);
  await emptied(sync);
  expect(namesOnServer()).toEqual(['Ana']);
});

test('an edit made while another is being sent shows at once and follows it', async () => {
  const { sync, names } = await startApp(lena);
  let release;
  const delay = new Promise((resolve) => (release = resolve));
  server.intercept = (_name, answer) => delay.then(answer);

  const created = newCustomer('Ana');
  await sync.save(created);
  await sync.save(edits.update('customer', created.recordId, { name: 'Anna' }));
  expect(names()).toEqual(['Anna']);
  release();
  await emptied(sync);
  expect([names(), namesOnServer()]).toEqual([['Anna'], ['Anna']]);
});

test('a 409 swaps in a fresh copy and keeps the queue', async () => {
  const gone = newCustomer('Gone');
  server.apply(lena.user, [gone]);
  const { sync, names } = await startApp(lena);
  server.deed().purge('customer', gone.recordId);
  server.expireCursors();
  await sync.save(newCustomer('Ana'));
  await emptied(sync);
  expect([names(), namesOnServer()]).toEqual([['Ana'], ['Ana']]);
});

test('a refused change leaves the screen, blocks nothing, and is kept with its reason', async () => {
  const customer = newCustomer('Ana');
  const id = randomUUID();
  server.apply(lena.user, [
    customer,
    edits.create('request', id, { customerId: customer.recordId, transactionType: 'sale' }),
  ]);
  const { sync } = await startApp(lena);
  server.isReachable = false;
  await sync.save(edits.update('request', id, { budgetMin: 300 }), newCustomer('Bo'));
  server.apply(lena.user, [edits.update('request', id, { budgetMax: 200 })]);

  server.isReachable = true;
  await sync.syncNow();
  const { queue, records } = sync.state.getState();
  expect(queue).toMatchObject([
    { change: { set: { budgetMin: 300 } }, refusal: { code: 'invalid' } },
  ]);
  expect(records.get('request', id).budgetMin).toBeNull();
  expect(namesOnServer()).toEqual(['Ana', 'Bo']);
});

test('a 401 refreshes once, and a server fault signs nobody out', async () => {
  const { session, sync } = await startApp(lena);
  server.accounts.accessTokens.clear();
  server.intercept = (name, answer) =>
    name === 'POST /auth/refresh' ? Promise.reject(httpError(503, 'server_error')) : answer();
  await sync.syncNow();
  expect(session.state.getState().account).not.toBeNull();

  server.intercept = (_name, answer) => answer();
  server.calls = [];
  await sync.syncNow();
  expect(server.calls.map(({ name }) => name)).toEqual([
    'GET /sync',
    'POST /auth/refresh',
    'GET /sync',
  ]);
});

test('a refused refresh keeps the queue for its own user, and from the next', async () => {
  const first = await startApp(lena);
  server.accounts.accessTokens.clear();
  server.accounts.refreshTokens.clear();
  await first.sync.save(newCustomer('Ana'));
  await when(first.session.state, ({ account }) => !account);
  await first.session.close();

  const other = await startApp(server.addMember('Tom'));
  expect([other.names(), namesOnServer()]).toEqual([[], []]);
  await other.session.signOut();

  await startApp(server.accounts.issue(lena.user));
  expect(server.all('customer')).toMatchObject([{ name: 'Ana', ownerId: lena.user.id }]);
});

test('with storage full a save fails whole, and never shows as saved', async () => {
  const { session, sync, names } = await startApp(lena);
  let room = 1;
  device.storage.beforeWrite = (key) => {
    if (key.includes('/queue/') && room-- <= 0) throw new Error('QuotaExceededError');
  };
  await expect(sync.save(newCustomer('Ana'), newCustomer('Bo'))).rejects.toThrow('no room');
  expect(names()).toEqual([]);
  await session.close();
  expect((await startApp()).names()).toEqual([]);
});

test('after a timeout batches shrink until they get through', async () => {
  const { sync } = await startApp(lena);
  server.intercept = (_name, answer, { changes = [] }) =>
    changes.length > 20 ? Promise.reject(httpError(undefined, 'ECONNABORTED')) : answer();
  await sync.save(...Array.from({ length: 200 }, (_, index) => newCustomer(`Customer ${index}`)));
  for (let attempt = 0; attempt < 3; attempt++) await sync.syncNow();
  expect(namesOnServer()).toHaveLength(200);
});

test('a device whose clock is a day behind stamps edits in server time', async () => {
  device.clock = () => Date.now() - DAY;
  const { sync } = await startApp(lena);
  vi.useFakeTimers({ toFake: ['Date'], now: Date.now() + 60 * SECOND });
  server.isReachable = false;
  await sync.save(newCustomer('Ana'));
  expect(Math.abs(Date.parse(sync.state.getState().queue[0].change.at) - Date.now())).toBeLessThan(
    10 * SECOND,
  );
});

test('with no socket it pulls every ten seconds', async () => {
  vi.useFakeTimers();
  device.openSocket = () => ({ close() {} });
  const { names } = await startApp(lena);
  server.apply(lena.user, [newCustomer('Ana')]);
  await vi.advanceTimersByTimeAsync(9 * SECOND);
  expect(names()).toEqual([]);
  await vi.advanceTimersByTimeAsync(SECOND);
  expect(names()).toEqual(['Ana']);
});

test('a damaged cache is fetched again, and signing out leaves nothing behind', async () => {
  server.apply(lena.user, [newCustomer('Ana')]);
  await (await startApp(lena)).session.close();
  const [key] = [...device.storage.values].find(([, value]) => value.includes('Ana'));
  device.storage.values.set(key, '[{"id":');

  const { session, names } = await startApp();
  expect(names()).toEqual(['Ana']);
  await session.signOut();
  expect([...device.storage.values.keys()]).toEqual([]);
});

/** Gives the function that restores the server to this moment, which ends every sign-in. */
function backUp() {
  const records = new Draft(new RecordSet());
  for (const { type, after, stamps } of server.records.writes.values())
    records.put(type, after, stamps);
  const { receipts } = server;
  return () => {
    Object.assign(server, { records, receipts });
    server.expireCursors();
    server.accounts.accessTokens.clear();
    server.accounts.refreshTokens.clear();
  };
}

async function signInAgain({ session, sync }, { user }, services = device) {
  await sync.syncNow();
  await when(session.state, ({ account }) => !account);
  await session.close();
  return startApp(server.accounts.issue(user), services);
}

test('after a restore the week’s changes are sent again, before the queue', async () => {
  const app = await startApp(lena);
  await app.sync.save(newCustomer('Ana'));
  await emptied(app.sync);
  const restore = backUp();
  const bo = newCustomer('Bo');
  await app.sync.save(bo);
  await emptied(app.sync);

  restore();
  await app.sync.save(edits.update('customer', bo.recordId, { name: 'Bob' }));
  const { sync } = await signInAgain(app, lena);
  expect([namesOnServer(), sync.state.getState().queue]).toEqual([['Ana', 'Bob'], []]);
});

test('a resent note waits for the colleague who is to resend its customer', async () => {
  const [tom, tomsDevice] = [server.addMember('Tom'), memoryDevice(server.link)];
  const restore = backUp();
  const lenas = await startApp(lena);
  const ana = newCustomer('Ana');
  await lenas.sync.save(ana);
  await emptied(lenas.sync);
  const toms = await startApp(tom, tomsDevice);
  await toms.sync.save(
    edits.create('note', randomUUID(), {
      parentType: 'customer',
      parentId: ana.recordId,
      text: 'Rang',
    }),
  );
  await emptied(toms.sync);

  restore();
  const { sync } = await signInAgain(toms, tom, tomsDevice);
  expect(sync.state.getState().queue).toMatchObject([{ refusal: { code: 'not_found' } }]);
  await signInAgain(lenas, lena);
  await emptied(sync);
  expect(server.all('note')).toMatchObject([{ text: 'Rang', authorId: tom.user.id }]);
});

test('a sent change is kept for a week and no longer', async () => {
  const { sync } = await startApp(lena);
  await sync.save(newCustomer('Ana'));
  await emptied(sync);
  vi.useFakeTimers({ toFake: ['Date'] });
  async function keptAfter(days) {
    vi.setSystemTime(Date.now() + days * DAY);
    await sync.syncNow();
    return [...device.storage.values.keys()].filter((key) => key.includes('/sent/')).length;
  }
  expect([await keptAfter(6), await keptAfter(2)]).toEqual([1, 0]);
});

test('a sign-out that is cut short as the sign-in screen shows is finished at the next start', async () => {
  const { session } = await startApp(lena);
  const reloaded = memoryDevice(server.link);
  session.state.subscribe(({ account }, previous) => {
    if (previous.account && !account) reloaded.storage.values = new Map(device.storage.values);
  });
  await session.signOut();

  const next = new Session(reloaded);
  expect(reloaded.storage.values.size).toBeGreaterThan(1);
  await next.restore();
  expect([next.state.getState().account, reloaded.storage.values.size]).toEqual([null, 0]);
});

test('records too long to share one stored value are split, and all come back', async () => {
  const customer = newCustomer('Ana');
  const note = { parentType: 'customer', parentId: customer.recordId, text: 'é'.repeat(5000) };
  const notes = Array.from({ length: 150 }, () => edits.create('note', randomUUID(), note));
  server.apply(lena.user, [customer, ...notes]);
  await (await startApp(lena)).session.close();
  const lengths = [...device.storage.values.values()].map(({ length }) => length);
  expect(Math.max(...lengths)).toBeLessThanOrEqual(500_000);

  server.isReachable = false;
  const { sync } = await startApp();
  expect(sync.state.getState().records.list('note')).toHaveLength(150);
});

test('a disk that fails midway through opening is read again before anything is synced', async () => {
  const customer = newCustomer('Ana');
  const note = { parentType: 'customer', parentId: customer.recordId, text: 'Rang' };
  server.apply(lena.user, [customer, edits.create('note', randomUUID(), note)]);
  await (await startApp(lena)).session.close();

  vi.useFakeTimers();
  const session = new Session(device);
  onTestFinished(() => session.close());
  const state = () => session.state.getState().account?.sync.state.getState();
  const listKeys = device.storage.getAllKeys.bind(device.storage);
  let failuresLeft = 2;
  device.storage.getAllKeys = () =>
    state()?.loaded === 'main' && failuresLeft-- > 0
      ? Promise.reject(new Error('Busy'))
      : listKeys();
  await session.restore();
  await vi.advanceTimersByTimeAsync(2 * SECOND);
  expect(state()).toMatchObject({ loaded: 'all', storageFailed: false });
  expect(state().records.list('note')).toMatchObject([{ text: 'Rang' }]);
});
