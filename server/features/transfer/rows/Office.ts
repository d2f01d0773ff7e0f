import type { Actor } from '@domain/access';
import type { RecordType } from '@domain/records';
import type { SourceKind } from '@domain/records/source';
import { fold } from '@domain/text/search';
import type { DateOrder } from '@domain/transfer/imports';
import type { Database } from '@server/db/connect';
import { sql } from 'kysely';
import { removedFromTeam } from '../../accounts/caller';
import { tableOf } from '../../sync/recordTables';
import { currentMember, readTeam } from '../../sync/writeTeam';
import { currencyReader } from '../values/amounts';
import { readDate } from '../values/dates';
import { Directory } from './Directory';

/** What a row's words are read against: the importer, their team, and its records by name. */
export type Office = Awaited<ReturnType<typeof loadOffice>>;

export async function loadOffice(db: Database, actor: Actor, now: string, order?: DateOrder) {
  const { teamId } = actor;
  const { team, member } = await readTeam(db, teamId, (records) => ({
    team: records.get('team', teamId),
    member: currentMember(records, actor),
  }));
  if (!team) throw removedFromTeam();

  /** Finds a live record by its id or by any of `names`, unless two have that name. */
  async function finderOf<More>(type: RecordType, names: string[], more: string[] = []) {
    const { rows } = await sql<{ id: string; names: string[] } & More>`
      select ${sql.join(['id', ...more].map(sql.ref))}, array[id::text, ${sql.join(names.map(sql.ref))}] as names
      from ${sql.id(tableOf(type))} where team_id = ${teamId} and deleted_at is null`.execute(db);
    const found = new Map<string, (typeof rows)[number] | undefined>();
    for (const row of rows) {
      for (const name of new Set(row.names.map(fold)))
        found.set(name, found.has(name) ? undefined : row);
    }
    return (name: string) => found.get(fold(name));
  }

  return {
    team,
    member,
    now,
    customers: await Directory.load(db, teamId),
    findMember: await finderOf('user', ['name', 'email']),
    findCampaign: await finderOf('campaign', ['name']),
    findSource: await finderOf<{ kind: SourceKind }>('source', ['name'], ['kind']),
    findProject: await finderOf('project', ['name']),
    findListing: await finderOf('listing', ['title']),
    readCurrency: currencyReader(team.currency),
    readDate: (text: string) => readDate(text, order, team.timeZone),
  };
}
