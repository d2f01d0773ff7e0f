import { z } from 'zod';
import type { Fields } from '../records/RecordRules';
import { parsePhone } from '../text/phone';
import { DAY, toInstant } from '../time';
import { fromWallClock } from '../wallClock';
import type { Change } from './change';
import type { Deed } from './Deed';

// The app's forms send values as they are stored. Other programs may pass on what a person typed.

const E164 = /^\+\d+$/;

/** Reads the phone, or phones, in `field` as numbers of the team's country. */
export function readPhones(change: Change, deed: Deed, field: string): Change {
  const readOne = (value: unknown) =>
    typeof value === 'string' && !E164.test(value)
      ? (parsePhone(value, deed.require('team', deed.teamId).country) ?? value)
      : value;
  const read = (value: unknown) => (Array.isArray(value) ? value.map(readOne) : readOne(value));
  const within = <Part extends Fields>(part: Part | undefined) =>
    part?.[field] ? { ...part, [field]: read(part[field]) } : part;

  const { set, add, remove } = change;
  return { ...change, set: within(set), add: within(add), remove: within(remove) };
}

const dateAlone = z.iso.date();

/** Reads a date alone in `field` as the last moment of that day in the team's zone. */
export function readDeadline(change: Change, deed: Deed, field: string): Change {
  const date = dateAlone.safeParse(change.set?.[field]).data;
  if (!date) return change;
  const { timeZone } = deed.require('team', deed.teamId);
  const end = toInstant(fromWallClock(Date.parse(date) + DAY - 1, timeZone));
  return { ...change, set: { ...change.set, [field]: end } };
}
