import { derivedId } from '../derivedId';
import { LIMITS } from '../limits';
import type { Deed } from '../sync/Deed';

// As much as a note holds, without parting the two halves of an emoji.
const NOTEFUL = new RegExp(`\\S[^]{0,${LIMITS.longText - 1}}(?![\\udc00-\\udfff])`, 'g');

/** A note by Keyturn itself, or several if it is long. The same `seed` gives the same ids. */
export function noteOnCustomer(deed: Deed, parentId: string, lines: string[], seed: string) {
  for (const [part, text] of (lines.join('\n').match(NOTEFUL) ?? []).entries()) {
    const id = derivedId(seed, 'note on', parentId, part);
    deed.create('note', { id, parentType: 'customer', parentId, text });
  }
}
