import { onDay } from '@/features/appointments/schedule';
import { layOutDay } from '@/features/calendar/layOutDay';
import { MINUTE, toInstant } from '@domain/time';
import fc from 'fast-check';
import { expect, test, vi } from 'vitest';

vi.stubEnv('TZ', 'Europe/London');

const span = (start, end) => ({ startAt: toInstant(start), endAt: toInstant(end) });
const hoursOn = (day, ...spans) =>
  layOutDay(spans, day, 3).map(({ from, to }) => [from / 60, to / 60]);

test('an appointment that crosses midnight is on both days, and one that ends at it on one', () => {
  const late = span('2027-06-01T23:00+01:00', '2027-06-02T01:30+01:00');
  expect(hoursOn('2027-06-01', late)).toEqual([[23, 24]]);
  expect(hoursOn('2027-06-02', late)).toEqual([[0, 1.5]]);
  expect(onDay([span('2027-06-01T23:00+01:00', '2027-06-02T00:00+01:00')], '2027-06-02')).toEqual(
    [],
  );
});

test('on the days the clocks change, appointments keep to the wall clock and to their day', () => {
  expect(hoursOn('2027-03-28', span('2027-03-28T10:00+01:00', '2027-03-28T11:00+01:00'))).toEqual([
    [10, 11],
  ]);
  expect(hoursOn('2027-03-28', span('2027-03-29T00:15+01:00', '2027-03-29T01:00+01:00'))).toEqual(
    [],
  );
  expect(hoursOn('2027-10-31', span('2027-10-31T23:15Z', '2027-10-31T23:45Z'))).toEqual([
    [23.25, 23.75],
  ]);
  expect(hoursOn('2027-10-31', span('2027-10-31T01:45+01:00', '2027-10-31T01:15Z'))).toEqual([
    [1.75, 2.25],
  ]);
});

test('overlapping appointments share the width, and back-to-back ones do not', () => {
  const times = [
    ['09:00', '11:00'],
    ['09:30', '10:00'],
    ['10:00', '10:30'],
    ['11:00', '12:00'],
  ];
  const blocks = layOutDay(
    times.map(([start, end]) => span(`2027-01-11T${start}Z`, `2027-01-11T${end}Z`)),
    '2027-01-11',
    3,
  );
  expect(blocks.map(({ lane, lanes }) => `${lane + 1} of ${lanes}`)).toEqual([
    '1 of 2',
    '2 of 2',
    '2 of 2',
    '1 of 1',
  ]);
});

test('where the lanes run out, the last one stands for the rest', () => {
  const openHouse = Array.from({ length: 7 }, () => span('2027-01-11T09:00Z', '2027-01-11T10:00Z'));
  expect(layOutDay(openHouse, '2027-01-11', 3).map(({ items }) => items.length)).toEqual([1, 1, 5]);
});

test('no block ever covers another or leaves the grid', () => {
  const timings = fc.array(
    fc.tuple(fc.integer({ min: -120, max: 1500 }), fc.integer({ min: 1, max: 300 })),
  );
  fc.assert(
    fc.property(
      fc.constantFrom('2027-01-11', '2027-03-28', '2027-10-31'),
      timings,
      (day, minutes) => {
        const at = (minute) => Date.parse(day) + minute * MINUTE;
        const blocks = layOutDay(
          minutes.map(([start, length]) => span(at(start), at(start + length))),
          day,
          3,
        );
        const covers = (a, b) =>
          a !== b && a.from < b.to && b.from < a.to && (a.lane === b.lane || a.lanes !== b.lanes);
        return blocks.every(
          (a) =>
            a.from >= 0 && a.to <= 1440 && a.lane < a.lanes && !blocks.some((b) => covers(a, b)),
        );
      },
    ),
    { seed: 1, numRuns: 300 },
  );
});
