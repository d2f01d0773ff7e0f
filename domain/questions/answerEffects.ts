import { addHistory } from '../history/writeHistory';
import type { Effect } from '../sync/Effect';

/** Two devices may both give a first answer, and the earlier must lose even if it arrives last. */
export const stampFirstAnswer: Effect = ({ type, op, after }, { records, at }) => {
  if (type === 'answer' && op === 'create') records.put(type, after, { value: at });
};

export const writeAnswerHistory: Effect = ({ type, before, after, lost }, deed) => {
  if (type !== 'answer') return;
  const { id: answerId, requestId, value } = after;
  if (value !== (before?.value ?? '')) addHistory(deed, requestId, 'answer', { answerId, value });
  if (lost.value)
    addHistory(deed, requestId, 'answer', { answerId, value: lost.value, superseded: true });
};
