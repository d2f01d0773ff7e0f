import memoize from 'lodash/memoize.js';
import { HOUR, MINUTE } from './time';

// A wall-clock time is what clocks in a zone show, held as if it were UTC.
export const toWallClock = (time: number, timeZone: string) => time + offsetAt(time, timeZone);

// Twice, since the clocks may change between the first guess and the answer.
export const fromWallClock = (wall: number, timeZone: string) =>
  wall && wall - offsetAt(wall - offsetAt(wall, timeZone), timeZone);

const offsetFormat = memoize(
  (timeZone: string) => new Intl.DateTimeFormat('en', { timeZone, timeZoneName: 'longOffset' }),
);

function offsetAt(time: number, timeZone: string) {
  const [, sign, hours = 0, minutes = 0] =
    /GMT([+-])(\d+):(\d+)/.exec(offsetFormat(timeZone).format(time)) ?? [];
  return (sign === '-' ? -1 : 1) * (Number(hours) * HOUR + Number(minutes) * MINUTE);
}
