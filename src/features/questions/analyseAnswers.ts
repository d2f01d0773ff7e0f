import { isWithin, type Span } from '@/components/period/periods';
import type { RecordView } from '@/sync/SyncState';
import { groupByWording } from '@/utils/groupByWording';
import { formatAnswer } from '@domain/questions/formatAnswer';
import type { Question, QuestionSet } from '@domain/records/questionSet';
import type { CustomerRequest } from '@domain/records/request';
import groupBy from 'lodash/groupBy.js';
import sortBy from 'lodash/sortBy.js';
import { choicesFor, isGiven, withAnswers } from './askedQuestions';

export interface Reply {
  value: string;
  request: CustomerRequest;
}

const MOST_BARS = 6;

/** Each question's replies in a span, on requests of one transaction type or (null) of any. */
export function analyseAnswers(
  records: RecordView,
  set: QuestionSet,
  span: Span,
  transactionType: string | null,
) {
  const replies = [];
  for (const answer of records.where('answer', 'questionSetId', set.id)) {
    if (!isGiven(answer) || !isWithin(span, answer.answeredAt)) continue;
    const { questionId, questionText, questionType, value } = answer;
    const request = records.get('request', answer.requestId);
    if (request && (transactionType ?? request.transactionType) === request.transactionType)
      replies.push({ questionId, questionText, questionType, value, request });
  }
  return {
    requestCount: new Set(replies.map(({ request }) => request)).size,
    questions: withAnswers(set.questions, replies),
  };
}

/** How replies fall: by option, by number or range of numbers, or by wording. */
export function spreadOf(question: Question, replies: readonly Reply[]) {
  if (question.type === 'text') return groupByWording(replies, ({ value }) => value);
  if (question.type === 'number') return numberRanges(replies);
  return choicesFor(question, replies).map(({ label, value }) => ({
    label,
    items: replies.filter((reply) => reply.value === value),
  }));
}

export const formatNumber = (value: number) =>
  formatAnswer('number', String(Number(value.toFixed(6))));

export function rangeOf(replies: readonly Reply[]) {
  let [low, high] = [Infinity, -Infinity];
  for (const { value } of replies)
    [low, high] = [Math.min(low, Number(value)), Math.max(high, Number(value))];
  return { low, high, label: [...new Set([low, high])].map(formatNumber).join(' – ') };
}

function numberRanges(replies: readonly Reply[]) {
  const { low, high } = rangeOf(replies);
  const isFew = new Set(replies.map(({ value }) => value)).size <= MOST_BARS;
  const bandOf = ({ value }: Reply) =>
    isFew
      ? value
      : Math.min(MOST_BARS - 1, Math.floor((MOST_BARS * (Number(value) - low)) / (high - low)));
  return sortBy(
    Object.values(groupBy(replies, bandOf)).map((items) => ({ ...rangeOf(items), items })),
    'low',
  );
}
