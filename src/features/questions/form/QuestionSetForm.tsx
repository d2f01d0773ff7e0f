import { ActionMenu } from '@/components/ActionMenu';
import { Button } from '@/components/Button';
import { Divider } from '@/components/Card';
import { ChoiceField } from '@/components/form/ChoiceField';
import { FormScreen } from '@/components/form/FormScreen';
import { TextField } from '@/components/form/TextField';
import { IconButton } from '@/components/IconButton';
import { Column, Columns, Inline } from '@/components/layout';
import { Text } from '@/components/Text';
import { useServices } from '@/services/AppServices';
import { optionsFrom } from '@/utils/options';
import { LIMITS } from '@domain/limits';
import type { QuestionSet, QuestionType } from '@domain/records/questionSet';
import { useFieldArray, useWatch } from 'react-hook-form';
import { blankQuestion, useQuestionSetForm, type QuestionSetFormState } from './useQuestionSetForm';

const TYPES = optionsFrom<QuestionType>({
  text: 'Text',
  number: 'Number',
  yes_no: 'Yes/no',
  choice: 'Choice',
});

export function QuestionSetForm({ set, copyOf }: { set?: QuestionSet; copyOf?: QuestionSet }) {
  const { newId } = useServices();
  const form = useQuestionSetForm(set, copyOf ? { ...copyOf, name: `${copyOf.name} (copy)` } : set);
  const { fields, append, insert, move, remove } = useFieldArray({
    control: form.control,
    name: 'questions',
  });
  const hasRoom = fields.length < LIMITS.questions;
  const duplicate = (index: number) =>
    insert(index + 1, { ...form.getValues(`questions.${index}`), id: newId() });

  return (
    <FormScreen
      title={set ? 'Edit question set' : 'New question set'}
      backTo="/question-sets"
      saveLabel="Save set"
      form={form}
    >
      <TextField
        form={form}
        name="name"
        label="Name"
        required
        autoFocus={!set}
        hint={set && 'Answers already given stay readable if you reword or remove a question.'}
      />
      {fields.map(({ id }, index) => (
        <Column key={id} gap={8} role="group" aria-label={`Question ${index + 1}`}>
          <Divider />
          <Inline gap={0}>
            <Column grow>
              <Text variant="overline" ink="green" level={2}>{`Question ${index + 1}`}</Text>
            </Column>
            <IconButton
              icon="arrow-up"
              label="Move up"
              variant="plain"
              disabled={index === 0}
              onPress={() => move(index, index - 1)}
            />
            <IconButton
              icon="arrow-down"
              label="Move down"
              variant="plain"
              disabled={index === fields.length - 1}
              onPress={() => move(index, index + 1)}
            />
            <ActionMenu
              label="Question actions"
              variant="plain"
              actions={[
                hasRoom && { label: 'Duplicate', icon: 'copy', onPress: () => duplicate(index) },
                fields.length > 1 && {
                  label: 'Remove',
                  icon: 'trash',
                  destructive: true,
                  onPress: () => remove(index),
                },
              ]}
            />
          </Inline>
          <QuestionFields form={form} index={index} />
        </Column>
      ))}
      {hasRoom && (
        <Button
          variant="outlined"
          icon="add"
          label="Add a question"
          onPress={() => append(blankQuestion(newId()))}
        />
      )}
    </FormScreen>
  );
}

function QuestionFields({ form, index }: { form: QuestionSetFormState; index: number }) {
  const type = useWatch({ control: form.control, name: `questions.${index}.type` });
  return (
    <>
      <Columns minWidth={380}>
        <TextField form={form} name={`questions.${index}.text`} label="Question" required />
        <ChoiceField
          form={form}
          name={`questions.${index}.type`}
          label="Answer type"
          options={TYPES}
        />
      </Columns>
      {type === 'choice' && (
        <TextField
          form={form}
          name={`questions.${index}.options`}
          label="Options"
          required
          hint="One on each line"
          multiline
          numberOfLines={4}
        />
      )}
    </>
  );
}
