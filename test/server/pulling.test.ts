import { randomUUID } from 'node:crypto';
import { edits } from '@domain/sync/edits';
import { writeTeam } from '@server/features/sync/writeTeam';
import { expect, test } from 'vitest';
import { openOffice } from '../support/Person';
import { serverForFile } from '../support/serverForFile';

const server = await serverForFile();

const ids = (records = []) => records.map(({ id }) => id);
const noteOn = (parentId, text = 'Private') =>
  edits.create('note', randomUUID(), { parentType: 'request', parentId, text });

test('a share brings a request with its past, and its end takes them away', async () => {
  const {
    lead,
    agents: [tom],
  } = await openOffice(server, ['Tom']);
  const id = await lead.logRequest();
  await lead.apply(noteOn(id));
  const before = await tom.pull();
  expect(JSON.stringify(before)).not.toContain(id);

  await lead.apply(edits.add('request', id, { sharedWith: [tom.id] }));
  const shared = await tom.pull(before.cursor);
  expect(shared.records).toMatchObject({ request: [{ id }], note: [{ text: 'Private' }] });
  expect(shared.records.historyEvent.map(({ kind }) => kind).sort()).toEqual([
    'created',
    'note',
    'shared',
  ]);

  await lead.apply(edits.remove('request', id, { sharedWith: [tom.id] }));
  const ended = await tom.pull(shared.cursor);
  expect(ended.records).toEqual({});
  expect(ended.removed).toMatchObject({ request: [id], note: ids(shared.records.note) });
});

test('a request that left and came back, or that a lead handed over, is not removed', async () => {
  const {
    lead,
    agents: [tom],
  } = await openOffice(server, ['Tom']);
  const id = await tom.logRequest();
  const cursors = new Map([
    [lead, (await lead.pull()).cursor],
    [tom, (await tom.pull()).cursor],
  ]);
  await lead.apply(edits.update('request', id, { assigneeId: lead.id }));
  await lead.apply(edits.update('request', id, { assigneeId: tom.id }));
  for (const [person, cursor] of cursors) {
    const { records, removed } = await person.pull(cursor);
    expect([ids(records.request), removed.request]).toEqual([[id], undefined]);
  }
});

test('a note written before its author lost the request is accepted, and a later one is not', async () => {
  const {
    lead,
    agents: [tom, eve],
  } = await openOffice(server, ['Tom', 'Eve']);
  const id = await tom.logRequest();
  const at = server.clock().toISOString();
  server.skipAhead(1000);
  await lead.apply(edits.update('request', id, { assigneeId: lead.id }));
  expect(await tom.push({ ...noteOn(id), at }, noteOn(id))).toMatchObject([
    { status: 'applied' },
    { status: 'refused' },
  ]);
  expect(await eve.push({ ...noteOn(id), at })).toMatchObject([{ status: 'refused' }]);
  expect(await tom.list('note')).toEqual([]);
});

test('small pages read beside concurrent writers skip nothing', async () => {
  const { lead } = await openOffice(server);
  let writing = true;
  const written = Promise.all(Array.from({ length: 30 }, () => lead.logRequest())).finally(
    () => (writing = false),
  );

  const seen = [];
  let cursor = '';
  for (let isLast = false; !isLast;) {
    isLast = !writing;
    const page = await lead.pull(cursor, 7);
    seen.push(...ids(page.records.request));
    cursor = page.cursor;
  }
  expect(seen.sort()).toEqual((await written).sort());
});

test('a change of role expires the cursor, and a team keeps a lead', async () => {
  const {
    lead,
    agents: [tom],
  } = await openOffice(server, ['Tom']);
  const { cursor } = await tom.pull();
  expect(await tom.push(edits.update('user', tom.id, { role: 'lead' }))).toMatchObject([
    { code: 'forbidden' },
  ]);
  expect(await lead.push(edits.update('user', lead.id, { role: 'agent' }))).toMatchObject([
    { message: 'A team needs a lead' },
  ]);
  await lead.apply(edits.update('user', tom.id, { role: 'lead' }));
  expect(await tom.call(`/sync?cursor=${cursor}`)).toMatchObject({
    status: 409,
    body: { code: 'cursor_expired' },
  });
});

test('the socket carries a user’s own news, and is silent about the rest', async () => {
  const {
    lead,
    agents: [tom],
  } = await openOffice(server, ['Tom']);
  const [hidden, own] = [await lead.logRequest(), await tom.logRequest()];
  const { cursor } = await tom.pull();
  const socket = await tom.listen(cursor);

  await lead.apply(edits.update('request', hidden, { status: 'contacted' }));
  await lead.apply(edits.update('request', own, { status: 'contacted' }));
  expect(await socket.next()).toMatchObject({
    type: 'changed',
    from: cursor,
    page: { records: { request: [{ id: own, status: 'contacted' }] } },
  });

  await tom.ok('/auth/sign-out', { refreshToken: tom.session.refreshToken });
  expect(await socket.closed).toEqual({ code: 4401, reason: 'unauthorized' });
});

test('a page that was read ahead is dropped if access has changed since', async () => {
  const {
    lead,
    agents: [tom],
  } = await openOffice(server, ['Tom']);
  const id = await lead.logRequest({ sharedWith: [tom.id] });
  const { cursor } = await tom.pull();
  await lead.apply(noteOn(id), noteOn(id), noteOn(id));
  const first = await tom.ok(`/sync?limit=2&cursor=${cursor}`);
  await lead.apply(edits.remove('request', id, { sharedWith: [tom.id] }));
  expect((await tom.pull(first.cursor, 2)).records).toEqual({});
});

test('writers that wait for one team’s lock hold up no other team', async () => {
  const [busy, other] = [await openOffice(server), await openOffice(server)];
  let release;
  const longWrite = new Promise((resolve) => (release = resolve));
  const waiting = Array.from({ length: 30 }, () =>
    writeTeam(server.context, busy.team.id, () => longWrite),
  );
  await other.lead.logRequest();
  release();
  await Promise.all(waiting);
});

test('a first sync starts with a short page, and its pages hold an agent’s records once', async () => {
  const {
    lead,
    agents: [tom, eve],
  } = await openOffice(server, ['Tom', 'Eve']);
  const customerId = await lead.create('customer', { name: 'Ana' });
  const holders = [
    { assigneeId: tom.id },
    { assigneeId: eve.id, sharedWith: [tom.id] },
    { assigneeId: tom.id, sharedWith: [eve.id] },
    { assigneeId: eve.id },
    { assigneeId: eve.id, sharedWith: [lead.id] },
  ];
  const requests = Array.from({ length: 1500 }, (_, index) =>
    edits.create('request', randomUUID(), {
      customerId,
      transactionType: 'sale',
      ...holders[index % 5],
    }),
  );
  await lead.apply(...requests.slice(0, 1000));
  await lead.apply(...requests.slice(1000));

  const [first, { records }] = [await tom.ok('/sync'), await tom.pull()];
  expect(first).toMatchObject({ more: true, total: Object.values(records).flat().length });
  expect(ids(records.request).sort()).toEqual(
    requests.flatMap(({ recordId }, index) => (index % 5 < 3 ? recordId : [])).sort(),
  );
});
