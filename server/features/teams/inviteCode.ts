import { randomInt } from 'node:crypto';
import type { TeamTransaction } from '../sync/writeTeam';

// Without the characters that pass for one another: 0 O, 1 I L.
const ALPHABET = '23456789ABCDEFGHJKMNPQRSTUVWXYZ';

export const newInviteCode = () =>
  Array.from({ length: 8 }, () => ALPHABET[randomInt(ALPHABET.length)]).join('');

export async function replaceInviteCode(transaction: TeamTransaction, actorId: string | null) {
  const inviteCode = newInviteCode();
  await transaction.act(actorId, (deed) => deed.update('team', deed.teamId, { inviteCode }));
  return { inviteCode };
}
