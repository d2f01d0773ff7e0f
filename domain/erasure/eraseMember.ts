import { isLead } from '../access';
import { sendAlert } from '../alerts/sendAlert';
import { FORMER_MEMBER } from '../labels';
import { isLive } from '../records';
import { leadIdsOf, type Member } from '../records/user';
import type { Deed } from '../sync/Deed';
import { handOver } from '../team/handOver';
import type { Holding } from './planErasure';

/** Erases a user from one team. A nameless row stays, for the office's records to point at. */
export function eraseMember(
  deed: Deed,
  userId: string,
  erased: readonly Holding[],
  heir: Member | undefined,
) {
  const member = deed.require('user', userId);
  for (const { type, record } of erased) deed.purge(type, record.id);
  eraseTraces(deed, userId);

  const nameless = { name: FORMER_MEMBER, email: '', phone: null, googleLinked: false };
  deed.records.put('user', { ...member, ...nameless, deletedAt: member.deletedAt ?? deed.now });
  if (!heir || !isLive(member)) return;

  if (!isLead(heir)) deed.update('user', heir.id, { role: 'lead' });
  handOver(deed, userId, heir.id);
  sendAlert(deed, leadIdsOf(deed.records, deed.teamId), {
    kind: 'member_left',
    title: 'A member deleted their data',
    body: `What they shared with the team has passed to ${heir.name}.`,
    path: '/team',
    subjectId: heir.id,
  });
}

function eraseTraces(deed: Deed, userId: string) {
  const { records } = deed;
  for (const event of records.where('historyEvent', 'actorId', userId)) {
    if (event.kind === 'answer')
      records.put('historyEvent', { ...event, payload: { ...event.payload, value: null } });
  }
  for (const field of ['recipientId', 'actorId', 'subjectId'] as const) {
    for (const { id } of records.where('notification', field, userId))
      deed.purge('notification', id);
  }
  for (const { id } of records.where('leagueScore', 'userId', userId))
    deed.purge('leagueScore', id);
}
