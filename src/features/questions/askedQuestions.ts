import { formatAnswer } from '@domain/questions/formatAnswer';
import type { Answer } from '@domain/records/answer';
import type { Question } from '@domain/records/questionSet';

export const isGiven = ({ value, deletedAt }: Answer) => value !== '' && !deletedAt;

/** A set's questions with their answers, followed by removed questions that still have some. */
export function withAnswers<
  Given extends Pick<Answer, 'questionId' | 'questionText' | 'questionType'>,
>(questions: readonly Question[], given: readonly Given[]) {
  const asked = questions.map((question) => ({
    question,
    isRemoved: false,
    answers: [] as Given[],
  }));
  for (const answer of given) {
    const { questionId: id, questionText: text, questionType: type } = answer;
    const known = asked.find(({ question }) => question.id === id && question.type === type);
    if (known) known.answers.push(answer);
    else
      asked.push({ question: { id, text, type, options: [] }, isRemoved: true, answers: [answer] });
  }
  return asked;
}

/** What can be chosen, with any option that was chosen before it left the question. */
export function choicesFor({ type, options }: Question, answers: readonly { value: string }[]) {
  const values = new Set([
    ...(type === 'yes_no' ? ['yes', 'no'] : options),
    ...answers.map(({ value }) => value),
  ]);
  return [...values].map((value) => ({ value, label: formatAnswer(type, value) }));
}
