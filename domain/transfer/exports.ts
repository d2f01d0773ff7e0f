import { isLead, type Actor } from '../access';
import type { RecordOf } from '../records';
import type { TransferKind } from './slots';

export const MIME_TYPES = {
  csv: 'text/csv',
  xlsx: 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
  vcf: 'text/vcard',
};
export type ExportFormat = keyof typeof MIME_TYPES;

export const mayExport = (actor: Actor, record: RecordOf<TransferKind>) =>
  isLead(actor) || actor.id === ('assigneeId' in record ? record.assigneeId : record.ownerId);
