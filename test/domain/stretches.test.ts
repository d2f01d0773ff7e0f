import { isWithin } from '@/components/period/periods';
import { boardColumns } from '@/features/board/boardColumns';
import { isFollowUpOverdue } from '@/features/followUps/followUpState';
import { activityIn, entriesOf } from '@/features/performance/activity';
import { requestEntries } from '@/features/performance/requestEntries';
import { searchRequests } from '@/features/requests/searchRequests';
import { perStretch } from '@/utils/perStretch';
import { appointmentAward, taskAward } from '@domain/league/awards';
import { movesIn } from '@domain/requests/milestones';
import { formatShortMoney } from '@domain/text/formatMoney';
import { fold } from '@domain/text/search';
import { toInstant } from '@domain/time';
import fc from 'fast-check';
import difference from 'lodash/difference.js';
import filter from 'lodash/filter.js';
import orderBy from 'lodash/orderBy.js';
import sumBy from 'lodash/sumBy.js';
import times from 'lodash/times.js';
import { describe, expect, test } from 'vitest';
import { busyOffice, NOW, WORDS } from '../support/busyOffice';

const eachStretch = perStretch((records) => records);
const stretchesOf = (list) => [...eachStretch(list)];

test('stretches make up their list, and only those around a change are new', () => {
  const splices = fc.array(fc.tuple(fc.nat(), fc.nat(3), fc.nat(3)), { maxLength: 20 });
  const holds = fc.property(fc.nat(9000), splices, (length, changes) => {
    let list = times(length, () => ({}));
    for (const [place, removed, added] of changes) {
      const before = stretchesOf(list);
      list = list.toSpliced(place % (list.length + 1), removed, ...times(added, () => ({})));
      const joined = stretchesOf(list).flat();
      expect(joined.length).toBe(list.length);
      expect(joined.every((record, index) => record === list[index])).toBe(true);
      expect(difference(stretchesOf(list), before).flat().length).toBeLessThan(1500);
    }
  });
  fc.assert(holds, { seed: 1, numRuns: 50 });
});

test('a list that grows one record at a time stays in few stretches', () => {
  let list = [];
  while (list.length < 3000) stretchesOf((list = [{}, ...list]));
  expect(stretchesOf(list).length).toBeLessThan(15);
});

describe.each([1, 2])('as the office of seed %i changes', (seed) => {
  test('its figures equal a count from scratch, even if history arrives late', () => {
    const { records, dice, memberIds, anInstant, keepChanging } = busyOffice(seed);
    keepChanging(() => {
      const [from, to] = [dice.chance(0.3) ? '' : anInstant(), anInstant()].sort();
      const userId = dice.pick([undefined, undefined, ...memberIds]);
      expect(linesOf(entriesOf(activityIn(records, { from, to }, NOW, userId)))).toEqual(
        linesOf(
          recount(records, { from, to }).filter((entry) => !userId || entry.userId === userId),
        ),
      );
    });
  });

  test('the board holds each request once, with the latest changes on top', () => {
    const { records, anInstant, keepChanging } = busyOffice(seed);
    keepChanging(() => {
      const [requests, since] = [records.list('request'), anInstant()];
      for (const column of boardColumns(requests, since)) {
        const held = requests.filter(({ status }) => status === column.status);
        const totalIn = (currency) =>
          formatShortMoney(sumBy(filter(held, { currency }), 'budgetMax'), currency);
        expect(column.requests).toEqual(
          orderBy(held, ({ updatedAt }) => (updatedAt >= since ? updatedAt : ''), 'desc'),
        );
        expect(column.value).toBe(`${totalIn('EUR')} · ${totalIn('GBP')}`);
      }
    });
  });

  test('a search finds what reading each request and its customer would', () => {
    const { records, dice, keepChanging } = busyOffice(seed);
    let found = 0;
    keepChanging(() => {
      const words = times(dice.int(1, 2), () => dice.pick(WORDS));
      const requests = records.list('request');
      const expected = requests.filter(({ description, customerId }) => {
        const text = `${description} ${records.get('customer', customerId).name}`;
        return words.every((word) => text.includes(word));
      });
      expect(searchRequests(requests, fold(words.join(' ')), records)).toEqual(expected);
      found += expected.length;
    });
    expect(found).toBeGreaterThan(0);
  });
});

const linesOf = (entries) =>
  entries
    .map(({ kind, recordId, userId, at, wait, stage, request }) =>
      [kind, recordId, userId, at, wait, stage, request?.description].join(),
    )
    .sort();

function recount(records, span) {
  const ofRequests = records
    .list('request')
    .flatMap((request) =>
      requestEntries(request, movesIn(records.where('historyEvent', 'requestId', request.id))),
    );
  const ofTasks = records
    .list('task')
    .filter(({ dueAt, done }) => dueAt && (done || dueAt < toInstant(NOW)))
    .map(
      (task) =>
        taskAward(task) ?? {
          kind: 'lateTask',
          recordId: task.id,
          userId: task.assigneeId,
          at: task.dueAt,
        },
    );
  const others = [...ofTasks, ...records.list('appointment').map(appointmentAward)]
    .filter(Boolean)
    .map((award) => ({ ...award, at: Date.parse(award.at) }));
  return [...ofRequests, ...others].filter(({ kind, request, at }) =>
    kind === 'overdue' ? isFollowUpOverdue(request, NOW) : isWithin(span, toInstant(at)),
  );
}
