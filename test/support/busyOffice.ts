import { isLive } from '@domain/records';
import { REQUEST_STATUSES } from '@domain/records/request';
import { Draft } from '@domain/store/Draft';
import { RecordSet } from '@domain/store/RecordSet';
import { Deed } from '@domain/sync/Deed';
import { SHARED_EFFECTS } from '@domain/sync/sharedEffects';
import { DAY, HOUR, toInstant } from '@domain/time';
import orderBy from 'lodash/orderBy.js';
import times from 'lodash/times.js';
import { Dice } from '../../dev/Dice';
import { TEAM } from './Person';

const OPENING = Date.parse('2025-01-01');
export const NOW = OPENING + 200 * DAY;
export const WORDS = ['Zoë', 'Weiß', 'Garden', 'Okafor', 'Balcony', 'Łódź', 'Clifton'];

/** Enough records in memory for several stretches, and random changes to them. */
export function busyOffice(seed) {
  const dice = new Dice(seed);
  const teamId = dice.id();
  const memberIds = times(3, () => dice.id());
  const draft = new Draft(new RecordSet());
  let clock = OPENING;
  let isHistoryLate = false;

  const records = {
    get: (type, id) => draft.get(type, id),
    where: (type, field, value) =>
      draft.where(type, field, value).filter(({ at }) => !isHistoryLate || at !== toInstant(clock)),
    list: (type) =>
      orderBy(draft.where(type, 'teamId', teamId).filter(isLive), 'createdAt', 'desc'),
    isWhole: () => !isHistoryLate,
  };

  function deed() {
    const at = toInstant((clock += HOUR));
    const workspace = { records: draft, teamId, now: at, effects: SHARED_EFFECTS };
    return new Deed(workspace, { id: dice.id(), actorId: memberIds[0], at });
  }
  const anInstant = () => toInstant(OPENING + dice.int(0, 250) * DAY);
  const ids = { customer: [], request: [], task: [], appointment: [] };
  const valuesFor = {
    customer: () => ({ name: dice.pick(WORDS), ownerId: memberIds[0] }),
    request: () => ({
      transactionType: 'sale',
      currency: dice.pick(['GBP', 'EUR']),
      budgetMax: dice.pick([null, 900, 250_000]),
      description: dice.pick(WORDS),
      assigneeId: dice.pick(memberIds),
      status: dice.pick(REQUEST_STATUSES),
      lostReason: 'Over budget',
      followUpAt: dice.chance(0.3) ? anInstant() : null,
    }),
    task: () => ({
      title: 'Call',
      creatorId: memberIds[0],
      assigneeId: dice.pick(memberIds),
      dueAt: dice.chance(0.9) ? anInstant() : null,
      done: dice.chance(0.5),
    }),
    appointment: (startAt = toInstant(clock - dice.int(0, 10) * DAY)) => ({
      ownerId: dice.pick(memberIds),
      outcome: dice.pick(['held', 'no_show']),
      startAt,
      endAt: toInstant(Date.parse(startAt) + HOUR),
    }),
  };
  const parentFor = {
    request: () => ({ customerId: dice.pick(ids.customer) }),
    appointment: () => ({ requestId: dice.pick(ids.request) }),
  };
  const create = (type) =>
    ids[type].push(deed().create(type, { ...valuesFor[type](), ...parentFor[type]?.() }).id);
  const update = (type) => deed().update(type, dice.pick(ids[type]), valuesFor[type]());

  deed().create('team', { ...TEAM, id: teamId });
  for (const [type, count] of Object.entries({
    customer: 300,
    request: 1200,
    task: 300,
    appointment: 300,
  }))
    times(count, () => create(type));
  times(600, () => update('request'));

  /** Checks twice for each change: before its history has arrived, and after. */
  function keepChanging(check) {
    const binnedId = dice.pick(ids.request);
    const aType = () => dice.pick([...Object.keys(ids), 'request', 'request']);
    for (let made = 0; made < 40; made++) {
      if (dice.chance(0.1)) deed()[dice.pick(['delete', 'restore'])]('request', binnedId);
      else dice.pick([create, update, update])(aType());
      for (isHistoryLate of [true, false]) check();
    }
  }

  return { records, dice, memberIds, anInstant, keepChanging };
}
