import { leadIdsOf } from '../records/user';
import type { Effect } from '../sync/Effect';
import { sendAlert } from './sendAlert';

/** The invite code opens the whole customer list, so the leads hear of everyone who comes or goes. */
export const alertOfMember: Effect = ({ type, op, after }, deed) => {
  if (type !== 'user' || op === 'update' || op === 'purge') return;
  const hasLeft = op === 'delete';
  sendAlert(deed, leadIdsOf(deed.records, deed.teamId), {
    kind: hasLeft ? 'member_left' : 'member_joined',
    title: `${after.name} ${hasLeft ? 'left' : 'joined'} the team`,
    body: after.email,
    path: '/team',
    subjectId: after.id,
  });
};
