import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { edits } from '@domain/sync/edits';
import { sealerFor } from '@server/sealing';
import { EncryptJWT, jwtDecrypt } from 'jose';
import mapValues from 'lodash/mapValues.js';
import sortBy from 'lodash/sortBy.js';
import pg from 'pg';
import { expect, onTestFinished, test } from 'vitest';
import { openOffice } from '../support/Person';
import { serverForFile } from '../support/serverForFile';

const server = await serverForFile();

const contentsOf = ({ cursor, records, removed }) => ({
  cursor,
  removed,
  records: mapValues(records, (ofType) => sortBy(ofType, 'id')),
});

/** Another client of the same database, as a role with no right to any table could be. */
async function overhear() {
  const client = new pg.Client(server.context.settings.databaseUrl);
  await client.connect();
  onTestFinished(() => client.end());
  await client.query('listen keyturn');
  return client;
}

test.each([
  ['fits in a signal', { budgetMax: 1234.5, followUpAt: '2030-01-01T10:00:00+02:00' }],
  ['is too long for one', { description: 'Ü'.repeat(5000) }],
  ['scores in the league', { status: 'won' }],
])('an edit that %s reaches its sender and a socket as a pull gives it', async (_kind, set) => {
  const {
    lead,
    agents: [tom],
  } = await openOffice(server, ['Tom']);
  const id = await tom.logRequest();
  const [{ cursor }, { cursor: leadsCursor }] = [await tom.pull(), await lead.pull()];
  const socket = await lead.listen(leadsCursor);
  onTestFinished(socket.close);

  const changes = [{ ...edits.update('request', id, set), id: randomUUID(), at: server.clock() }];
  const { page } = await tom.ok('/sync', { cursor, changes });
  expect(page.records.request).toHaveLength(1);
  expect(contentsOf(page)).toEqual(contentsOf(await tom.pull(cursor)));
  expect(contentsOf((await socket.next()).page)).toEqual(contentsOf(await lead.pull(leadsCursor)));
});

test('of one push, each socket is told only its own part', async () => {
  const {
    team,
    lead,
    agents: [tom],
  } = await openOffice(server, ['Tom']);
  const [hidden, own] = [await lead.logRequest(), await tom.logRequest()];
  const socket = await tom.listen((await tom.pull()).cursor);
  onTestFinished(socket.close);
  await lead.create('customer', { name: 'Ana' });
  await socket.next();

  await lead.apply(...[hidden, own].map((id) => edits.update('request', id, { minRooms: 2 })));
  const heard = JSON.stringify(await socket.next());
  expect(heard).toContain(own);
  expect(heard).not.toContain(hidden);

  await lead.apply(edits.update('team', team.id, { name: 'Renamed' }));
  expect((await socket.next()).page.records.team).toMatchObject([
    { name: 'Renamed', inviteCode: null },
  ]);
});

test('a signal shows no record to whoever else listens, and tells another team nothing', async () => {
  const [ours, theirs] = [await openOffice(server), await openOffice(server)];
  const socket = await theirs.lead.listen((await theirs.lead.pull()).cursor);
  onTestFinished(socket.close);
  for (const { lead } of [ours, theirs]) await lead.create('customer', { name: 'Ana' });
  await socket.next();

  const client = await overhear();
  const [[{ payload }]] = await Promise.all([
    once(client, 'notification'),
    ours.lead.create('customer', { name: 'Maya Collins' }),
  ]);
  const decoded = payload.split(/[ .]/).map((part) => Buffer.from(part, 'base64url'));
  expect(payload + decoded.join()).not.toContain('Maya');

  const readdressed = payload.replace(ours.team.id, theirs.team.id);
  await client.query(`select pg_notify('keyturn', $1)`, [readdressed]);
  await theirs.lead.create('customer', { name: 'Ben' });
  expect((await socket.next()).page.records.customer).toMatchObject([{ name: 'Ben' }]);
});

test('sealed text is a standard JWE, and an altered one opens to nothing', async () => {
  const { context } = server;
  const [sealer, key] = [sealerFor('trial'), context.keyFor('trial')];
  const sealed = sealer.seal(context, 'Zoë');
  expect((await jwtDecrypt(sealed, key)).payload).toEqual({ value: 'Zoë' });

  const header = { alg: 'dir', enc: 'A256GCM' };
  const byJose = await new EncryptJWT({ value: 'Zoë' }).setProtectedHeader(header).encrypt(key);
  expect(sealer.open(context, byJose)).toBe('Zoë');
  for (const altered of [sealed.slice(0, -6), `${sealed.slice(0, -22)}${'A'.repeat(22)}`, ''])
    expect(sealer.open(context, altered)).toBeUndefined();
});
