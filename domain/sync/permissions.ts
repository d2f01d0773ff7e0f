import { isInAudience, isLead, leavesPeopleAlone, peopleOn, type Actor } from '../access';
import { rulesFor, type AnyRecord, type RecordType } from '../records';
import { parentOf } from '../records/links';
import type { RecordSource } from '../store/RecordSource';
import type { Deed } from './Deed';
import type { Effect } from './Effect';

export const maySee = (records: RecordSource, actor: Actor, type: RecordType, record: AnyRecord) =>
  isInAudience(actor, rulesFor(type).audience(record, records));

const LEAD_UNTIL = 'leadUntil';
const seenUntil = (userId: string) => `seenUntil:${userId}`;

/** Notes when someone loses sight of requests, for `sawItsRequestThen`. */
export const rememberLostAccess: Effect = ({ type, before, after }, { records, now }) => {
  if (type === 'user' && before && isLead(before) && !isLead(after)) {
    records.put(type, after, { [LEAD_UNTIL]: now });
  }
  if (type !== 'request' || !before) return;
  if (leavesPeopleAlone(before, after)) return;
  const staying = peopleOn(after);
  for (const userId of peopleOn(before)) {
    if (!staying.includes(userId)) records.put(type, after, { [seenUntil(userId)]: now });
  }
};

/** Whether the actor could still see the record's request when the deed was done. */
export function sawItsRequestThen(
  { records, at }: Deed,
  actor: Actor,
  type: RecordType,
  record: AnyRecord,
) {
  const parent = parentOf(records, type, record);
  if (parent?.type !== 'request') return false;
  return [
    records.stamps('request', parent.record.id)[seenUntil(actor.id)],
    records.stamps('user', actor.id)[LEAD_UNTIL],
  ].some((until) => until !== undefined && at < until);
}
