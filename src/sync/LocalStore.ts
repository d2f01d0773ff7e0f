import type { AppServices } from '@/services/AppServices';
import { inTurns } from '@/utils/inTurns';
import { oneAtATime } from '@domain/oneAtATime';
import { LOAD_GROUPS, RECORD_TYPES, type AnyRecord, type RecordType } from '@domain/records';
import { parseOrRefuse, Refusal } from '@domain/Refusal';
import { Draft } from '@domain/store/Draft';
import { applyChange } from '@domain/sync/applyChange';
import { changeSchema, type Change, type Edit } from '@domain/sync/change';
import { SHARED_EFFECTS } from '@domain/sync/sharedEffects';
import type { ChangeResult } from '@domain/sync/wire';
import { toInstant } from '@domain/time';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { ChangeQueue, reasonOf } from './ChangeQueue';
import { ChunkStorage } from './ChunkStorage';
import { customerBehind } from './customerBehind';
import { readHomeCopy } from './HomeCopy';
import { RecordCache, type ReceivedPage } from './RecordCache';
import { RESEND_TERM, SentLog } from './SentLog';
import { SortedLists } from './SortedLists';
import { cachePrefix, queuePrefix, sentPrefix, type Owner } from './storageKeys';
import type { RecordView, SyncState } from './SyncState';

export class StorageFull extends Error {
  constructor(cause: unknown) {
    super('This device has no room to save. Free some storage and try again', { cause });
  }
}

/** One user's records and queue on this device. It knows nothing of the network. */
export class LocalStore {
  readonly state: StoreApi<SyncState>;
  private readonly queue: ChangeQueue;
  private readonly sent: SentLog;
  private readonly disk: ChunkStorage;
  private readonly cache: RecordCache;
  private readonly lists = new SortedLists();
  private readonly inTurn = inTurns();
  private readonly flush = oneAtATime(async () => (this.closed ? undefined : this.cache.flush()));
  private overlay: Draft;
  /** Waiting changes whose outcome the records already hold. */
  private coveredIds = new Set<string>();
  private closed = false;

  constructor(
    private readonly device: Pick<AppServices, 'storage' | 'clock' | 'newId'>,
    private readonly owner: Owner,
    private readonly onWritten?: () => void,
  ) {
    this.queue = new ChangeQueue(device.storage, queuePrefix(owner));
    this.sent = new SentLog(device.storage, sentPrefix(owner));
    this.disk = new ChunkStorage(device.storage, cachePrefix(owner));
    this.cache = new RecordCache(this.disk, owner.userId, (type, record) =>
      this.lists.markChanged(type, record),
    );
    this.overlay = new Draft(this.cache.records);
    this.state = createStore<SyncState>(() => ({
      ...this.snapshot(),
      loaded: 'nothing',
      unreachable: false,
      storageFailed: false,
      progress: null,
    }));
  }

  get cursor() {
    return this.cache.position?.cursor;
  }

  get waiting() {
    return this.queue.waiting;
  }

  /** Resent changes that were refused, and may fit once colleagues have resent theirs. */
  get retriable() {
    const now = this.cache.position?.heardAt ?? '';
    return this.queue.entries.flatMap(({ change, retryUntil = '' }) =>
      retryUntil > now ? change : [],
    );
  }

  /** Reads the disk, first what Home needs. Later calls pick up what another tab wrote. */
  async load() {
    if (this.state.getState().loaded === 'nothing') await this.inTurn(() => this.loadMain());
    // The queue first: a change that has left it by then is in the records.
    await this.inTurn(() => this.queue.load());
    // Saving does not wait for this: a large office's history takes seconds to read.
    await this.loadTypes(RECORD_TYPES, 'all');
  }

  loadQueue() {
    return this.changeQueue(() => this.queue.load());
  }

  /** Resolves once the edits are on disk and on screen. If one breaks a rule, none is saved. */
  save(edits: readonly Edit[]) {
    return this.inTurn(async () => {
      if (this.closed) throw new Refusal('forbidden', 'Sign in again to save this');
      const at = this.stamp();
      const changes = edits.map((edit) =>
        parseOrRefuse(changeSchema, { ...edit, id: this.device.newId(), at, resent: undefined }),
      );
      const { overlay } = this;
      const trial = new Draft(overlay);
      for (const change of changes) this.applyTo(trial, change);

      await this.queue
        .add(changes.map((change) => ({ change, customerId: customerBehind(overlay, change) })))
        .catch((cause) => Promise.reject(new StorageFull(cause)));
      // A page that came during the write may change what the edits do.
      if (overlay === this.overlay) overlay.adopt(trial);
      else this.replay(changes);
      this.publish();
      this.onWritten?.();
    });
  }

  /** Forgets refused changes. */
  async discard(changeIds: readonly string[]) {
    await this.changeQueue(() => this.queue.remove(changeIds));
    this.onWritten?.();
  }

  readSent() {
    return this.inTurn(() => this.sent.read());
  }

  /** Moves the resent changes that were refused back to the queue, where the user sees them. */
  async settleResent(changes: readonly Change[], results: readonly ChangeResult[]) {
    const retryUntil = toInstant(Date.parse(this.stamp()) + RESEND_TERM);
    const refused = changes.flatMap((change, index) => {
      const result = results[index];
      return result?.status === 'refused' ? { change, refusal: reasonOf(result), retryUntil } : [];
    });
    if (refused.length === 0) return;
    const refusedIds = new Set(refused.map(({ change }) => change.id));
    await this.changeQueue(async () => {
      const queuedIds = new Set(this.queue.entries.map(({ change }) => change.id));
      await this.queue.add(refused.filter(({ change }) => !queuedIds.has(change.id)));
      await this.sent.forget(({ changeId }) => refusedIds.has(changeId));
    });
  }

  /** `coveredIds` are changes that were answered before this page, the last of its run, was read. */
  take(received: ReceivedPage, coveredIds?: Iterable<string>) {
    if (coveredIds) this.coveredIds = new Set(coveredIds);
    this.cache.apply(received);
    this.rebuild();
  }

  replaceAll(pages: readonly ReceivedPage[]) {
    this.coveredIds.clear();
    this.cache.clear();
    for (const received of pages) this.cache.apply(received);
    this.rebuild();
  }

  /** Writes the records, and only then lets go of the changes whose effects they hold. */
  async persist(answered?: ReadonlyMap<string, ChangeResult>) {
    await this.flush();
    const now = Date.parse(this.cache.position?.heardAt ?? '');
    if (answered?.size) {
      await this.changeQueue(async () => {
        const queued = this.queue.entries.map(({ change }) => change);
        await this.sent.add(
          queued.filter(({ id }) => answered.get(id)?.status === 'applied'),
          now,
        );
        await this.queue.settle(answered);
      });
    }
    await this.inTurn(() => this.sent.forget(({ sentAt }) => sentAt < now - RESEND_TERM));
    this.onWritten?.();
  }

  /** Resolves once nothing more will be written. */
  async close() {
    this.closed = true;
    await Promise.all([this.flush(), this.inTurn(async () => {})]);
  }

  private async loadMain() {
    await this.queue.load();
    // A waiting change may build on any record, and Home must not be shown without it.
    if (this.waiting.length === 0) {
      const home = await readHomeCopy(this.disk, this.device.clock()).catch(() => undefined);
      if (home) this.state.setState({ ...home, queue: this.queue.entries, loaded: 'home' });
    }
    await this.loadTypes(LOAD_GROUPS.slice(0, -1).flat(), 'main');
  }

  private async loadTypes(types: readonly RecordType[], loaded: SyncState['loaded']) {
    // Half a copy under a whole copy's cursor would never be made good.
    await this.cache.load(types).catch(() => this.cache.clear());
    this.rebuild();
    this.state.setState({ loaded });
  }

  private changeQueue(work: () => Promise<void>) {
    return this.inTurn(async () => {
      if (this.closed) return;
      await work();
      this.rebuild();
    });
  }

  /** Server time as well as it is known, and never before what this edit may be answering. */
  private stamp() {
    const { clockOffset = 0, heardAt } = this.cache.position ?? {};
    const floors = [heardAt, this.waiting.at(-1)?.at].map((instant) =>
      instant ? Date.parse(instant) : 0,
    );
    return toInstant(Math.max(this.device.clock() + clockOffset, ...floors));
  }

  private applyTo(records: Draft, change: Change) {
    const { userId, teamId } = this.owner;
    const actor = records.get('user', userId);
    if (!actor) throw new Refusal('conflict', 'Wait for the first sync to start');
    applyChange({ records, teamId, now: change.at, effects: SHARED_EFFECTS }, actor, change);
  }

  private rebuild() {
    this.markOverlayChanged();
    this.overlay = new Draft(this.cache.records);
    this.replay(this.waiting.filter(({ id }) => !this.coveredIds.has(id)));
    this.publish();
  }

  private replay(changes: readonly Change[]) {
    for (const change of changes) {
      try {
        this.applyTo(this.overlay, change);
      } catch (error) {
        // It no longer fits what the server sent, but the verdict is the server's to give.
        if (!(error instanceof Refusal)) throw error;
      }
    }
  }

  private publish() {
    this.markOverlayChanged();
    this.state.setState(this.snapshot());
  }

  private markOverlayChanged() {
    for (const { type, id, after } of this.overlay.writes.values()) {
      this.lists.markChanged(type, this.cache.records.get(type, id));
      this.lists.markChanged(type, after);
    }
  }

  private everyRecord(type: RecordType): AnyRecord[] {
    const queued = [...this.overlay.writes.values()].filter((write) => write.type === type);
    const queuedIds = new Set(queued.map(({ id }) => id));
    const confirmed = this.cache.records.all(type).filter(({ id }) => !queuedIds.has(id));
    return confirmed.concat(queued.flatMap(({ after }): AnyRecord | [] => after ?? []));
  }

  private snapshot() {
    const records: RecordView = {
      get: (type, id) => this.overlay.get(type, id),
      where: (type, field, value) => this.overlay.where(type, field, value),
      list: (type) => this.lists.get(type, this.overlay, () => this.everyRecord(type)),
      isWhole: () => this.state.getState().loaded === 'all' && !this.cache.position?.more,
    };
    return {
      records,
      requestTotals: null,
      hasCopy: this.cache.position?.complete ?? false,
      lastSyncAt: this.cache.position?.heardAt ?? null,
      queue: this.queue.entries,
      waitingIds: new Set(this.waiting.map(({ recordId }) => recordId)),
    };
  }
}
