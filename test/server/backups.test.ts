import { randomBytes, randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import { readdir, readFile, writeFile } from 'node:fs/promises';
import { join, relative } from 'node:path';
import { edits } from '@domain/sync/edits';
import { DAY } from '@domain/time';
import { checkHost } from '@server/checkHost';
import { connect } from '@server/db/connect';
import { backups } from '@server/features/backups';
import { inquiryLogPath } from '@server/features/backups/backupFiles';
import { restoreBackup } from '@server/features/backups/restoreBackup';
import { writeBackup } from '@server/features/backups/writeBackup';
import { realServices } from '@server/realServices';
import { readSettings } from '@server/settings';
import { sql } from 'kysely';
import { expect, onTestFinished, test } from 'vitest';
import { addListingWithPhoto } from '../support/addListingWithPhoto';
import { dumpOf } from '../support/dumpOf';
import { call, openOffice, PASSWORD, Person } from '../support/Person';
import { prepareHost, startServer } from '../support/server';
import { serverForFile } from '../support/serverForFile';

const server = await serverForFile();
const { settings } = server.context;

async function backUp() {
  await server.runJobs();
  return writeBackup(settings, server.clock());
}

async function emptyHost() {
  const { variables, dispose } = await prepareHost();
  onTestFinished(dispose);
  const restore = (file, more = {}) =>
    restoreBackup(realServices(readSettings({ ...variables, ...more })), file);
  return { variables, restore };
}

async function restoredFrom(file) {
  const { variables, restore } = await emptyHost();
  const remarks = await restore(file);
  const restored = await startServer({ variables });
  onTestFinished(() => restored.stop());
  return { ...restored, remarks };
}

async function rowsOf({ context }) {
  const tables = {};
  for (const { schema, name } of await context.db.introspection.getTables()) {
    if (schema !== 'public' || ['sessions', 'mailed_codes'].includes(name)) continue;
    const query = sql`select (to_jsonb(t) - 'sync_epoch')::text from ${sql.id(name)} t order by 1`;
    tables[name] = (await query.execute(context.db)).rows;
  }
  return tables;
}

async function filesOf({ context }) {
  const { dataDir } = context.settings;
  const files = {};
  for (const item of await readdir(dataDir, { recursive: true, withFileTypes: true })) {
    const path = join(item.parentPath, item.name);
    if (item.isFile()) files[relative(dataDir, path)] = await readFile(path, 'base64');
  }
  return files;
}

test('a restored backup equals its source, row for row and photo for photo', async () => {
  const { team, lead } = await openOffice(server, ['Ana']);
  await lead.logRequest({ status: 'won', description: 'Wants a garden\nand a “view” 🌳' });
  await addListingWithPhoto(lead);
  await server.context.files.write(team.id, 'large.jpg', randomBytes(1_500_000));
  const { cursor } = await lead.pull();
  const file = await backUp();
  expect(await readFile(file, 'latin1')).not.toMatch(/PGDMP|large\.jpg/);

  const restored = await restoredFrom(file);
  expect(restored.remarks).toEqual([]);
  expect(await rowsOf(restored)).toEqual(await rowsOf(server));
  expect(await filesOf(restored)).toEqual(await filesOf(server));

  await expect(new Person(restored, lead.session).refresh()).rejects.toThrow('401');
  const again = await Person.signIn(restored, lead);
  expect((await again.call(`/sync?cursor=${cursor}`)).body.code).toBe('cursor_expired');
});

test('a restore revives nobody, and nor do the changes that devices send again', async () => {
  const { team, lead, agents } = await openOffice(server, ['Xanthe', 'Ben', 'Cem']);
  const [erased, removed, rejoined] = agents;
  const remove = ({ id }, successor) =>
    lead.ok(`/members/${id}/remove`, { successorId: successor.id });
  await remove(rejoined, lead);
  const { inviteCode } = await lead.get('team', team.id);
  await rejoined.ok('/teams/join', { inviteCode });
  const handedOver = await removed.logRequest();
  const addedToLater = await erased.logRequest();
  await erased.logRequest({ customer: { name: 'Zebra Client' } });
  const { imageId } = await addListingWithPhoto(erased);
  const customerId = await lead.create('customer', { name: 'Zebra Jones' });
  const solo = await openOffice(server, [], { name: 'Zebra Homes' });
  const file = await backUp();

  const sent = [
    edits.create('customer', randomUUID(), { name: 'Zebra Latecomer' }),
    edits.create('note', randomUUID(), {
      parentType: 'request',
      parentId: addedToLater,
      text: 'Keen',
    }),
  ].map((edit) => ({ ...edit, id: randomUUID(), at: server.clock().toISOString() }));
  await lead.apply(...sent);
  for (const id of [customerId, sent[0].recordId]) await lead.ok(`/customers/${id}/erase`, {});
  await remove(removed, rejoined);
  for (const person of [erased, solo.lead]) await person.ok('/me/delete', { password: PASSWORD });
  await rejoined.ok('/me/password', {
    currentPassword: PASSWORD,
    password: 'lantern over the quay',
  });
  await server.runJobs();
  expect(await readFile(join(settings.backupDir, 'revocations.log'), 'utf8')).not.toMatch(
    /@|zebra/i,
  );

  const restored = await restoredFrom(file);
  const lena = await Person.signIn(restored, lead);
  await lena.apply(...sent.map((change) => ({ ...change, resent: true })));
  await restored.runJobs();
  expect((await dumpOf(restored)).match(/.*(zebra|xanthe).*/gi)).toBeNull();
  expect(Object.keys(await filesOf(restored)).join()).not.toContain(imageId);
  expect(await lena.list('note')).toMatchObject([{ text: 'Keen' }]);
  expect((await lena.get('request', handedOver)).assigneeId).toBe(rejoined.id);

  expect((await new Person(restored, erased.session).call('/sync')).body.code).toBe('removed');
  const ben = await Person.signIn(restored, removed);
  expect((await ben.call('/sync')).body.code).toBe('removed');
  expect((await ben.call('/teams/join', { inviteCode })).status).toBe(404);
  await expect(Person.signIn(restored, rejoined)).rejects.toThrow('401');
});

test('a restore gives back no replaced address or lost role, and the new addresses work', async () => {
  const { team, lead, agents } = await openOffice(server, ['Ana']);
  await lead.apply(edits.update('team', team.id, { intakeEnabled: true }));
  const newFeed = async (person) =>
    (await person.ok('/calendar/feed', {})).feedUrl.split('/api')[1];
  const newForm = async () => `/intake/${(await lead.ok('/teams/intake-key', {})).intakeKey}`;
  const feeds = [await newFeed(lead), await newFeed(agents[0])];
  const forms = [await newForm()];
  const makeAna = (role) => lead.apply(edits.update('user', agents[0].id, { role }));
  await makeAna('lead');
  const file = await backUp();
  await makeAna('agent');
  feeds.push(await newFeed(lead));
  forms.push(await newForm(), await newForm());
  await agents[0].ok('/calendar/feed/revoke', {});
  await lead.ok('/teams/invite-code', {});
  await server.runJobs();

  const restored = await restoredFrom(file);
  const statuses = (paths, body = undefined) =>
    Promise.all(paths.map(async (path) => (await call(restored, path, body)).status));
  expect(await statuses(feeds)).toEqual([404, 404, 200]);
  expect(await statuses(forms, { name: 'Maya', phone: '07700 900123' })).toEqual([404, 404, 200]);
  const stranger = await Person.signUp(restored, 'Sam');
  expect((await stranger.call('/teams/join', { inviteCode: team.inviteCode })).status).toBe(404);
  expect((await Person.signIn(restored, agents[0])).session.user.role).toBe('agent');
});

test('web inquiries since the backup come back, except those that were erased', async () => {
  const { team, lead } = await openOffice(server);
  await lead.apply(edits.update('team', team.id, { intakeEnabled: true }));
  const { intakeKey } = await lead.get('team', team.id);
  async function inquire(name, description = '') {
    await call(server, `/intake/${intakeKey}`, {
      name,
      email: `${name}@home.example`,
      description,
    });
    return (await lead.list('request')).at(-1);
  }
  const erase = ({ customerId }) => lead.ok(`/customers/${customerId}/erase`, {});
  await inquire('Earlier');
  await erase(await inquire('Quagga'));
  const file = await backUp();
  await inquire('Newcomer');
  await inquire('Newcomer', 'And a garage');
  await inquire('Earlier', 'Still looking');
  await erase(await inquire('Quagga.Junior'));
  await server.runJobs();
  const log = inquiryLogPath(settings.backupDir, server.clock());
  expect(await readFile(log, 'utf8')).not.toMatch(/@|newcomer/i);

  const restored = await restoredFrom(file);
  const lena = await Person.signIn(restored, lead);
  for (const type of ['request', 'customer', 'leagueScore'])
    expect(new Set(await lena.list(type))).toEqual(new Set(await lead.list(type)));
  expect(await dumpOf(restored)).not.toMatch(/quagga/i);
});

test('a team whose successor joined after the backup waits for them', async () => {
  const { team, lead } = await openOffice(server);
  const requestId = await lead.logRequest({ status: 'won' });
  const file = await backUp();
  const tom = await Person.signUp(server, 'Tom');
  await tom.ok('/teams/join', { inviteCode: team.inviteCode });
  await lead.ok('/me/delete', { password: PASSWORD, successorId: tom.id });
  await server.runJobs();

  const restored = await restoredFrom(file);
  const again = await Person.signUp(restored, 'Tom');
  await again.ok('/teams/join', { inviteCode: /[A-Z\d]{8}/.exec(restored.remarks.join())[0] });
  expect(await again.get('request', requestId)).toBeDefined();
});

test('a damaged file, a wrong secret or a database with data changes nothing', async () => {
  await addListingWithPhoto((await openOffice(server)).lead);
  const file = await backUp();
  const bytes = await readFile(file);
  const { variables, restore } = await emptyHost();

  const flipped = bytes.map((byte, index) => (index === bytes.length - 20 ? byte ^ 1 : byte));
  for (const damaged of [
    flipped,
    bytes.subarray(0, -1),
    bytes.subarray(0, 70_000),
    Buffer.alloc(0),
  ]) {
    await writeFile(`${file}.damaged`, damaged);
    await expect(restore(`${file}.damaged`)).rejects.toThrow('damaged');
  }
  await expect(restore(file, { APP_SECRET: randomUUID() })).rejects.toThrow('APP_SECRET');
  await expect(restore(file, { DATABASE_URL: settings.databaseUrl })).rejects.toThrow('holds data');

  const db = connect(variables.DATABASE_URL);
  expect(await db.introspection.getTables().finally(() => db.destroy())).toEqual([]);
  expect(existsSync(variables.DATA_DIR)).toBe(false);
});

test('a restore that is cut short keeps the server from starting until it is run again', async () => {
  await addListingWithPhoto((await openOffice(server)).lead);
  const file = await backUp();
  const { variables, restore } = await emptyHost();
  await expect(restore(file, { DATA_DIR: file })).rejects.toThrow('ENOTDIR');
  await expect(checkHost(readSettings(variables))).rejects.toThrow('unfinished restore');
  await restore(file);
  await checkHost(readSettings(variables));
});

test('one backup a day is kept for thirty days, and a lead sees the last that succeeded', async () => {
  const { lead, agents } = await openOffice(server, ['Ana']);
  const runHourly = () => backups.jobs.find(({ schedule }) => schedule).run(server.context);
  const kept = async () =>
    (await readdir(settings.backupDir)).filter(
      (name) => name !== 'revocations.log' && !name.endsWith('.damaged'),
    );
  expect((await agents[0].call('/backups/last')).status).toBe(403);

  server.skipAhead(31 * DAY);
  await runHourly();
  await runHourly();
  const broken = { ...settings, databaseUrl: `${settings.databaseUrl}_absent` };
  await expect(writeBackup(broken, server.clock())).rejects.toThrow('pg_dump failed');

  await lead.refresh();
  const { at } = await lead.ok('/backups/last');
  expect(await kept()).toEqual([`keyturn-${at.replaceAll(':', '-')}.tar.age`]);
});
