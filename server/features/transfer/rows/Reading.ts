import type { RecordOf } from '@domain/records';
import type { TransferKind } from '@domain/transfer/slots';
import type { KnownPerson } from './Directory';
import type { Office } from './Office';
import type { RowReader } from './RowReader';

/** What a row says, before the records' own rules have judged it. */
export interface Reading<Kind extends TransferKind = TransferKind> {
  fields: Partial<RecordOf<Kind>>;
  note: string[];
  /** The customer that it points at, who is added if the team lacks them. */
  customer?: KnownPerson;
  /** The team has all that the row says. */
  isKnown?: boolean;
  /** It brings in a customer whose phone or e-mail another one has. */
  isDuplicate?: boolean;
}

export type ReadRow<Kind extends TransferKind> = (
  row: RowReader,
  office: Office,
  id: string,
) => Reading<Kind>;
