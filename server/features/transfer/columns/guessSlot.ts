import { slotLabel, slotsOf, type TransferKind } from '@domain/transfer/slots';
import memoize from 'lodash/memoize.js';
import { byWords, lettersOf } from '../values/words';
import { HEADER_WORDS } from './headerWords';

const guesserFor = memoize((kind: TransferKind) => {
  const ours = new Map(slotsOf(kind).map((slot) => [lettersOf(slotLabel(kind, slot)), slot]));
  const theirs = byWords(HEADER_WORDS[kind]);
  return (header: string) => ours.get(lettersOf(header)) ?? theirs(header);
});

export function guessSlot(kind: TransferKind, header: string) {
  const guess = guesserFor(kind);
  return guess(header) ?? guess(header.replace(/[([][^([]*$| [A-Z]{2,3}$/, ''));
}
