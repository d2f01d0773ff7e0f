import { useZodForm } from '@/components/form/useZodForm';
import { goBack } from '@/components/Screen';
import { useServices } from '@/services/AppServices';
import { useSaveRecord } from '@/sync/useSaveRecord';
import {
  questionFields,
  questionSchema,
  questionSetFields,
  type Question,
  type QuestionSet,
} from '@domain/records/questionSet';
import { z } from 'zod';

/** A question as it is typed, with its options one to a line. */
const typedQuestion = z
  .object({ ...questionFields, options: z.string() })
  .transform((typed, context) => {
    const options =
      typed.type === 'choice' ? typed.options.split('\n').filter((line) => line.trim()) : [];
    const { data, error } = questionSchema.safeParse({ ...typed, options });
    if (error)
      context.addIssue({ code: 'custom', message: error.issues[0]?.message, path: ['options'] });
    return data ?? z.NEVER;
  });

const schema = z.object({ name: questionSetFields.name, questions: z.array(typedQuestion) });

export const blankQuestion = (id: string) => ({ id, text: '', type: 'text' as const, options: '' });

export type QuestionSetFormState = ReturnType<typeof useQuestionSetForm>;

/** Edits `set`, or starts a new one from `start`. */
export function useQuestionSetForm(
  set: QuestionSet | undefined,
  start: Pick<QuestionSet, 'name' | 'questions'> | undefined,
) {
  const { newId } = useServices();
  const saveSet = useSaveRecord('questionSet', set);
  const defaults = {
    name: start?.name ?? '',
    questions: start?.questions.map((question) => ({
      ...question,
      options: question.options.join('\n'),
    })) ?? [blankQuestion('first')],
  };

  // With another type it is another question, which the answers given so far would not fit.
  const renewIfRetyped = (question: Question) =>
    set?.questions.some(({ id, type }) => id === question.id && type !== question.type)
      ? { ...question, id: newId() }
      : question;

  return useZodForm(schema, defaults, async ({ name, questions }) => {
    await saveSet({ name, questions: questions.map(renewIfRetyped) });
    goBack('/question-sets');
  });
}
