import { audienceKeys, type Actor } from '@domain/access';
import { isLive, type RecordOf } from '@domain/records';
import type { RecordSource } from '@domain/store/RecordSource';
import { mayExport, type ExportFormat } from '@domain/transfer/exports';
import { slotLabel, type Slot, type TransferKind } from '@domain/transfer/slots';
import { toVCard } from '@domain/transfer/toVCard';
import type { Database } from '@server/db/connect';
import { runSql } from '@server/db/runSql';
import chunk from 'lodash/chunk.js';
import uniq from 'lodash/uniq.js';
import { VISIBLE } from '../../sync/pageQueries';
import { tableOf } from '../../sync/recordTables';
import { readTeam } from '../../sync/writeTeam';
import { workOnFile } from '../files/workOnFile';
import { EXPORT_COLUMNS } from './exportColumns';

const RECORDS_PER_SLICE = 500;
const LARGE_FROM_CELLS = 50_000;

interface Order {
  kind: TransferKind;
  format: ExportFormat;
  /** In the order wanted. Without them: every record, newest first. */
  ids?: string[];
}

/** A file of those of the records that the member may export. */
export async function exportRecords(db: Database, member: Actor, { kind, format, ids }: Order) {
  const wanted = uniq(ids ?? (await idsInSight(db, member, kind)));

  async function mapRecords<Kind extends TransferKind, Item>(
    type: Kind,
    write: (record: RecordOf<Kind>, records: RecordSource) => Item,
  ) {
    const items: Item[] = [];
    for (const slice of chunk(wanted, RECORDS_PER_SLICE)) {
      const written = await readTeam(db, member.teamId, (records) =>
        slice.flatMap((id) => {
          const record = records.get(type, id);
          return record && isLive(record) && mayExport(member, record)
            ? [write(record, records)]
            : [];
        }),
      );
      items.push(...written);
    }
    return items;
  }

  if (format === 'vcf') return Buffer.from((await mapRecords('customer', toVCard)).join(''));
  const headers = Object.keys(EXPORT_COLUMNS[kind]).map((slot) => slotLabel(kind, slot as Slot));
  const rows = await mapRecords(kind, rowWriter(kind));
  const isLarge = format === 'xlsx' && rows.length * headers.length > LARGE_FROM_CELLS;
  return workOnFile('writeTable', [format, headers, rows], { isLarge });
}

function rowWriter<Kind extends TransferKind>(kind: Kind) {
  const columns = Object.values(EXPORT_COLUMNS[kind]);
  return (record: RecordOf<Kind>, records: RecordSource) =>
    columns.map((column) => column(record, records));
}

async function idsInSight(db: Database, member: Actor, kind: TransferKind) {
  const text = `select id from ${tableOf(kind)} t where ${VISIBLE} order by created_at desc, id`;
  const rows = await runSql<{ id: string }>(db, text, [member.teamId, audienceKeys(member)]);
  return rows.map(({ id }) => id);
}
