import { randomUUID } from 'node:crypto';
import type { Actor } from '@domain/access';
import { Draft } from '@domain/store/Draft';
import type { RecordSource } from '@domain/store/RecordSource';
import { Deed, type Workspace } from '@domain/sync/Deed';
import { SHARED_EFFECTS } from '@domain/sync/sharedEffects';
import type { Context } from '@server/Context';
import type { Database } from '@server/db/connect';
import { removedFromTeam } from '../accounts/caller';
import { inTeamsTurn } from './inTeamsTurn';
import { planSave } from './planSave';
import { saveRecords } from './saveRecords';
import { StoredRecords } from './StoredRecords';

/**
 * Holds one team's lock. The functions given to `edit` and `act` may run several times, as records
 * load, so they change nothing but the workspace.
 */
export class TeamTransaction {
  constructor(
    readonly context: Context,
    readonly db: Database,
    readonly teamId: string,
    private version: number,
  ) {}

  /** `foresee` reads the records that `work` will surely need, which saves it a run. */
  async edit<Result>(
    work: (workspace: Workspace) => Result,
    foresee?: (records: RecordSource) => void,
  ) {
    const { context, db, teamId } = this;
    const stored = new StoredRecords(db, teamId);
    const now = context.clock().toISOString();
    const effects = [
      ...SHARED_EFFECTS,
      ...context.features.flatMap((feature) => feature.effects ?? []),
    ];

    if (foresee) await stored.resolve(() => foresee(stored));
    const { result, plan } = await stored.resolve(() => {
      const records = new Draft(stored);
      return { result: work({ records, teamId, now, effects }), plan: planSave(records, stored) };
    });
    if (plan.writes.length > 0) {
      this.version = await saveRecords(db, { teamId, version: this.version, now }, plan);
      for (const feature of context.features) await feature.afterSave?.(this, plan.writes);
    }
    return result;
  }

  /** One deed done by the server, for a user or (null) by itself. It asks no permission. */
  act<Result>(actorId: string | null, work: (deed: Deed) => Result) {
    const id = randomUUID();
    return this.edit((workspace) => work(new Deed(workspace, { id, actorId, at: workspace.now })));
  }
}

/**
 * The one way to change a team's records. Writers take turns on the team's counter and number
 * their rows from it, so versions commit in order and no cursor can skip a row.
 */
export function writeTeam<Result>(
  context: Context,
  teamId: string,
  work: (transaction: TeamTransaction) => Promise<Result>,
  { isNew = false } = {},
) {
  async function underLock(db: Database) {
    if (isNew) await db.insertInto('teamCounters').values({ teamId }).execute();
    const counter = await db
      .selectFrom('teamCounters')
      .select('version')
      .where('teamId', '=', teamId)
      .forNoKeyUpdate()
      .executeTakeFirst();
    if (!counter) throw removedFromTeam();
    return work(new TeamTransaction(context, db, teamId, counter.version));
  }
  return inTeamsTurn(context.db, teamId, () => context.db.transaction().execute(underLock));
}

/** Reads a team's records without its lock and without regard to who may see them. */
export function readTeam<Result>(
  db: Database,
  teamId: string,
  work: (records: RecordSource) => Result,
) {
  const stored = new StoredRecords(db, teamId);
  return stored.resolve(() => work(stored));
}

/** The member as they stand under the lock: they may have been demoted or removed while waiting. */
export function currentMember(records: RecordSource, { id }: Actor) {
  const member = records.get('user', id);
  if (!member || member.deletedAt) throw removedFromTeam();
  return member;
}
