import compact from 'lodash/compact.js';
import { VALUE_SEPARATOR } from '../files/Table';

const STRONG_SEPARATOR = VALUE_SEPARATOR.trim();
const SEPARATOR = /[,;|\n]/;

export const splitList = (cell: string) =>
  compact(
    cell
      .split(cell.includes(STRONG_SEPARATOR) ? STRONG_SEPARATOR : SEPARATOR)
      .map((value) => value.trim()),
  );

/** So that `splitList` gives the values back, even one with a comma in it. */
export const joinList = (values: readonly string[]) =>
  values.some((value) => SEPARATOR.test(value))
    ? `${values.join(VALUE_SEPARATOR)} ${STRONG_SEPARATOR}`
    : values.join(', ');
