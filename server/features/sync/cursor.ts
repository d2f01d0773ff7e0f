import type { Actor } from '@domain/access';
import { LOAD_GROUPS, type RecordType } from '@domain/records';
import type { Database } from '@server/db/connect';
import { runSql } from '@server/db/runSql';
import type { Tables } from '@server/db/Tables';
import { HttpError } from '@server/http/errors';
import type { Selectable } from 'kysely';
import { removedFromTeam } from '../accounts/caller';

/** Removals come first, then each group of record types. */
export const STREAMS: readonly (readonly (RecordType | 'removals')[])[] = [
  ['removals'],
  ...LOAD_GROUPS,
];

/** How far a device has read: one version for each of the streams. */
interface Cursor {
  scope: string;
  positions: number[];
}

type CounterRow = Selectable<Tables['teamCounters']>;
export type Counter = Pick<CounterRow, 'version' | 'removalsFrom'>;
export type Standing = Actor & Counter & { syncEpoch: string };

const SELECT_STANDING = `
  select users.id, users.team_id, role, sync_epoch, counter.version, latest, removals_from
  from users join accounts using (id) join team_counters counter on counter.team_id = users.team_id
  where users.team_id = $1 and users.id = $2 and users.deleted_at is null`;

/** The member's role and the team's counter, as of one moment. */
export async function readStanding(db: Database, { id, teamId }: Actor) {
  const [standing] = await runSql<Standing & CounterRow>(db, SELECT_STANDING, [teamId, id]);
  if (!standing) throw removedFromTeam();
  return standing;
}

export const formatCursor = ({ scope, positions }: Cursor) => [scope, ...positions].join('.');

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
  formatCursor({ scope: scopeOf(standing), positions: STREAMS.map(() => standing.version) });

export function parseCursor(text: string | null | undefined, standing: Standing): Cursor {
  const scope = scopeOf(standing);
  // A fresh copy has nothing to remove.
  if (!text) return { scope, positions: [standing.version, ...LOAD_GROUPS.map(() => 0)] };

  const [givenScope, ...parts] = text.split('.');
  const positions = parts.map(Number);
  const [removals = NaN] = positions;
  const isCurrent =
    givenScope === scope &&
    positions.length === STREAMS.length &&
    removals >= standing.removalsFrom &&
    positions.every((version) => Number.isSafeInteger(version) && version <= standing.version);
  if (!isCurrent) throw new CursorExpired();
  return { scope, positions };
}
