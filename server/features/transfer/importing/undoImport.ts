import { leadOr, type Actor } from '@domain/access';
import { RECORD_TYPES, rulesFor } from '@domain/records';
import { Refusal } from '@domain/Refusal';
import type { UndoResult } from '@domain/transfer/imports';
import type { TransferKind } from '@domain/transfer/slots';
import type { Context } from '@server/Context';
import { sql } from 'kysely';
import chunk from 'lodash/chunk.js';
import { columnOf, tableOf } from '../../sync/recordTables';
import { writeTeam, type TeamTransaction } from '../../sync/writeTeam';
import { findImport } from './pastImports';

const RECORDS_PER_SLICE = 500;

// Each goes before what it points at.
const UNDO_ORDER: readonly TransferKind[] = ['request', 'listing', 'customer'];

/** Erases what an import added, except the records that someone has worked on since. */
export const undoImport = (context: Context, member: Actor, id: string) =>
  writeTeam(context, member.teamId, async (transaction): Promise<UndoResult> => {
    const { db, teamId } = transaction;
    const past = await findImport(db, teamId, id);
    if (!past || !leadOr('userId')(member, past)) {
      throw new Refusal('not_found', 'This import is gone or is not yours');
    }
    if (past.kept !== null) return { removed: past.added - past.kept, kept: past.kept };

    let removed = 0;
    for (const type of UNDO_ORDER) {
      const ids = await findUntouched(transaction, type, past);
      if (type === past.kind) removed = ids.length;
      for (const slice of chunk(ids, RECORDS_PER_SLICE)) {
        await transaction.act(member.id, (deed) => slice.forEach((each) => deed.purge(type, each)));
      }
    }
    const kept = past.added - removed;
    await db
      .updateTable('imports')
      .set({ kept })
      .where((row) => row.and({ teamId, id }))
      .execute();
    return { removed, kept };
  });

/** Those not saved since, with nothing saved under them since, that no request or listing needs. */
async function findUntouched(
  { db, teamId }: TeamTransaction,
  type: TransferKind,
  { id, version }: { id: string; version: number },
) {
  // An alert is nobody's work.
  const inUse = RECORD_TYPES.filter((other) => other !== 'notification').flatMap((other) => {
    const since = other === 'request' || other === 'listing' ? 0 : version;
    return rulesFor(other)
      .links.filter(({ to }) => to === type)
      .map(
        ({ field }) => sql`
          except select unnest(array[${sql.id(columnOf(field))}]) from ${sql.id(tableOf(other))}
          where team_id = ${teamId} and version > ${since}`,
      );
  });
  const { rows } = await sql<{ id: string }>`
    select id from ${sql.id(tableOf(type))}
    where team_id = ${teamId} and import_id = ${id} and version <= ${version}
    ${sql.join(inUse, sql` `)}`.execute(db);
  return rows.map((row) => row.id);
}
