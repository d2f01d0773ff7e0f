import { randomUUID } from 'node:crypto';
import { formatSpan, periodFor } from '@/components/period/periods';
import { standingsFor } from '@/features/league/standings';
import { activityIn, activityOf, entriesOf } from '@/features/performance/activity';
import { FIGURES, textOf } from '@/features/performance/figures';
import { originReport } from '@/features/performance/originReport';
import { trendOf } from '@/features/performance/trendOf';
import { spreadOf } from '@/features/questions/analyseAnswers';
import { isLive } from '@domain/records';
import { Draft } from '@domain/store/Draft';
import { RecordSet } from '@domain/store/RecordSet';
import { Deed } from '@domain/sync/Deed';
import { SHARED_EFFECTS } from '@domain/sync/sharedEffects';
import mapValues from 'lodash/mapValues.js';
import { expect, test } from 'vitest';
import { TEAM } from '../support/Person';

const [teamId, tom, priya] = [randomUUID(), randomUUID(), randomUUID()];
const on = (day, time = '09:00') => new Date(`2025-${day}T${time}`);
const instant = (day, time = undefined) => on(day, time).toISOString();
const NOW = on('04-10').getTime();
const MARCH = periodFor('lastMonth', NOW);

const draft = new Draft(new RecordSet());
const records = Object.assign(draft, {
  list: (type) => draft.where(type, 'teamId', teamId).filter(isLive),
  isWhole: () => true,
});

function deed(day, time = undefined) {
  const at = instant(day, time);
  return new Deed(
    { records, teamId, now: at, effects: SHARED_EFFECTS },
    { id: randomUUID(), actorId: tom, at },
  );
}

deed('01-01').create('team', { ...TEAM, id: teamId });
const customer = deed('01-01').create('customer', { name: 'Maya', ownerId: tom });
const spring = deed('02-01').create('campaign', { name: 'Spring', cost: 900, currency: 'GBP' });
deed('02-01').create('campaign', { name: 'Radio', cost: 500, currency: 'GBP' });

function request(day, fields, ...moves) {
  const { id } = deed(day).create('request', {
    customerId: customer.id,
    transactionType: 'sale',
    currency: 'GBP',
    ...fields,
  });
  for (const [status, ...when] of moves)
    deed(...when).update('request', id, { status, lostReason: 'Over budget' });
  return id;
}

// Tom has the three requests that Spring brought. Two came in March, after 10 and 30 minutes.
const toms = { assigneeId: tom, source: 'portal', campaignId: spring.id };
request(
  '03-03',
  { ...toms, commission: 3000 },
  ['contacted', '03-03', '09:10'],
  ['offer', '03-10'],
  ['won', '03-20'],
);
request('03-05', toms, ['contacted', '03-05', '09:30'], ['offer', '03-12'], ['lost', '03-15']);
request('02-10', { ...toms, currency: 'EUR', commission: 1000 }, ['won', '03-04']);

// Priya has two that count: one reached after two hours, whose win was taken back, and one unanswered.
const priyas = { assigneeId: priya, source: 'phone' };
const requestId = request(
  '03-07',
  { ...priyas, followUpAt: instant('04-01') },
  ['appointment_set', '03-07', '11:00'],
  ['won', '03-09'],
  ['appointment_set', '03-10'],
);
request('03-31', priyas);
request('03-08', { ...priyas, status: 'won', importId: randomUUID() });
deed('03-09').delete('request', request('03-08', priyas, ['won', '03-09']));

for (const outcome of ['held', 'no_show']) {
  deed('03-09').create('appointment', {
    requestId,
    outcome,
    ownerId: priya,
    startAt: instant('03-08'),
    endAt: instant('03-08', '10:00'),
  });
}

// One task on time, one late, one never done, and two that cannot be judged.
for (const [due, done] of [
  ['03-10', '03-09'],
  ['03-10', '03-11'],
  ['03-12'],
  [null, '03-09'],
  ['05-01'],
]) {
  const { id } = deed('03-01').create('task', {
    title: 'Call',
    assigneeId: tom,
    creatorId: tom,
    dueAt: due && instant(due),
  });
  if (done) deed(done).update('task', id, { done: true });
}

const entries = entriesOf(activityIn(records, MARCH, NOW));
const figuresOf = (some) =>
  Object.values(FIGURES).map((figure) => textOf(figure, activityOf(some)));

test('a small office gives the figures worked out on paper', () => {
  const own = (id) => entriesOf(activityIn(records, MARCH, NOW, id));
  // Requests, first contact, appointments, offers, wins, conversion, tasks, overdue.
  expect(figuresOf(entries)).toEqual(['4', '30 min', '1', '2', '2', '67%', '33%', '1']);
  expect(figuresOf(own(tom))).toEqual(['2', '20 min', '0', '2', '2', '67%', '33%', '0']);
  expect(figuresOf(own(priya))).toEqual(['2', '2 h', '1', '0', '0', '–', '–', '1']);
  // What is overdue is about the present, whatever the period.
  expect(figuresOf(entriesOf(activityIn(records, MARCH.previous, NOW)))).toEqual([
    '1',
    '22 days',
    '0',
    '0',
    '0',
    '–',
    '–',
    '1',
  ]);
  expect(figuresOf([])).toEqual(['0', '–', '0', '0', '0', '–', '–', '0']);
});

test('the funnel and the trend place each request once', () => {
  const received = activityOf(entries)('request');
  expect(received.map(({ stage }) => stage).sort()).toEqual([0, 2, 3, 4]);
  const counts = (span) =>
    trendOf(received, span)
      .map((part) => part.entries.length)
      .join('');
  expect(counts(MARCH)).toBe('0010101000000000000000000000001');
  expect(counts(periodFor({ first: on('01-15'), last: on('09-02') }, NOW))).toBe('004000000');
});

test('reports share out a campaign’s cost, and keep currencies apart', () => {
  const report = (origin) =>
    Object.fromEntries(
      originReport(records, activityOf(entries), origin, MARCH).map((row) => [
        row.name,
        [textOf(FIGURES.conversion, row.activity), row.commission, row.cost, row.costPerWin],
      ]),
    );
  const fromSpring = ['67%', { GBP: 3000, EUR: 1000 }, { GBP: 600 }, { GBP: 300 }];
  const nothing = ['–', {}, {}, {}];
  expect(report('campaign')).toEqual({
    Spring: fromSpring,
    Radio: ['–', {}, { GBP: 500 }, {}],
    'No campaign': nothing,
  });
  expect(report('source')).toEqual({ Portal: fromSpring, 'Phone call': nothing });
});

test('a period is compared with as long a one before it', () => {
  const choices = {
    week: 'week',
    thisMonth: 'thisMonth',
    oneDay: { first: on('03-02', '18:00'), last: on('03-02') },
  };
  expect(mapValues(choices, (choice) => formatSpan(periodFor(choice, NOW).previous))).toEqual({
    week: '28 Mar – 3 Apr 2025',
    thisMonth: '1 Mar – 10 Mar 2025',
    oneDay: '1 Mar 2025',
  });
});

test('members with equal points share a rank', () => {
  const members = ['a', 'b', 'c', 'd'].map((id) => ({ id, name: id, createdAt: instant('01-10') }));
  const scores = Object.entries({ a: 5, b: 30, c: 30 }).map(([userId, points]) => ({
    userId,
    points,
    month: '2025-03',
  }));
  expect(standingsFor('2025-03', scores, members, 'UTC').map(({ id, rank }) => id + rank)).toEqual([
    'b1',
    'c1',
    'a3',
    'd4',
  ]);
});

test('many different numbers are charted as ranges', () => {
  const bars = (...values) =>
    spreadOf(
      { type: 'number' },
      values.map((value) => ({ value: String(value) })),
    ).map(({ label, items }) => `${label}: ${items.length}`);
  expect(bars(10, 2, 2)).toEqual(['2: 2', '10: 1']);
  expect(bars(0, 4, 9, 12, 31, 38, 55, 60)).toEqual([
    '0 – 9: 3',
    '12: 1',
    '31 – 38: 2',
    '55 – 60: 2',
  ]);
});
