import { isLead } from '@domain/access';
import { id } from '@domain/fields';
import type { Slot } from '@domain/transfer/slots';
import compact from 'lodash/compact.js';
import uniq from 'lodash/uniq.js';
import type { Office } from './Office';
import type { RowReader } from './RowReader';

export const NOT_A_MEMBER = 'is not one of the team';
export const NOT_A_DATE = 'was not understood as a date';
export const NOT_AN_AMOUNT = 'is not an amount';

export const readId = (text: string) => id.safeParse(text).data;

export function readCreatedAt(row: RowReader, { readDate, now }: Office) {
  const inThePast = (text: string) => [readDate(text)].find((date) => date && date <= now);
  return row.read('createdAt', inThePast, `${NOT_A_DATE} in the past`) ?? now;
}

/** What an agent imports is theirs, as what they type is. A lead may name anyone. */
export function readOwnerId(row: RowReader, { member, findMember }: Office) {
  const owner = isLead(member)
    ? row.read('ownerId', findMember, NOT_A_MEMBER)
    : row.read(
        'ownerId',
        (name) => [findMember(name)].find((named) => named?.id === member.id),
        'is not you, and only a lead can import for others',
      );
  return (owner ?? member).id;
}

/** From the amounts' own signs and headers, and the currency column. Else it is the team's. */
export function readCurrency(row: RowReader, office: Office, amounts: Slot[]) {
  const stated = row.read('currency', office.readCurrency, 'is not a currency');
  if (!stated && row.values('currency').length > 0) row.refuse('Use a three-letter currency code');

  const signs = amounts
    .flatMap((slot) => row.values(slot))
    // Many currencies write $, so it contradicts none that is stated.
    .map(({ value, header }) =>
      [value, header].map((text) => (stated ? text.replace('$', '') : text)),
    )
    .map((texts) => texts.map(office.readCurrency).find(Boolean));
  const named = uniq(compact([stated, ...signs]));
  if (named.length > 1) row.refuse(`This row mixes ${named.join(' and ')}`);
  return named[0] ?? office.team.currency;
}
