import { randomUUID } from 'node:crypto';
import { tierFor } from '@domain/league/points';
import { REQUEST_STATUSES } from '@domain/records/request';
import { edits } from '@domain/sync/edits';
import { DAY, HOUR, MINUTE, toInstant } from '@domain/time';
import fc from 'fast-check';
import chunk from 'lodash/chunk.js';
import { expect, test } from 'vitest';
import { openOffice } from '../support/Person';
import { serverForFile } from '../support/serverForFile';

const server = await serverForFile();

const madeAt = (time, edit) => ({ ...edit, at: toInstant(time) });
const move = (id, status) => edits.update('request', id, { status, lostReason: 'No response' });
const pointsOf = async (person) =>
  (await person.list('leagueScore'))
    .filter(({ userId }) => userId === person.id)
    .reduce((sum, { points }) => sum + points, 0);

test('tiers begin at 100, 250 and 500 points', () => {
  expect([0, 99, 100, 249, 250, 499, 500].map(tierFor).join(' ')).toBe(
    'bronze bronze silver silver gold gold platinum',
  );
});

test('a win earns its assignee 30 until it is taken back, and colleagues see only counts', async () => {
  const {
    lead,
    agents: [tom, priya],
  } = await openOffice(server, ['Tom', 'Priya']);
  const id = await tom.logRequest();
  await lead.apply(move(id, 'won'));
  expect(await priya.list('leagueScore')).toEqual([
    expect.objectContaining({ userId: tom.id, points: 32, breakdown: { request: 1, won: 1 } }),
  ]);
  expect(JSON.stringify(await priya.pull())).not.toContain(id);

  await tom.apply(move(id, 'new'));
  expect(await pointsOf(tom)).toBe(2);

  const { cursor } = await priya.pull();
  await tom.apply(move(id, 'contacted'), edits.update('request', id, { targetArea: 'Easton' }));
  expect((await priya.pull(cursor)).records).toEqual({});

  await tom.apply(move(id, 'offer'), move(id, 'won'));
  expect(await pointsOf(tom)).toBe(42);
});

test('a win that waited offline goes to whoever held the request then', async () => {
  const { lead, agents } = await openOffice(server, ['Tom', 'Priya']);
  const [tom, priya] = agents;
  const id = await tom.logRequest();
  const win = madeAt(server.clock(), move(id, 'won'));
  server.skipAhead(MINUTE);
  await lead.apply(edits.update('request', id, { assigneeId: priya.id, sharedWith: [tom.id] }));
  await tom.apply(win);
  expect([await pointsOf(tom), await pointsOf(priya)]).toEqual([32, 0]);
});

test('imported and purged records score nothing, nor does someone who was erased', async () => {
  const { team, lead } = await openOffice(server);
  const customerId = await lead.create('customer', { name: 'Maya' });
  const fields = { customerId, transactionType: 'sale', currency: 'GBP', assigneeId: lead.id };

  const imported = await server.act(team.id, (deed) =>
    deed.create('request', { ...fields, importId: randomUUID() }),
  );
  await lead.apply(move(imported.id, 'won'));
  const purged = await lead.create('request', { ...fields, status: 'won' });
  expect(await pointsOf(lead)).toBe(32);
  await server.act(team.id, (deed) => deed.purge('request', purged));
  expect(await lead.list('leagueScore')).toEqual([]);

  const gone = await server.act(team.id, (deed) =>
    deed.create('user', { name: 'Former member', email: '', role: 'agent' }),
  );
  const { id } = await server.act(team.id, (deed) =>
    deed.create('request', { ...fields, assigneeId: gone.id }),
  );
  await server.act(team.id, (deed) => deed.update('request', id, { assigneeId: lead.id }));
  await lead.apply(move(id, 'won'));
  expect(await lead.list('leagueScore')).toMatchObject([{ userId: lead.id, points: 30 }]);
});

test.each([
  ['Pacific/Auckland', '2025-01-31T11:00:00Z', { '2025-01': 32 }],
  ['America/Los_Angeles', '2025-02-01T08:00:00Z', { '2025-02': 32 }],
])(
  'a month ends at midnight in %s, and follows a change of zone',
  async (timeZone, midnight, inUtc) => {
    const { team, lead } = await openOffice(server, [], { timeZone });
    const byMonth = async () =>
      Object.fromEntries(
        (await lead.list('leagueScore')).map(({ month, points }) => [month, points]),
      );
    const customerId = await lead.create('customer', { name: 'Maya' });
    const id = randomUUID();
    await lead.apply(
      madeAt(
        Date.parse(midnight) - 1,
        edits.create('request', id, { customerId, transactionType: 'sale' }),
      ),
      madeAt(midnight, move(id, 'won')),
    );
    expect(await byMonth()).toEqual({ '2025-01': 2, '2025-02': 30 });
    await lead.apply(edits.update('team', team.id, { timeZone: 'UTC' }));
    expect(await byMonth()).toEqual(inUtc);
  },
);

const START = Date.parse('2025-01-31T00:00:00Z');
const HOURS_AHEAD = { UTC: 0, 'Asia/Tokyo': 9, 'Pacific/Honolulu': -10 };

const anyStep = fc.record({
  deed: fc.constantFrom(
    'move',
    'move',
    'move',
    'assign',
    'delete',
    'restore',
    'restore',
    'hold',
    'tick',
    'zone',
  ),
  request: fc.nat(1),
  member: fc.nat(2),
  status: fc.constantFrom(...REQUEST_STATUSES, 'offer', 'won'),
  zone: fc.constantFrom(...Object.keys(HOURS_AHEAD)),
  on: fc.boolean(),
  hoursOffline: fc.constantFrom(0, 0, 0, 5, 20),
});

/** The rules followed step by step for one request, its appointment and its task, with no history. */
class Tally {
  ids = { request: randomUUID(), appointment: randomUUID(), task: randomUUID() };
  stamps = {};
  status = 'new';
  deleted = false;

  constructor(
    public assigneeId,
    readonly leadId,
  ) {
    this.awards = { request: [assigneeId, START - DAY, 2] };
  }

  opening(customerId) {
    const { request: requestId, appointment, task } = this.ids;
    return [
      edits.create('request', requestId, {
        customerId,
        transactionType: 'sale',
        assigneeId: this.assigneeId,
      }),
      edits.create('appointment', appointment, {
        requestId,
        ownerId: this.leadId,
        startAt: toInstant(START - DAY),
        endAt: toInstant(START - 23 * HOUR),
      }),
      edits.create('task', task, { title: 'Call back', dueAt: toInstant(START + 30 * HOUR) }),
    ].map((edit) => madeAt(START - DAY, edit));
  }

  isLatest(field, at) {
    this.stamps[field] = Math.max(at, this.stamps[field] ?? 0);
    return this.stamps[field] === at;
  }

  move({ status }, at) {
    if (this.isLatest('status', at) && status !== this.status) {
      this.status = status;
      this.awards.won = status === 'won' && [this.assigneeId, at, 30];
      if (status === 'offer') this.awards.offer ||= [this.assigneeId, at, 10];
      if (!['offer', 'won', 'lost'].includes(status)) this.awards.offer = false;
    }
    return move(this.ids.request, status);
  }

  assign({ assigneeId }, at) {
    if (this.isLatest('assignee', at)) this.assigneeId = assigneeId;
    return edits.update('request', this.ids.request, { assigneeId });
  }

  delete(_step, at) {
    if (this.isLatest('deleted', at)) this.deleted = true;
    return edits.delete('request', this.ids.request);
  }

  restore(_step, at) {
    if (this.isLatest('deleted', at)) this.deleted = false;
    return edits.restore('request', this.ids.request);
  }

  hold({ on }, at) {
    if (this.isLatest('outcome', at)) this.awards.held = on && [this.leadId, START - DAY, 5];
    return edits.update('appointment', this.ids.appointment, { outcome: on ? 'held' : 'no_show' });
  }

  tick({ on }, at) {
    if (this.isLatest('done', at)) this.doneAt = on && (this.doneAt || at);
    return edits.update('task', this.ids.task, { done: on });
  }

  earned() {
    const task = this.doneAt && this.doneAt <= START + 30 * HOUR && [this.leadId, this.doneAt, 3];
    return [task, ...(this.deleted ? [] : Object.values(this.awards))].filter(Boolean);
  }
}

test('after any run of deeds, early or late, the scores equal an independent recount', async () => {
  const { team, lead, agents } = await openOffice(server, ['Tom', 'Priya'], { timeZone: 'UTC' });
  const members = [lead, ...agents];
  const customerId = await lead.create('customer', { name: 'Maya' });
  const everyTally = [];
  let timeZone = 'UTC';

  async function play(steps, perPush) {
    const tallies = agents.map(({ id }) => new Tally(id, lead.id));
    everyTally.push(...tallies);
    const changes = tallies.flatMap((tally) => tally.opening(customerId));
    for (const [index, step] of steps.entries()) {
      const at = START + (2 * index - step.hoursOffline) * HOUR + index;
      const details = { ...step, assigneeId: members[step.member].id };
      if (step.deed === 'zone')
        changes.push(edits.update('team', team.id, { timeZone: (timeZone = step.zone) }));
      else changes.push(madeAt(at, tallies[step.request][step.deed](details, at)));
    }
    for (const push of chunk(changes, perPush)) await lead.apply(...push);

    const recount = {};
    for (const [userId, at, points] of everyTally.flatMap((tally) => tally.earned())) {
      const key = `${userId} ${toInstant(at + HOURS_AHEAD[timeZone] * HOUR).slice(0, 7)}`;
      recount[key] = (recount[key] ?? 0) + points;
    }
    const scores = await agents[0].list('leagueScore');
    expect(
      Object.fromEntries(scores.map(({ userId, month, points }) => [`${userId} ${month}`, points])),
    ).toEqual(recount);
  }

  const runs = fc.asyncProperty(
    fc.array(anyStep, { minLength: 15, maxLength: 30 }),
    fc.integer({ min: 2, max: 12 }),
    play,
  );
  await fc.assert(runs, { seed: 6, numRuns: 20, endOnFailure: true });
});
