import maxBy from 'lodash/maxBy.js';
import minBy from 'lodash/minBy.js';
import { derivedId } from '../derivedId';
import { isLive } from '../records';
import { isOpen } from '../records/request';
import { membersOf } from '../records/user';
import type { RecordSource } from '../store/RecordSource';
import type { Deed } from '../sync/Deed';
import { MINUTE } from '../time';
import type { Inquiry } from './inquiry';
import { nextInRotation } from './rotation';

const REPEAT_WINDOW = 10 * MINUTE;

/** Logs a stranger's inquiry as a request. Gives nothing if the same one has just been logged. */
export function takeInquiry(deed: Deed, inquiry: Inquiry, lastInRotation: string | undefined) {
  const { records, teamId } = deed;
  const window = Math.floor(Date.parse(deed.now) / REPEAT_WINDOW);
  const idIn = (slot: number) => derivedId(teamId, JSON.stringify(inquiry), slot);
  if ([window, window - 1].some((slot) => records.get('request', idIn(slot)))) return undefined;

  const { name, phone, email, description, transactionType, side, source, campaignId } = inquiry;
  const known = findCustomer(records, 'phones', phone) ?? findCustomer(records, 'email', email);
  const underWay =
    known && records.where('request', 'customerId', known.id).filter(isLive).filter(isOpen);
  const theirAgent = maxBy(underWay, 'createdAt')?.assigneeId;

  const members = membersOf(records, teamId);
  const team = deed.require('team', teamId);
  const assigneeId = theirAgent ?? nextInRotation(team, members, lastInRotation);
  const customer =
    known ??
    deed.create('customer', { name, phones: phone ? [phone] : [], email, ownerId: assigneeId });

  const request = deed.create('request', {
    id: idIn(window),
    customerId: customer.id,
    assigneeId,
    currency: team.currency,
    transactionType,
    side,
    ...(source ? { source } : formSource(deed)),
    campaignId: campaignId && records.get('campaign', campaignId)?.id,
    // An existing customer is never overwritten, so what was sent is kept here.
    description: `${description}\n\nSent by ${[name, phone, email].filter(Boolean).join(', ')}`,
  });
  return { request, tookTurn: !theirAgent };
}

const findCustomer = (records: RecordSource, field: 'phones' | 'email', value: string | null) =>
  value ? minBy(records.where('customer', field, value).filter(isLive), 'createdAt') : undefined;

function formSource(deed: Deed) {
  const id = derivedId(deed.teamId, 'inquiry form');
  const { kind } =
    deed.records.get('source', id) ?? deed.create('source', { id, name: 'Inquiry form' });
  return { source: kind, sourceId: id };
}
