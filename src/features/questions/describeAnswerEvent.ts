import type { RecordView } from '@/sync/SyncState';
import { formatAnswer } from '@domain/questions/formatAnswer';
import type { HistoryPayloads } from '@domain/records/historyEvent';

export function describeAnswerEvent(
  { answerId, value, superseded }: HistoryPayloads['answer'],
  records: RecordView,
) {
  const answer = records.get('answer', answerId);
  const title = value === '' ? 'Answer cleared' : 'Question answered';
  return {
    icon: 'help' as const,
    tone: 'teal' as const,
    title: superseded ? 'Answer replaced by a later one' : title,
    lines:
      answer && !answer.deletedAt
        ? [answer.questionText, value && formatAnswer(answer.questionType, value)]
        : [],
  };
}
