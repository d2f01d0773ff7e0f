import type { RecordSource } from '../store/RecordSource';
import { RECORD_TYPES, rulesFor, type LooseRecord, type RecordType } from './index';

export const linksOf = (type: RecordType, record: LooseRecord) =>
  rulesFor(type).links.filter((link) => link.when?.(record) ?? true);

export function parentOf(records: RecordSource, type: RecordType, record: LooseRecord) {
  const link = linksOf(type, record).find(({ parent, field }) => parent && record[field]);
  const parent: LooseRecord | undefined = link && records.get(link.to, String(record[link.field]));
  return link && parent && { type: link.to, record: parent };
}

const ALL_LINKS = RECORD_TYPES.flatMap((type) =>
  rulesFor(type).links.map((link) => ({ type, link })),
);

function linkedTo(records: RecordSource, target: RecordType, id: string, asParent: boolean) {
  return ALL_LINKS.filter(
    ({ link }) => link.to === target && Boolean(link.parent) === asParent,
  ).flatMap(({ type, link }) =>
    records
      .where(type, link.field as 'id', id)
      .filter((record) => link.when?.(record) ?? true)
      .map((record: LooseRecord) => ({ type, field: link.field, record })),
  );
}

/** Records that live and die with this one. */
export const childrenOf = (records: RecordSource, type: RecordType, id: string) =>
  linkedTo(records, type, id, true);

/** Records that merely point at this one. */
export const mentionsOf = (records: RecordSource, type: RecordType, id: string) =>
  linkedTo(records, type, id, false);
