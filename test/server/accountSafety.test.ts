import { EventEmitter, once } from 'node:events';
import { HOUR, MINUTE } from '@domain/time';
import { buildServer } from '@server/buildServer';
import { checkHost } from '@server/checkHost';
import { startSession } from '@server/features/accounts/sessions';
import { signInByPassword } from '@server/features/accounts/signIn';
import { enqueue } from '@server/jobs/Job';
import { releaseAbandonedJobs } from '@server/jobs/releaseAbandonedJobs';
import { startWorker } from '@server/jobs/worker';
import { readSettings } from '@server/settings';
import { sql } from 'kysely';
import countBy from 'lodash/countBy.js';
import { describe, expect, onTestFinished, test } from 'vitest';
import { call, newAddress, newClient, openOffice, PASSWORD, Person } from '../support/Person';
import { serverForFile } from '../support/serverForFile';

const logged = [];
const server = await serverForFile({
  logger: { level: 'info', stream: { write: (line) => logged.push(line) } },
});

const statusesOf = async (times, send) =>
  countBy(await Promise.all(Array.from({ length: times }, (_, index) => send(index))), 'status');

/** Another server on the same database, with nothing else in common. */
async function secondServer(settings = {}) {
  const { context } = server;
  const site = await buildServer({ ...context, settings: { ...context.settings, ...settings } });
  onTestFinished(() => site.close());
  return { url: await site.listen({ host: '127.0.0.1', port: 0 }) };
}

describe('rate limits', () => {
  test('an address takes ten wrong passwords, from any clients, through any server', async () => {
    const ana = await Person.signUp(server, 'Ana');
    const servers = [server, await secondServer()];
    const guess = (index) =>
      call(servers[index % 2], '/auth/sign-in', { email: ana.email, password: 'not the password' });
    await Person.signIn(server, ana);
    expect(await statusesOf(14, guess)).toEqual({ 401: 10, 429: 4 });

    const { headers, body } = await guess(0);
    expect(Number(headers.get('retry-after'))).toBeGreaterThan(800);
    expect(body).toEqual({
      code: 'rate_limited',
      message: 'Too many tries. Try again in 15 minutes',
    });
    server.skipAhead(15 * MINUTE);
    await Person.signIn(server, ana);
  });

  test('codes are limited alike with and without an account', async () => {
    for (const email of [newAddress(), (await Person.signUp(server, 'Ana')).email]) {
      const guess = () => call(server, '/auth/sign-in', { email, code: '000000' });
      expect(await statusesOf(11, () => call(server, '/auth/code', { email }))).toEqual({
        200: 10,
        429: 1,
      });
      server.skipAhead(HOUR);
      expect(await statusesOf(31, guess)).toEqual({ 401: 30, 429: 1 });
    }
  });

  test('a forwarded address counts only from a trusted proxy', async () => {
    const unproxied = await secondServer({ trustedProxies: [] });
    const guess = (to) => call(to, '/auth/sign-in', { email: newAddress(), code: '000000' });
    expect(await statusesOf(101, () => guess(unproxied))).toEqual({ 401: 100, 429: 1 });
    expect((await guess(server)).status).toBe(401);
  });

  test('thirty people sign up and join from one office', async () => {
    const { inviteCode } = (await openOffice(server)).team;
    const office = newClient();
    async function join() {
      const account = { name: 'Ana', email: newAddress(), password: PASSWORD };
      const { body } = await call(server, '/auth/sign-up', account, office);
      return new Person(server, body).call('/teams/join', { inviteCode }, office);
    }
    expect(await statusesOf(30, join)).toEqual({ 200: 30 });
  });

  test('an account takes ten wrong invite codes', async () => {
    const ana = await Person.signUp(server, 'Ana');
    const guess = () => ana.call('/teams/join', { inviteCode: 'AAAAAAAA' });
    expect(await statusesOf(11, guess)).toEqual({ 404: 10, 429: 1 });
  });
});

describe('passwords and devices', () => {
  test.each([
    '1234567890',
    'Password123!',
    'qwertyuiop',
    'aaaaaaaaaaaa',
    'passwordpassword',
    'keyturn2027',
    'abcdefghijkl',
  ])('%s is too common', async (password) => {
    const { body } = await call(server, '/auth/sign-up', {
      name: 'Ana',
      email: newAddress(),
      password,
    });
    expect(body).toMatchObject({ field: 'password', message: expect.stringMatching('too common') });
  });

  test('a change needs the current password, and ends the other sign-ins', async () => {
    const ana = await Person.signUp(server, 'Ana');
    const other = await Person.signIn(server, ana);
    const password = 'lantern over the quay';
    expect((await ana.call('/me/password', { password })).body.field).toBe('currentPassword');
    await ana.ok('/me/password', { password, currentPassword: PASSWORD });
    expect([(await ana.call('/me')).status, (await other.call('/me')).status]).toEqual([200, 401]);
    await Person.signIn(server, { email: ana.email, password });
  });

  test('a password that changes while it is being checked starts no sign-in', async () => {
    const ana = await Person.signUp(server, 'Ana');
    const proof = await signInByPassword(server.context, ana.email, PASSWORD);
    await ana.ok('/me/password', { password: 'lantern over the quay', currentPassword: PASSWORD });
    await expect(startSession(server.context, ana.id, proof)).rejects.toThrow('Sign in again');
  });

  test('only its user signs a device out, which closes its socket on any server', async () => {
    const { lead, agents } = await openOffice(server, ['Tom']);
    const phone = await Person.signIn(await secondServer(), lead);
    const socket = await phone.listen();
    const { id } = (await lead.ok('/me/devices')).devices.find(({ isCurrent }) => !isCurrent);

    await agents[0].ok(`/me/devices/${id}/sign-out`, {});
    await phone.refresh();
    await lead.ok(`/me/devices/${id}/sign-out`, {});
    expect((await socket.closed).reason).toBe('unauthorized');
    await expect(phone.refresh()).rejects.toThrow('401');
  });
});

describe('other sites', () => {
  const elsewhere = { origin: 'https://elsewhere.example' };

  test('may neither call nor frame the app', async () => {
    const ask = (headers) => call(server, '/auth/code', { email: newAddress() }, headers);
    expect((await ask(elsewhere)).status).toBe(403);
    const { status, headers } = await ask({ origin: server.url });
    expect(status).toBe(200);
    expect(headers.get('content-security-policy')).toContain("frame-ancestors 'self'");
    expect(headers.get('x-content-type-options')).toBe('nosniff');
  });

  test('may call and frame the inquiry form', async () => {
    const sent = await call(server, '/intake/unknown', {}, elsewhere);
    expect(sent.status).not.toBe(403);
    expect(sent.headers.get('access-control-allow-origin')).toBe('*');
    const { headers } = await fetch(`${server.url}/inquiry/unknown`);
    expect(headers.get('content-security-policy')).not.toContain('frame-ancestors');
    expect(headers.has('x-frame-options')).toBe(false);
  });
});

describe('running it', () => {
  test('the log holds no token, secret address or customer data, even after a fault', async () => {
    const { lead } = await openOffice(server);
    await sql`alter table customers add constraint fault check (name <> 'Zofia Quill')`.execute(
      server.context.db,
    );
    await expect(lead.create('customer', { name: 'Zofia Quill' })).rejects.toThrow('500');
    await call(server, '/calendar/feed/the-secret.ics');
    server.site.log.error(new Error(`550 <${lead.email}> refused "Zofia Quill"`));

    const log = logged.join('');
    expect(log).toContain('"constraint":"fault"');
    for (const secret of ['Zofia', 'the-secret', lead.email, lead.session.accessToken])
      expect(log).not.toContain(secret);
  });

  test('a socket hears of an edit made while its server was not listening', async () => {
    const { lead } = await openOffice(server);
    const socket = await lead.listen((await lead.pull()).cursor);
    await sql`
      select pg_terminate_backend(pid) from pg_stat_activity
      where datname = current_database() and query = 'listen keyturn'`.execute(server.context.db);
    const id = await lead.create('customer', { name: 'Maya Collins' });
    expect((await socket.next()).page.records.customer).toMatchObject([{ id }]);
    socket.close();
  });

  test('a dead process’s job is released, and a live one’s long job is not', async () => {
    const { context } = server;
    const steps = new EventEmitter();
    const slow = {
      name: 'slow',
      run: async () => void (steps.emit('begun') && (await once(steps, 'done'))),
    };
    const worker = await startWorker({ ...context, features: [{ jobs: [slow] }] }, server.site.log);
    await Promise.all([once(steps, 'begun'), enqueue(context.db, slow, [{ payload: {} }])]);
    await enqueue(context.db, { name: 'orphan' }, [{ payload: {} }]);
    await sql`
      update graphile_worker._private_jobs
      set locked_at = now() - interval '1 hour', locked_by = coalesce(locked_by, 'pool-dead')
      where id in (select id from graphile_worker.jobs where task_identifier in ('slow', 'orphan'))
    `.execute(context.db);

    await releaseAbandonedJobs.run(context);
    const held =
      await sql`select task_identifier as name from graphile_worker.jobs where locked_at < now() - interval '1 minute'`.execute(
        context.db,
      );
    steps.emit('done');
    await worker.stop();
    expect(held.rows).toEqual([{ name: 'slow' }]);
  });

  test('one message lists every wrong setting', async () => {
    expect(() =>
      readSettings({ APP_SECRET: 'short', TRUSTED_PROXIES: 'true', GOOGLE_CLIENT_ID: 'id' }),
    ).toThrow(
      /DATABASE_URL[^]*APP_SECRET[^]*PUBLIC_URL[^]*TRUSTED_PROXIES[^]*SMTP_URL[^]*GOOGLE_CLIENT_SECRET/,
    );
    const { settings } = server.context;
    await expect(
      checkHost({
        ...settings,
        databaseUrl: `${settings.databaseUrl}_absent`,
        backupDir: 'package.json',
      }),
    ).rejects.toThrow(/DATABASE_URL cannot be opened[^]*BACKUP_DIR cannot be written/);
  });

  test('the API describes itself from its schemas', async () => {
    const { paths, components } = (await call(server, '/openapi.json')).body;
    const signUp = paths['/api/auth/sign-up'].post;
    expect(
      signUp.requestBody.content['application/json'].schema.properties.password.minLength,
    ).toBe(10);
    expect(signUp.security).toBeUndefined();
    expect(paths['/api/sync'].get.security).toEqual([{ accessToken: [] }]);
    expect(JSON.stringify(paths['/api/sync'].get.responses)).toContain(
      '"#/components/schemas/request"',
    );
    expect(components.schemas.request.properties.status.enum).toContain('appointment_set');
  });
});
