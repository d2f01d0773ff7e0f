import { randomUUID } from 'node:crypto';
import type { Actor } from '@domain/access';
import { Draft } from '@domain/store/Draft';
import type { RecordSource } from '@domain/store/RecordSource';
import { Deed, type Workspace } from '@domain/sync/Deed';
import { SHARED_EFFECTS } from '@domain/sync/sharedEffects';
import type { Context } from '@server/Context';
import type { Database } from '@server/db/connect';
import { runSql } from '@server/db/runSql';
import { removedFromTeam } from '../accounts/caller';
import type { Counter } from './cursor';
import { inTeamsTurn } from './inTeamsTurn';
import { newsOf, sealNews, type News } from './news';
import { planSave } from './planSave';
import { saveRecords } from './saveRecords';
import { StoredRecords } from './StoredRecords';

/**
 * Holds one team's lock. The functions given to `edit` and `act` may run several times, as records
 * load, so they change nothing but the workspace.
 */
export class TeamTransaction {
  /** One for each save so far. */
  readonly news: News[] = [];

  constructor(
    readonly context: Context,
    readonly db: Database,
    readonly teamId: string,
    /** As it stood when the lock was taken. */
    readonly counter: Counter,
    private readonly tellsRecords: boolean,
  ) {}

  /** The last one given so far. */
  get version() {
    return this.news.at(-1)?.to ?? this.counter.version;
  }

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
      const { version } = this;
      const news = newsOf({ teamId, from: version }, plan, this.tellsRecords);
      await saveRecords(db, { teamId, version, now, detail: sealNews(context, news) }, plan);
      this.news.push(news);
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

const LOCK_COUNTER =
  'select version, removals_from from team_counters where team_id = $1 for no key update';

/**
 * The one way to change a team's records. Writers take turns on the team's counter and number
 * their rows from it, so versions commit in order and no cursor can skip a row.
 *
 * With `tellsRecords`, sockets pass on each save's records unread. That suits only work in which
 * no later save takes back what an earlier one wrote.
 */
export function writeTeam<Result>(
  context: Context,
  teamId: string,
  work: (transaction: TeamTransaction) => Promise<Result>,
  { isNew = false, tellsRecords = false } = {},
) {
  async function underLock(db: Database) {
    if (isNew) await db.insertInto('teamCounters').values({ teamId }).execute();
    const [counter] = await runSql<Counter>(db, LOCK_COUNTER, [teamId]);
    if (!counter) throw removedFromTeam();
    return work(new TeamTransaction(context, db, teamId, counter, tellsRecords));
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
