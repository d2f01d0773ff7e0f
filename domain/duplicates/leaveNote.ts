import { derivedId } from '../derivedId';
import { LIMITS } from '../limits';
import type { Note } from '../records/note';
import type { Deed } from '../sync/Deed';

// As much as a note holds, without parting the two halves of an emoji.
const NOTEFUL = new RegExp(`\\S[^]{0,${LIMITS.longText - 1}}(?![\\udc00-\\udfff])`, 'g');

/** A note by Keyturn itself, or several if it is long. The same `seed` gives the same ids. */
export function leaveNote(
  deed: Deed,
  parent: Pick<Note, 'parentType' | 'parentId'>,
  lines: readonly string[],
  seed: string,
) {
  for (const [part, text] of (lines.join('\n').match(NOTEFUL) ?? []).entries()) {
    deed.create('note', { ...parent, id: derivedId(seed, parent.parentId, part), text });
  }
}
