import { existsSync, readdirSync } from 'node:fs';
import { join } from 'node:path';
import { edits } from '@domain/sync/edits';
import { DAY } from '@domain/time';
import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { addListingWithPhoto } from '../support/addListingWithPhoto';
import { dumpOf } from '../support/dumpOf';
import { call, openOffice, PASSWORD, Person, takeCode } from '../support/Person';
import { serverForFile } from '../support/serverForFile';
import { slotIn } from '../support/slotIn';

const server = await serverForFile({ withGoogle: true });
const { google } = server;

const deleteData = (person, more = {}) => person.ok('/me/delete', { password: PASSWORD, ...more });
const noteOn = (person, parentId, text, parentType = 'request') =>
  person.create('note', { parentType, parentId, text });
const folderOf = (team) => join(server.context.settings.dataDir, team.id);

async function tracesOf(...words) {
  await server.runJobs();
  const lines = (await dumpOf(server)).toLowerCase().split('\n');
  return lines.filter((line) => words.some((word) => line.includes(word)));
}

test('an erased agent leaves no trace in a dump, in the photo folder or on a device', async () => {
  const { team, lead, agents } = await openOffice(server, ['Xanthe Quarrie']);
  const [agent] = agents;
  const shared = await lead.logRequest({ sharedWith: [agent.id] });
  const questionSetId = await lead.create('questionSet', {
    name: 'Needs',
    questions: ['first', 'second'].map((id) => ({ id, text: 'Why?', type: 'text' })),
  });
  await lead.apply(edits.add('request', shared, { questionSetIds: [questionSetId] }));
  const answer = (questionId) =>
    agent.create('answer', { requestId: shared, questionSetId, questionId, value: 'Zebra answer' });

  const own = await agent.logRequest({
    customer: { name: 'Zebra Client' },
    description: 'Zebra wish',
  });
  const note = await noteOn(agent, shared, 'Zebra note');
  await agent.apply(
    edits.update('note', note, { text: 'Zebra note, corrected' }),
    edits.update('user', agent.id, { phone: '+447700900987' }),
    edits.delete('note', await noteOn(agent, shared, 'Zebra, deleted')),
  );
  await answer('first');
  await lead.apply(edits.update('answer', await answer('second'), { value: 'Schools' }));
  await agent.create('appointment', { requestId: shared, place: 'Zebra Road', ...slotIn(DAY) });
  await agent.create('task', { title: 'Zebra task', requestId: own });
  const projectId = await agent.create('project', { name: 'Zebra Yard' });
  await addListingWithPhoto(agent, { title: 'Zebra flat', projectId });

  const everything = {
    customer: 1,
    request: 1,
    answer: 1,
    appointment: 1,
    task: 1,
    listing: 1,
    project: 1,
    image: 1,
  };
  expect(await agent.ok('/me/delete/preview')).toMatchObject({
    erased: { ...everything, note: 1 },
  });
  expect(Object.keys((await agent.ok('/me/data')).records)).toEqual(
    expect.arrayContaining(Object.keys(everything)),
  );
  expect(await tracesOf('zebra')).not.toEqual([]);

  const { cursor } = await lead.pull();
  const socket = await agent.listen();
  expect((await agent.call('/me/delete', { password: 'not the password' })).status).toBe(403);
  await deleteData(agent);

  expect(await tracesOf('zebra', 'xanthe', 'quarrie', '7700900987')).toEqual([]);
  expect(readdirSync(folderOf(team))).toEqual([]);
  expect((await socket.closed).reason).toBe('removed');
  expect((await call(server, '/auth/refresh', agent.session)).body.code).toBe('removed');

  const news = await lead.pull(cursor);
  expect(news.removed.request).toEqual([own]);
  expect(news.removed.note).toContain(note);
  expect(news.records.user).toMatchObject([{ id: agent.id, name: 'Former member', email: '' }]);
  expect(news.records.notification).toMatchObject([{ kind: 'member_left' }]);
  expect(await lead.list('answer')).toMatchObject([{ value: 'Schools' }]);
  await Person.signUp(server, 'Ana', agent.email);
});

test('the office’s work passes to a lead', async () => {
  const { lead, agents } = await openOffice(server, ['Ana', 'Tom']);
  const [ana, tom] = agents;
  const requests = [
    await lead.logRequest({ assigneeId: ana.id }),
    await ana.logRequest({ sharedWith: [tom.id] }),
    await ana.logRequest({ status: 'won' }),
    await ana.logRequest(),
    await ana.logRequest(),
  ];
  await sql`update requests set import_id = id where id = ${requests[4]}`.execute(
    server.context.db,
  );
  await noteOn(lead, requests[3], 'Keep an eye on this');
  const customerId = await ana.create('customer', { name: 'Omar Said' });
  const toms = await tom.create('request', { customerId, transactionType: 'rental' });
  await noteOn(tom, await ana.create('customer', { name: 'Ivy Lam' }), 'Met her', 'customer');
  const { listingId, imageId } = await addListingWithPhoto(ana);
  await tom.apply(edits.update('request', toms, { listingId }));
  const task = await lead.create('task', { title: 'Send the keys', assigneeId: ana.id });

  const preview = await ana.ok('/me/delete/preview');
  expect(preview.erased).toEqual({});
  expect(preview.passedOn).toEqual({ customer: 6, request: 5, listing: 1, image: 1, task: 1 });
  await deleteData(ana);
  await lead.apply(edits.update('request', requests[3], { status: 'offer' }));

  const { records } = await lead.pull();
  const held = (type, field) => records[type].filter((record) => record[field] === lead.id);
  expect(
    held('request', 'assigneeId')
      .map(({ id }) => id)
      .sort(),
  ).toEqual(requests.toSorted());
  expect(held('customer', 'ownerId')).toHaveLength(7);
  expect(held('task', 'assigneeId')).toMatchObject([{ id: task }]);
  expect(records.leagueScore.map(({ userId }) => userId)).not.toContain(ana.id);
  expect((await tom.call(`/images/${imageId}`)).status).toBe(200);
});

test('a last lead names a successor, and their code survives being asked for one', async () => {
  const { team, lead, agents } = await openOffice(server, ['Ana', 'Tom']);
  const tom = agents[1];
  await server.runJobs();
  const code = await takeCode(server, lead.email);
  for (const successorId of [undefined, lead.id])
    expect((await lead.call('/me/delete', { code, successorId })).body.field).toBe('successorId');

  await lead.ok('/me/delete', { code, successorId: tom.id });
  expect((await tom.ok('/me')).user.role).toBe('lead');
  expect((await tom.get('team', team.id)).inviteCode).not.toBe(team.inviteCode);
});

test('a team’s only member erases the team', async () => {
  const { team, lead } = await openOffice(server, [], { name: 'Okapi Homes' });
  await noteOn(lead, await lead.logRequest({ status: 'won' }), 'Okapi note');
  await addListingWithPhoto(lead);
  await deleteData(lead);
  expect(await tracesOf('okapi', lead.email, team.id)).toEqual([]);
  expect(existsSync(folderOf(team))).toBe(false);
});

test.each([
  ['an agent', ['Ana']],
  ['a team’s only member', []],
])('erasing %s reaches Google', async (_who, agentNames) => {
  const { lead, agents } = await openOffice(server, agentNames);
  const person = agents[0] ?? lead;
  const consent = await fetch((await person.ok('/google/link', { device: 'web' })).url, {
    method: 'POST',
    body: new URLSearchParams({ email: person.email, calendar: 'on', decision: 'allow' }),
    redirect: 'manual',
  });
  const { searchParams } = new URL(consent.headers.get('location'));
  await person.ok('/google/link/finish', Object.fromEntries(searchParams));
  const requestId = await person.logRequest();
  await person.create('appointment', { requestId, syncToCalendar: true, ...slotIn(DAY) });

  const account = google.account(person.email);
  async function heldAtGoogle() {
    await server.runJobs();
    return { events: account.liveEvents.length, grants: account.refreshTokens.size };
  }

  expect(await heldAtGoogle()).toEqual({ events: 1, grants: 1 });
  await deleteData(person);
  expect(await heldAtGoogle()).toEqual({ events: 0, grants: 0 });
  expect(await tracesOf(person.email, account.subject)).toEqual([]);
});

test('someone who was removed is erased from the team they left', async () => {
  const { lead, agents } = await openOffice(server, ['Yevgenia']);
  const [agent] = agents;
  const requestId = await agent.logRequest();
  await noteOn(agent, requestId, 'Narwhal note');
  await lead.ok(`/members/${agent.id}/remove`, { successorId: lead.id });
  await deleteData(agent);
  expect(await tracesOf('narwhal', 'yevgenia')).toEqual([]);
  expect(await lead.get('request', requestId)).toBeDefined();
});

test('a download holds nothing from a request that its user has lost', async () => {
  const { lead, agents } = await openOffice(server, ['Ana']);
  const requestId = await agents[0].logRequest();
  await noteOn(agents[0], requestId, 'Ibex note');
  await lead.apply(edits.update('request', requestId, { assigneeId: lead.id }));
  expect(JSON.stringify(await agents[0].ok('/me/data'))).not.toContain('Ibex');
});

test('only a lead erases a customer, with all that was written about them', async () => {
  const { lead, agents } = await openOffice(server, ['Ana']);
  const [ana] = agents;
  const customerId = await lead.create('customer', {
    name: 'Quokka Jones',
    phones: ['+447700900654'],
  });
  const requestId = await lead.create('request', {
    customerId,
    transactionType: 'sale',
    assigneeId: ana.id,
  });
  await noteOn(lead, requestId, 'Quokka has a dog');
  await noteOn(ana, customerId, 'Quokka prefers mornings', 'customer');
  await lead.create('task', { title: 'Call Quokka', requestId, assigneeId: ana.id });
  await lead.create('appointment', { requestId, place: 'At Quokka’s', ...slotIn(DAY) });
  const double = await lead.create('customer', { name: 'Quokka J.' });
  await lead.apply(edits.update('customer', double, { mergedIntoId: customerId }));
  const { cursor } = await ana.pull();

  const path = `/customers/${customerId}/erase`;
  expect((await ana.call(path, {})).status).toBe(403);
  expect((await (await openOffice(server)).lead.call(path, {})).status).toBe(404);
  await lead.ok(path, {});
  expect(await tracesOf('quokka', '7700900654')).toEqual([]);
  expect((await ana.pull(cursor)).removed).toMatchObject({
    customer: expect.arrayContaining([customerId, double]),
    request: [requestId],
  });
});
