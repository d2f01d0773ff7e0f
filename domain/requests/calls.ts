import type { CallOutcome } from '../records/note';
import type { Effect } from '../sync/Effect';

export const CALL_LABELS: Record<CallOutcome, string> = {
  reached: 'Reached',
  no_answer: 'No answer',
  call_back: 'Call back',
};

/** Derived from the status as it stands, so a call logged late cannot undo a sale. */
export const moveOnceReached: Effect = ({ type, op, after }, deed) => {
  if (type !== 'note' || op !== 'create' || after.parentType !== 'request') return;
  if (
    after.callOutcome === 'reached' &&
    deed.records.get('request', after.parentId)?.status === 'new'
  ) {
    deed.update('request', after.parentId, { status: 'contacted' });
  }
};
