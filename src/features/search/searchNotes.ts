import { nameRequest } from '@/features/requests/nameRequest';
import type { RecordView } from '@/sync/SyncState';
import { formatDay } from '@/utils/dates';
import { searchBy } from '@/utils/searchBy';
import type { Note } from '@domain/records/note';
import { fold, matcherFor } from '@domain/text/search';

const WORDS_BEFORE = 4;
const WORDS_SHOWN = 30;

export const searchNotes = searchBy(({ text }: Note) => fold(text));

export function describeNote(note: Note, records: RecordView, query: string) {
  const { parentType, parentId, text, createdAt } = note;
  const parent =
    parentType === 'request'
      ? nameRequest(records, parentId)
      : records.get('customer', parentId)?.name;
  return {
    title: excerpt(text, query),
    detail: [parent, formatDay(createdAt)].filter(Boolean).join(' · '),
    path: `/${parentType}s/${parentId}?tab=notes`,
  };
}

/** Starts just before the first word that matches, so that it shows why the note was found. */
function excerpt(text: string, query: string) {
  const words = text.split(/\s+/);
  const matches = matcherFor(query.trim().split(/\s+/)[0] ?? '');
  const from = Math.max(0, words.findIndex((word) => matches(fold(word))) - WORDS_BEFORE);
  return (from > 0 ? '…' : '') + words.slice(from, from + WORDS_SHOWN).join(' ');
}
