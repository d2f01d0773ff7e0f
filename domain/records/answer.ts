import { z } from 'zod';
import { anyone, audienceOfItsRequest, leadOr } from '../access';
import { derivedId } from '../derivedId';
import { id, text, trackedFields } from '../fields';
import { LIMITS } from '../limits';
import { checkAnswer } from '../questions/checkAnswer';
import { Refusal } from '../Refusal';
import type { RecordSource } from '../store/RecordSource';
import type { Change } from '../sync/change';
import { questionFields } from './questionSet';
import { fieldNames, type RecordRules } from './RecordRules';

/** What an answer is to. There is one answer for each. */
const subject = z.object({ requestId: id, questionSetId: id, questionId: questionFields.id });
type Subject = z.infer<typeof subject>;

const schema = z.object({
  ...trackedFields,
  ...subject.shape,
  /** The question as it was asked, so that the answer outlives a rewording or removal. */
  questionText: text(LIMITS.line).default(''),
  questionType: questionFields.type.default('text'),
  /** Empty once it is cleared. */
  value: text(LIMITS.longText),
  answeredBy: id,
  answeredAt: z.string(),
});
export type Answer = z.infer<typeof schema>;

export const answerIdFor = ({ requestId, questionSetId, questionId }: Subject) =>
  derivedId('answer', requestId, questionSetId, questionId);

export const answerRules: RecordRules<Answer> = {
  noun: 'answer',
  schema,
  links: [{ field: 'requestId', to: 'request', parent: true }],
  audience: audienceOfItsRequest,
  writes: {
    // Only `joinEarlierAnswer` sets `deletedAt`: it drops whatever a device sends for it.
    editable: ['value', 'deletedAt'],
    fixed: [...fieldNames(subject.shape), 'questionText', 'questionType'],
    mayCreate: anyone,
    mayEdit: anyone,
    mayDelete: leadOr('answeredBy'),
    outlivesAccess: true,
    imposed: (actor, deed) => ({ answeredBy: actor.id, answeredAt: deed.at }),
    prepare: (change, { records }) => joinEarlierAnswer(change, records),
    settle(answer, { before, deed }) {
      if (answer.value === before?.value) return answer;
      const question = questionOf(answer, deed.records);
      return {
        ...answer,
        questionText: question.text,
        questionType: question.type,
        value: checkAnswer(question, answer.value),
        answeredBy: deed.actorId ?? answer.answeredBy,
        answeredAt: deed.at,
      };
    },
  },
};

/** Turns a second answer to a question, whatever its id, into an edit of the first. */
function joinEarlierAnswer(sent: Change, records: RecordSource): Change {
  const change = { ...sent, set: { ...sent.set, deletedAt: undefined } };
  const to = sent.op === 'create' && subject.safeParse(sent.set).data;
  if (!to) return change;
  const earlier = records
    .where('answer', 'requestId', to.requestId)
    .find(
      (other) => other.questionSetId === to.questionSetId && other.questionId === to.questionId,
    );
  if (!earlier) return change;

  // A deleted answer must not keep its question from ever being answered again.
  const revives = !records.get('request', to.requestId)?.deletedAt;
  const set = { value: sent.set?.value ?? null, deletedAt: revives ? null : undefined };
  return { ...sent, op: 'update', recordId: earlier.id, set };
}

function questionOf(answer: Answer, records: RecordSource) {
  const set = records.get('questionSet', answer.questionSetId);
  const question = set?.questions.find((other) => other.id === answer.questionId);
  if (question) return question;
  // It was removed while this answer waited offline.
  if (set && answer.questionText) {
    return { text: answer.questionText, type: answer.questionType, options: [answer.value] };
  }
  throw new Refusal('not_found', 'This question is no longer asked', 'questionId');
}
