import maxBy from 'lodash/maxBy.js';
import minBy from 'lodash/minBy.js';
import { isLead } from '../access';
import { derivedId } from '../derivedId';
import { isLive } from '../records';
import { isOpen, type CustomerRequest } from '../records/request';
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

  const { phone, email } = inquiry;
  const known = findCustomer(records, 'phones', phone) ?? findCustomer(records, 'email', email);
  const underWay =
    known && records.where('request', 'customerId', known.id).filter(isLive).filter(isOpen);
  const theirAgent = maxBy(underWay, 'createdAt')?.assigneeId;

  const members = membersOf(records, teamId);
  const team = deed.require('team', teamId);
  const assigneeId = theirAgent ?? nextInRotation(team, members, lastInRotation);
  const request = fileInquiry(deed, inquiry, {
    id: idIn(window),
    customerId: known?.id,
    assigneeId,
    currency: team.currency,
  });
  return { request, tookTurn: !theirAgent };
}

/** Brings back a request that a restore lost, under its old ids, so that later edits find it. */
export function takeAgain(deed: Deed, inquiry: Inquiry, lost: CustomerRequest) {
  const { records, teamId } = deed;
  const customer = records.get('customer', lost.customerId);
  const members = membersOf(records, teamId);
  const assignee = members.find(({ id }) => id === lost.assigneeId) ?? members.find(isLead);
  if (records.get('request', lost.id) || !assignee) return;
  fileInquiry(deed, inquiry, {
    id: lost.id,
    customerId: customer && isLive(customer) ? customer.id : undefined,
    assigneeId: assignee.id,
    currency: lost.currency,
  });
}

interface Filing {
  id: string;
  /** Without one, the sender becomes a new customer. */
  customerId: string | undefined;
  assigneeId: string | undefined;
  currency: string;
}

function fileInquiry(deed: Deed, inquiry: Inquiry, filing: Filing) {
  const { name, phone, email, description, transactionType, side, source, campaignId } = inquiry;
  const sender = {
    id: derivedId(filing.id, 'customer'),
    name,
    phones: phone ? [phone] : [],
    email,
    ownerId: filing.assigneeId,
  };
  return deed.create('request', {
    ...filing,
    customerId: filing.customerId ?? deed.create('customer', sender).id,
    transactionType,
    side,
    ...(source ? { source } : formSource(deed)),
    campaignId: campaignId && deed.records.get('campaign', campaignId)?.id,
    // An existing customer is never overwritten, so what was sent is kept here.
    description: `${description}\n\nSent by ${[name, phone, email].filter(Boolean).join(', ')}`,
  });
}

const findCustomer = (records: RecordSource, field: 'phones' | 'email', value: string | null) =>
  value ? minBy(records.where('customer', field, value).filter(isLive), 'createdAt') : undefined;

function formSource(deed: Deed) {
  const id = derivedId(deed.teamId, 'inquiry form');
  const { kind } =
    deed.records.get('source', id) ?? deed.create('source', { id, name: 'Inquiry form' });
  return { source: kind, sourceId: id };
}
