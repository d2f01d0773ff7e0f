import { randomUUID } from 'node:crypto';
import { edits } from '@domain/sync/edits';
import { MINUTE, toInstant } from '@domain/time';
import countBy from 'lodash/countBy.js';
import { expect, test } from 'vitest';
import { call, newClient, openOffice } from '../support/Person';
import { serverForFile } from '../support/serverForFile';

const server = await serverForFile();

async function openIntake(agentNames = []) {
  const office = await openOffice(server, agentNames);
  const { lead, team } = office;
  await lead.apply(edits.update('team', team.id, { intakeEnabled: true }));
  const { intakeKey } = await lead.get('team', team.id);
  const send = (entry, headers = {}) =>
    call(server, `/intake/${intakeKey}`, { name: 'Ana Visitor', ...entry }, headers);
  return { ...office, intakeKey, send };
}

test('the key is for leads, and opens nothing once replaced or turned off', async () => {
  const {
    team,
    lead,
    agents: [tom],
    send,
  } = await openIntake(['Tom']);
  expect((await tom.get('team', team.id)).intakeKey).toBeNull();
  expect((await tom.call('/teams/intake-key', {})).status).toBe(403);

  const { intakeKey } = await lead.ok('/teams/intake-key', {});
  expect((await send({ email: 'ana@example.com' })).status).toBe(404);
  expect(
    (await fetch(`${server.url}/inquiry/${intakeKey}`)).headers.get('x-frame-options'),
  ).toBeNull();
  await lead.apply(edits.update('team', team.id, { intakeEnabled: false }));
  expect((await fetch(`${server.url}/inquiry/${intakeKey}`)).status).toBe(404);
});

test('a known customer is neither changed nor revealed, and keeps their agent', async () => {
  const {
    team,
    lead,
    agents: [tom],
    send,
  } = await openIntake(['Tom']);
  await lead.apply(edits.add('team', team.id, { outOfRotation: [tom.id] }));
  const campaignId = await lead.create('campaign', { name: 'Spring' });
  await tom.logRequest({ customer: { phones: ['+447700900123'] } });
  const customers = await lead.list('customer');

  const answer = await send({
    phone: '07700 900123',
    email: 'ana@example.com',
    description: 'A garden',
    campaignId,
  });
  expect(answer.body).toEqual({});
  expect(await lead.list('customer')).toEqual(customers);
  expect(await tom.list('request')).toContainEqual(
    expect.objectContaining({
      campaignId,
      description: 'A garden\n\nSent by Ana Visitor, +447700900123, ana@example.com',
    }),
  );
});

test('a double submit makes one request, and a script in the trap makes none', async () => {
  const { lead, send } = await openIntake();
  const entry = { email: 'ana@example.com' };
  const answers = await Promise.all([
    send(entry),
    send(entry),
    send({ email: 'bot@example.com', leaveEmpty: 'x' }),
  ]);
  expect(answers.map(({ status }) => status)).toEqual([200, 200, 200]);
  expect(await lead.list('request')).toHaveLength(1);
});

test('100 entries at once are spread evenly over those ticked', async () => {
  const { team, lead, agents, send } = await openIntake(['Tom', 'Eve']);
  await lead.apply(edits.add('team', team.id, { outOfRotation: [lead.id] }));
  const client = newClient();
  await Promise.all(
    Array.from({ length: 100 }, (_, index) =>
      send({ email: `visitor${index}@example.com` }, client),
    ),
  );
  expect(countBy(await lead.list('request'), 'assigneeId')).toEqual({
    [agents[0].id]: 50,
    [agents[1].id]: 50,
  });

  const repeats = await Promise.all(
    Array.from({ length: 101 }, () => send({ email: 'visitor0@example.com' }, client)),
  );
  expect(countBy(repeats, 'status')).toEqual({ 200: 100, 429: 1 });
});

test('with nobody ticked an entry goes to a lead, who is alerted once if it waits', async () => {
  const {
    team,
    lead,
    agents: [tom],
    send,
  } = await openIntake(['Tom']);
  await lead.apply(
    edits.update('team', team.id, { outOfRotation: [lead.id, tom.id], responseMinutes: 2 }),
  );
  await Promise.all([send({ email: 'first@example.com' }), send({ email: 'second@example.com' })]);
  const [answered, waiting] = await lead.list('request');
  expect([answered.assigneeId, waiting.assigneeId]).toEqual([lead.id, lead.id]);
  await lead.apply(edits.update('request', answered.id, { status: 'contacted' }));

  async function alertedAfter(minutes) {
    server.skipAhead(minutes * MINUTE);
    await server.runJobs();
    return (await lead.list('notification'))
      .filter(({ kind }) => kind === 'request_waiting')
      .map(({ requestId }) => requestId);
  }
  expect([await alertedAfter(1), await alertedAfter(1), await alertedAfter(2)]).toEqual([
    [],
    [waiting.id],
    [waiting.id],
  ]);
});

test.each([
  ['new', 'reached', 'contacted'],
  ['new', 'no_answer', 'new'],
  ['won', 'reached', 'won'],
])('a %s request with a call logged as %s ends as %s', async (status, callOutcome, expected) => {
  const { lead } = await openOffice(server);
  const parentId = await lead.logRequest();
  await lead.apply(
    { ...edits.update('request', parentId, { status }), at: toInstant(Date.now() - MINUTE) },
    edits.create('note', randomUUID(), {
      parentType: 'request',
      parentId,
      callOutcome,
      text: 'Call',
    }),
  );
  expect((await lead.get('request', parentId)).status).toBe(expected);
});
