import { randomBytes } from 'node:crypto';
import type { Effect } from '@domain/sync/Effect';
import type { TeamTransaction } from '../sync/writeTeam';

const newKey = () => randomBytes(16).toString('hex');

export const giveFirstKey: Effect = ({ type, op, after }, deed) => {
  if (type === 'team' && op === 'update' && after.intakeEnabled && !after.intakeKey) {
    deed.update('team', after.id, { intakeKey: newKey() });
  }
};

export async function replaceIntakeKey(
  transaction: TeamTransaction,
  actorId: string | null,
  intakeKey = newKey(),
) {
  await transaction.act(actorId, (deed) => deed.update('team', deed.teamId, { intakeKey }));
  return { intakeKey };
}
