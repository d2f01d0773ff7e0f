import { ActionMenu, deleteAction } from '@/components/ActionMenu';
import { Inset } from '@/components/Card';
import { FormSheet } from '@/components/form/FormSheet';
import { TextField } from '@/components/form/TextField';
import { useZodForm } from '@/components/form/useZodForm';
import { Column, Inline } from '@/components/layout';
import { openSheet } from '@/components/overlays';
import { Sheet } from '@/components/Sheet';
import { Text } from '@/components/Text';
import { useMemberName, useSave, usePermissions } from '@/sync/hooks';
import { useDelete } from '@/sync/useDelete';
import { WaitingMark } from '@/sync/WaitingMark';
import { formatDayAndTime } from '@/utils/dates';
import { noteText, type Note } from '@domain/records/note';
import { edits } from '@domain/sync/edits';
import { StyleSheet } from 'react-native';
import { z } from 'zod';

export function NoteEntry({ note }: { note: Note }) {
  const author = useMemberName(note.authorId);
  const { mayEdit, mayDelete } = usePermissions('note', note);
  const remove = useDelete();
  const correct = () => openSheet((close) => <CorrectionSheet note={note} onClose={close} />);
  const showHistory = () => openSheet((close) => <NoteHistorySheet note={note} onClose={close} />);

  return (
    <Inset role="article" aria-label={`Note by ${author}`} style={styles.entry}>
      <Column gap={4} grow>
        <Text selectable>{note.text}</Text>
        <Inline gap={6}>
          <Text
            variant="secondary"
            ink="supporting"
          >{`${author} · ${formatDayAndTime(note.createdAt)}${note.editedAt ? ' · edited' : ''}`}</Text>
          <WaitingMark recordId={note.id} />
        </Inline>
      </Column>
      <ActionMenu
        label="Note actions"
        variant="plain"
        actions={[
          mayEdit && { label: 'Correct', icon: 'create', onPress: correct },
          note.revisions.length > 0 && {
            label: 'Note history',
            icon: 'time',
            onPress: showHistory,
          },
          mayDelete && deleteAction(() => remove('note', note.id)),
        ]}
      />
    </Inset>
  );
}

const correction = z.object({ text: noteText });

function CorrectionSheet({ note, onClose }: { note: Note; onClose(): void }) {
  const save = useSave();
  const form = useZodForm(correction, { text: note.text }, async (values) => {
    await save(...edits.changedSince('note', note, values));
    onClose();
  });
  return (
    <FormSheet title="Correct this note" form={form} onClose={onClose}>
      <TextField
        form={form}
        name="text"
        label="Wording"
        hint="The earlier wording stays in the note’s history."
        multiline
        autoFocus
      />
    </FormSheet>
  );
}

function NoteHistorySheet({ note, onClose }: { note: Note; onClose(): void }) {
  const versions = [
    ...note.revisions,
    { text: note.text, at: note.editedAt ?? note.createdAt },
  ].reverse();
  return (
    <Sheet title="Note history" onClose={onClose}>
      {versions.map(({ text, at }, index) => (
        <Inset key={index}>
          <Text selectable>{text}</Text>
          <Text
            variant="secondary"
            ink="supporting"
          >{`${index === 0 ? 'Current · ' : ''}${formatDayAndTime(at)}`}</Text>
        </Inset>
      ))}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  entry: { flexDirection: 'row', alignItems: 'flex-start', paddingRight: 4 },
});
