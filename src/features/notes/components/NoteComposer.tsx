import { Button } from '@/components/Button';
import { Field } from '@/components/form/Field';
import { Column } from '@/components/layout';
import { TextBox } from '@/components/TextBox';
import { messageOf } from '@/components/toast';
import { useServices } from '@/services/AppServices';
import { useSave } from '@/sync/hooks';
import type { Note } from '@domain/records/note';
import { edits } from '@domain/sync/edits';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useNoteDraft } from '../hooks/useNoteDraft';

export function NoteComposer(parent: Pick<Note, 'parentType' | 'parentId'>) {
  const save = useSave();
  const { newId } = useServices();
  const [text, setText] = useNoteDraft(parent.parentId);
  const [isSaving, setSaving] = useState(false);
  const [error, setError] = useState<string>();

  async function add() {
    setSaving(true);
    try {
      await save(edits.create('note', newId(), { ...parent, text }));
      type('');
    } catch (failure) {
      setError(messageOf(failure));
    }
    setSaving(false);
  }

  function type(typed: string) {
    setText(typed);
    setError(undefined);
  }

  return (
    <Column gap={8}>
      <Field
        label="New note"
        error={error}
        hint={
          parent.parentType === 'customer'
            ? 'The whole team can read notes on a customer.'
            : undefined
        }
      >
        <TextBox
          aria-label="New note"
          multiline
          value={text}
          onChangeText={type}
          invalid={Boolean(error)}
        />
      </Field>
      <Button label="Add note" busy={isSaving} onPress={add} style={styles.add} />
    </Column>
  );
}

const styles = StyleSheet.create({ add: { alignSelf: 'flex-end' } });
