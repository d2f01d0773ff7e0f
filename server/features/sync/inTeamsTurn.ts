import type { Database } from '@server/db/connect';
import memoize from 'lodash/memoize.js';

const lastWriters = memoize((_db: Database) => new Map<string, Promise<unknown>>());

/**
 * Lines a team's writers up before they take a connection. Waiting on the lock instead, behind one
 * long import, they would hold the whole pool and stall every other team.
 */
export async function inTeamsTurn<Result>(
  db: Database,
  teamId: string,
  write: () => Promise<Result>,
) {
  const writers = lastWriters(db);
  const turn = writers.get(teamId)?.then(write, write) ?? write();
  writers.set(teamId, turn);
  try {
    return await turn;
  } finally {
    if (writers.get(teamId) === turn) writers.delete(teamId);
  }
}
