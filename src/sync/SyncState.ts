import type { RecordOf, RecordType } from '@domain/records';
import type { RequestStatus } from '@domain/records/request';
import type { RecordSource } from '@domain/store/RecordSource';
import type { QueuedChange } from './ChangeQueue';

/** What screens show: the server's last word with the queue replayed on top. */
export interface RecordView extends RecordSource {
  /** The type's live records, newest first. */
  list<Type extends RecordType>(type: Type): readonly RecordOf<Type>[];
  /** Whether they show one moment of the team, which they do not midway through a load or a pull. */
  isWhole(): boolean;
}

export interface LinkStatus {
  /** The last attempt to reach the server failed. */
  unreachable: boolean;
  /** What the server sent could not be written to disk. */
  storageFailed: boolean;
  /** While a whole copy is being fetched. */
  progress: { received: number; total: number } | null;
}

export interface SyncState extends LinkStatus {
  /** A new object whenever any record changes. */
  records: RecordView;
  /** Read from disk so far: what `home` shows, then in `main` all but notes, answers and history. */
  loaded: 'nothing' | 'home' | 'main' | 'all';
  /** While only Home's records are loaded: how many requests the whole copy holds. */
  requestTotals: Record<RequestStatus, number> | null;
  /** A first sync has run to its end, and its main records are loaded. */
  hasCopy: boolean;
  lastSyncAt: string | null;
  /** Waiting and refused changes, oldest first. */
  queue: readonly QueuedChange[];
  /** Records with a change that the server has yet to take. */
  waitingIds: ReadonlySet<string>;
}

/** Whether Home has all that it shows. */
export const isHomeFilled = ({ hasCopy, loaded }: SyncState) => hasCopy || loaded === 'home';
