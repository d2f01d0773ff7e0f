import type { RecordOf, RecordType } from '../records';
import type { RefusalCode } from '../Refusal';
import { SECOND } from '../time';

export interface RefusalReason {
  code: RefusalCode;
  message: string;
  field?: string;
}

export type ChangeResult = { id: string } & (
  { status: 'applied' } | ({ status: 'refused' } & RefusalReason)
);

export interface Page {
  cursor: string;
  more: boolean;
  now: string;
  /** On the first of several pages: how many records the whole copy holds. */
  total?: number;
  records: { [Type in RecordType]?: RecordOf<Type>[] };
  removed: { [Type in RecordType]?: string[] };
}

export interface PushAnswer {
  results: ChangeResult[];
  page?: Page;
}

export type LiveMessage =
  { type: 'ready' | 'heartbeat' } | { type: 'changed'; from?: string; page?: Page };

export const LIVE_HEARTBEAT = 25 * SECOND;

/** The socket's close code when access is refused. Its reason is the error's code. */
export const LIVE_REFUSED = 4401;
