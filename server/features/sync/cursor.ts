import type { Actor } from '@domain/access';
import { LOAD_GROUPS } from '@domain/records';
import type { Database } from '@server/db/connect';
import { HttpError } from '@server/http/errors';
import { removedFromTeam } from '../accounts/caller';

/** How far a device has read: one version for removals, and one for each group of record types. */
export interface Cursor {
  scope: string;
  removals: number;
  groups: number[];
}

export type Standing = Awaited<ReturnType<typeof readStanding>>;

/** The member's role and the team's counter, as of one moment. */
export async function readStanding(db: Database, { id, teamId }: Actor) {
  const standing = await db
    .selectFrom('users')
    .innerJoin('accounts', 'accounts.id', 'users.id')
    .innerJoin('teamCounters', 'teamCounters.teamId', 'users.teamId')
    .select([
      'users.id',
      'users.teamId',
      'users.role',
      'syncEpoch',
      'teamCounters.version',
      'latest',
      'removalsFrom',
    ])
    .where('users.teamId', '=', teamId)
    .where('users.id', '=', id)
    .where('users.deletedAt', 'is', null)
    .executeTakeFirst();
  if (!standing) throw removedFromTeam();
  return standing;
}

export const formatCursor = ({ scope, removals, groups }: Cursor) =>
  [scope, removals, ...groups].join('.');

class CursorExpired extends HttpError {
  constructor() {
    super(409, 'cursor_expired', 'Fetch a fresh copy from the start');
  }
}

export function unlessExpired(error: unknown): undefined {
  if (!(error instanceof CursorExpired)) throw error;
}

// A role decides what a device holds, so a cursor is good for one role only.
const scopeOf = ({ role, syncEpoch }: Standing) => `${role}-${syncEpoch}`;

/** The cursor of a device that has read everything. */
export const cursorAtEnd = (standing: Standing) =>
  formatCursor({
    scope: scopeOf(standing),
    removals: standing.version,
    groups: LOAD_GROUPS.map(() => standing.version),
  });

export function parseCursor(text: string | null | undefined, standing: Standing): Cursor {
  const scope = scopeOf(standing);
  // A fresh copy has nothing to remove.
  if (!text) return { scope, removals: standing.version, groups: LOAD_GROUPS.map(() => 0) };

  const [givenScope, ...parts] = text.split('.');
  const [removals = NaN, ...groups] = parts.map(Number);
  const isCurrent =
    givenScope === scope &&
    groups.length === LOAD_GROUPS.length &&
    removals >= standing.removalsFrom &&
    [removals, ...groups].every(
      (version) => Number.isSafeInteger(version) && version <= standing.version,
    );
  if (!isCurrent) throw new CursorExpired();
  return { scope, removals, groups };
}
