import { edits } from '@domain/sync/edits';
import { DAY } from '@domain/time';
import { dailyPurgeJob } from '@server/features/purge';
import { enqueue } from '@server/jobs/Job';
import { expect, test } from 'vitest';
import { openOffice, Person } from '../support/Person';
import { serverForFile } from '../support/serverForFile';
import { slotIn } from '../support/slotIn';

const server = await serverForFile();

const remove = (caller, member, successor) =>
  caller.call(`/members/${member.id}/remove`, { successorId: successor?.id });

test('a removed member’s work passes on, and what they did keeps their name', async () => {
  const {
    team,
    lead,
    agents: [tom, eve],
  } = await openOffice(server, ['Tom', 'Eve']);
  const own = await tom.logRequest({ sharedWith: [eve.id] });
  const deleted = await tom.logRequest();
  const shared = await lead.logRequest({ sharedWith: [tom.id] });
  const made = [
    ['listing', { title: 'Loft', transactionType: 'sale', price: 1 }, { ownerId: eve.id }],
    ['project', { name: 'Quay' }, { ownerId: eve.id }],
    ['task', { title: 'Open' }, { assigneeId: eve.id, creatorId: tom.id }],
    ['task', { title: 'Done', done: true }, { assigneeId: tom.id }],
    ['appointment', { requestId: own, ...slotIn(DAY) }, { ownerId: eve.id }],
    ['appointment', { requestId: shared, ...slotIn(DAY) }, { ownerId: eve.id }],
    ['appointment', { requestId: own, ...slotIn(-DAY) }, { ownerId: tom.id }],
    ['note', { parentType: 'request', parentId: own, text: 'Keen' }, { authorId: tom.id }],
  ];
  const ids = await Promise.all(made.map(([type, fields]) => tom.create(type, fields)));
  await tom.apply(edits.delete('request', deleted));
  await lead.apply(edits.add('team', team.id, { outOfRotation: [tom.id, lead.id] }));

  expect((await remove(lead, tom, eve)).status).toBe(200);

  const { records } = await lead.pull();
  const find = (type, id) => records[type].find((record) => record.id === id);
  made.forEach(([type, , after], index) => expect(find(type, ids[index])).toMatchObject(after));
  expect(find('request', own)).toMatchObject({ assigneeId: eve.id, sharedWith: [] });
  expect(find('request', deleted)).toMatchObject({
    assigneeId: eve.id,
    deletedAt: expect.any(String),
  });
  expect(find('request', shared)).toMatchObject({ assigneeId: lead.id, sharedWith: [eve.id] });
  expect(find('customer', find('request', own).customerId).ownerId).toBe(eve.id);
  expect(find('user', tom.id)).toMatchObject({ name: 'Tom', deletedAt: expect.any(String) });
  expect(find('team', team.id).outOfRotation).toEqual([lead.id]);
  expect(await eve.list('note')).toMatchObject([{ text: 'Keen' }]);
});

test('what stayed with a removed member passes on once it is taken up again', async () => {
  const { lead, agents } = await openOffice(server, ['Tom', 'Eve']);
  const [tom, eve] = agents;
  const requestId = await tom.logRequest();
  const missed = await tom.create('appointment', { requestId, ...slotIn(-DAY) });
  const done = await tom.create('task', { title: 'Send the keys', done: true });
  await remove(lead, tom, eve);

  await lead.apply(
    edits.update('appointment', missed, { requestId, ...slotIn(DAY) }),
    edits.update('task', done, { done: false }),
  );
  expect((await lead.get('appointment', missed)).ownerId).toBe(eve.id);
  expect((await lead.get('task', done)).assigneeId).toBe(lead.id);
});

test('removal ends access at once, and only the new invite code lets anyone back', async () => {
  const {
    team,
    lead,
    agents: [tom],
  } = await openOffice(server, ['Tom']);
  await lead.logRequest({ assigneeId: tom.id });
  await tom.apply(edits.update('user', tom.id, { name: 'Thomas' }));
  const socket = await tom.listen((await tom.pull()).cursor);

  await remove(lead, tom, lead);
  expect(await socket.closed).toEqual({ code: 4401, reason: 'removed' });
  expect(await tom.call('/sync')).toMatchObject({ status: 403, body: { code: 'removed' } });
  expect((await tom.ok('/me')).user).toMatchObject({ name: 'Thomas', teamId: null });
  expect((await tom.call('/teams/join', { inviteCode: team.inviteCode })).status).toBe(404);

  await tom.ok('/teams/join', await lead.ok('/teams/invite-code', {}));
  const { records } = await tom.pull();
  expect([records.request, records.notification]).toEqual([undefined, undefined]);
  expect((await tom.call('/teams/invite-code', {})).status).toBe(403);
});

test('a removal needs a lead, a member, a successor who stays and a lead left over', async () => {
  const {
    lead,
    agents: [tom],
  } = await openOffice(server, ['Tom']);
  const stranger = await Person.signUp(server, 'Sam');
  const attempts = [
    [tom, lead, tom, 403],
    [lead, stranger, lead, 404],
    [lead, { id: 'nobody' }, lead, 400],
    [lead, tom, undefined, 400],
    [lead, tom, tom, 400],
    [lead, tom, stranger, 400],
    [lead, lead, tom, 400],
  ];
  for (const [caller, member, successor, status] of attempts)
    expect((await remove(caller, member, successor)).status).toBe(status);

  await lead.apply(edits.update('user', tom.id, { role: 'lead' }));
  const duel = await Promise.all([remove(lead, tom, lead), remove(tom, lead, tom)]);
  expect(duel.map(({ status }) => status).sort()).toEqual([200, 403]);
});

test('a deleted record is purged after 30 days, and the news of that is kept for 90', async () => {
  const {
    lead,
    agents: [tom],
  } = await openOffice(server, ['Tom']);
  async function purgeAfter(days) {
    server.skipAhead(days * DAY);
    await enqueue(server.context.db, dailyPurgeJob, [{ payload: {} }]);
    await server.runJobs();
    lead.session = (await Person.signIn(server, lead)).session;
  }

  const campaignId = await lead.create('campaign', { name: 'Spring' });
  const [gone, restored] = [await lead.logRequest(), await lead.logRequest({ campaignId })];
  await lead.create('note', { parentType: 'request', parentId: gone, text: 'Private' });
  const taskId = await lead.create('task', { title: 'Call back', requestId: gone });
  const { customerId } = await lead.get('request', gone);
  await lead.apply(
    edits.delete('customer', customerId),
    edits.delete('request', restored),
    edits.delete('campaign', campaignId),
  );
  await remove(lead, tom, lead);
  const away = await lead.pull();

  await purgeAfter(29);
  expect((await lead.pull(away.cursor)).removed.request).toBeUndefined();
  await lead.apply(edits.restore('request', restored));

  await purgeAfter(2);
  const present = await lead.pull(away.cursor);
  expect(present.removed).toMatchObject({ customer: [customerId], request: [gone] });
  const { records } = await lead.pull();
  expect(JSON.stringify(records)).not.toContain(gone);
  expect(records.request).toMatchObject([{ id: restored, campaignId: null }]);
  expect(records.task).toMatchObject([{ id: taskId, requestId: null }]);
  expect(records.user).toHaveLength(2);

  await purgeAfter(91);
  expect((await lead.call(`/sync?cursor=${present.cursor}`)).status).toBe(200);
  expect((await lead.call(`/sync?cursor=${away.cursor}`)).body.code).toBe('cursor_expired');
});
