import { randomUUID } from 'node:crypto';
import { Session } from '@/auth/Session';
import { when } from '@/utils/when';
import { edits } from '@domain/sync/edits';
import { MINUTE } from '@domain/time';
import { AxiosError } from 'axios';
import { afterEach, beforeEach, expect, onTestFinished, test, vi } from 'vitest';
import { memoryDevice } from '../standIns/memoryDevice';
import { MemoryServer } from '../standIns/MemoryServer';

let server, lena, device, uploads;

beforeEach(() => {
  server = new MemoryServer();
  lena = server.addMember('Lena');
  uploads = 0;
  device = memoryDevice({
    ...server.link,
    async httpAdapter(config) {
      if (!config.url.startsWith('/images/')) return server.link.httpAdapter(config);
      uploads++;
      throw new AxiosError('Down', undefined, config, undefined, { status: 503 });
    },
  });
});
afterEach(() => void vi.useRealTimers());

async function startApp(signedIn = undefined) {
  const session = new Session(device);
  onTestFinished(() => session.close());
  await session.restore();
  if (signedIn) await session.enter(signedIn);
  const { sync, photos } = session.state.getState().account;
  await when(sync.state, ({ hasCopy, loaded }) => hasCopy && loaded === 'all');
  return { session, sync, photos };
}

async function addPhoto({ sync, photos }) {
  const ownerId = randomUUID();
  const id = await photos.hold(new ArrayBuffer(8));
  await sync.save(
    edits.create('project', ownerId, { name: 'Anchor Wharf' }),
    edits.create('image', id, { ownerType: 'project', ownerId }),
  );
  return id;
}

test('an upload that keeps failing stops after three attempts, until it is asked for again', async () => {
  const app = await startApp(lena);
  vi.useFakeTimers();
  const id = await addPhoto(app);
  await vi.advanceTimersByTimeAsync(MINUTE);
  expect(uploads).toBe(3);
  expect(app.photos.state.getState().transfers[id].failure).toMatch('The server had a problem');
  app.photos.retry(id);
  await vi.advanceTimersByTimeAsync(MINUTE);
  expect(uploads).toBe(6);
});

test('a waiting photo outlasts a sign-in that ran out', async () => {
  const first = await startApp(lena);
  const id = await addPhoto(first);
  await first.session.signOut('expired');
  const { photos } = await startApp(server.accounts.issue(lena.user));
  await when(photos.state, ({ transfers }) => transfers[id]);
  expect(photos.unsent()).toMatchObject([{ id }]);
});

test('a restart drops the pictures of a form that was never saved, and keeps those that wait', async () => {
  const first = await startApp(lena);
  server.isReachable = false;
  const id = await addPhoto(first);
  await first.photos.hold(new ArrayBuffer(8));
  await first.session.close();
  await startApp();
  await expect.poll(() => device.files.getAllKeys()).toEqual([expect.stringContaining(id)]);
});

test('the pictures fetched longest ago make room, but not one that is unsent or on show', async () => {
  const { shelf } = (await startApp(lena)).photos;
  const ids = Array.from({ length: 305 }, () => randomUUID());
  for (const id of ids) await shelf.put(id, 'full', new ArrayBuffer(8));
  const [unsent, shown] = ids;
  await shelf.locate(shown, 'full');
  await shelf.trim((id) => id !== unsent);
  expect((await shelf.list()).map(({ id }) => id)).toEqual([unsent, shown, ...ids.slice(5)]);
});

test('a waiting photo counts as unsent while history is still being read', async () => {
  const first = await startApp(lena);
  const id = await addPhoto(first);
  await first.session.close();

  const session = new Session(device);
  const isPastMain = () =>
    session.state.getState().account?.sync.state.getState().loaded === 'main';
  const read = device.storage.getMany.bind(device.storage);
  device.storage.getMany = (keys) =>
    isPastMain() && keys[0]?.endsWith('manifest') ? new Promise(() => {}) : read(keys);
  onTestFinished(() => session.close());
  await session.restore();
  const { sync, photos } = session.state.getState().account;
  await Promise.all([
    when(sync.state, isPastMain),
    when(photos.state, ({ heldIds }) => heldIds.size),
  ]);
  expect(photos.unsent()).toMatchObject([{ id }]);
});
