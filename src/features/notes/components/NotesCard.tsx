import { Card } from '@/components/Card';
import { ShowMore } from '@/components/ShowMore';
import { Text } from '@/components/Text';
import { useIsFilling, useLinked } from '@/sync/hooks';
import type { Note } from '@domain/records/note';
import { NoteComposer } from './NoteComposer';
import { NoteEntry } from './NoteEntry';

export function NotesCard(parent: Pick<Note, 'parentType' | 'parentId'>) {
  const notes = useLinked('note', 'parentId', parent.parentId);
  const isFilling = useIsFilling();
  return (
    <Card>
      <NoteComposer {...parent} />
      <ShowMore items={notes}>{(note) => <NoteEntry key={note.id} note={note} />}</ShowMore>
      {notes.length === 0 && (
        <Text ink="supporting">
          {isFilling
            ? 'Notes are still loading.'
            : 'No notes yet. Write down what was said while it is fresh.'}
        </Text>
      )}
    </Card>
  );
}
