import { hasCode } from '@/api/ApiError';
import type { SyncCalls } from '@/api/syncCalls';
import { LIMITS } from '@domain/limits';
import { oneAtATime } from '@domain/oneAtATime';
import type { Change } from '@domain/sync/change';
import type { ChangeResult, Page } from '@domain/sync/wire';
import chunk from 'lodash/chunk.js';
import type { LocalStore } from './LocalStore';
import type { ReceivedPage } from './RecordCache';

const SMALLEST_SHARE = 1 / LIMITS.changesPerPush;

/** Sends the queue and fetches what is new, one exchange at a time. */
export class Exchange {
  /** Answers to changes that stay in the queue until their effects are on disk. */
  private readonly answered = new Map<string, ChangeResult>();
  private readonly offers: (ReceivedPage & { from: string })[] = [];
  private behind = true;
  /** Where this device stood when it last tried its refused resends again. */
  private retriedAt: string | undefined;
  /** How much of a full batch or page to attempt. It shrinks on a weak signal. */
  private share = 1;

  constructor(
    private readonly local: LocalStore,
    private readonly calls: SyncCalls,
    private readonly clock: () => number,
  ) {}

  /** Rejects if the server could not be reached. Nothing is lost by that. */
  readonly run = oneAtATime(async () => {
    try {
      await this.sendAndFetch().catch(async (error) => {
        if (!hasCode(error, 'cursor_expired')) throw error;
        await this.resend();
        await this.fetchFreshCopy();
        await this.sendAndFetch();
      });
      this.share = Math.min(1, this.share * 2);
      this.local.state.setState({ unreachable: false });
    } catch (error) {
      this.behind = true;
      if (hasCode(error, 'timeout', 'too_large'))
        this.share = Math.max(SMALLEST_SHARE, this.share / 8);
      this.local.state.setState({ unreachable: true });
      throw error;
    }
  });

  /** Makes the next run ask the server even if there is nothing to send. */
  expectNews() {
    this.behind = true;
  }

  /** A page that came by the socket, which saves a pull if it starts where this device stands. */
  offer(from: string, page: Page) {
    this.offers.push({ from, page, receivedAt: this.clock() });
  }

  private async sendAndFetch() {
    if (!this.local.cursor) await this.resend();
    for (const offer of this.offers.splice(0)) {
      if (offer.from === this.local.cursor) this.local.take(offer);
      else if (offer.page.cursor !== this.local.cursor) this.behind = true;
    }
    do {
      await this.send(this.unanswered().slice(0, this.batchSize));
      await this.catchUp();
      await this.retryResent();
      await this.persist(this.answered);
    } while (this.unanswered().length > 0);
  }

  /**
   * A lost cursor may mean that the server was restored from a backup. This comes before any new
   * cursor, so a crash cannot skip it. If nothing was lost, the receipts make it a no-op.
   */
  private async resend() {
    this.answered.clear();
    const sent = (await this.local.readSent()).map((change) => ({ ...change, resent: true }));
    for (const batch of chunk(sent, this.batchSize)) {
      const { results } = await this.calls.push(batch, this.pageAfter(undefined));
      await this.local.settleResent(batch, results);
    }
  }

  private async retryResent() {
    const { cursor, retriable } = this.local;
    if (cursor === this.retriedAt) return;
    for (const batch of chunk(retriable, this.batchSize)) await this.send(batch);
    await this.catchUp();
    this.retriedAt = cursor;
  }

  private unanswered() {
    return this.local.waiting.filter(({ id }) => !this.answered.has(id));
  }

  private get batchSize() {
    return Math.ceil(LIMITS.changesPerPush * this.share);
  }

  private async send(batch: Change[]) {
    if (batch.length === 0) return;
    // The answer brings all that the socket has told of so far.
    this.behind = false;
    this.offers.length = 0;
    const askedAt = this.clock();
    const { results, page } = await this.calls.push(batch, this.pageAfter(this.local.cursor));
    for (const result of results) this.answered.set(result.id, result);
    if (page) this.take(this.received(page, askedAt));
    if (!page || page.more) this.behind = true;
  }

  private async catchUp() {
    if (!this.behind) return;
    this.behind = false;
    await this.pullAll(this.local.cursor, (received) => {
      this.take(received);
      // Written while the next page travels.
      if (received.page.more) void this.persist();
    });
  }

  /** The old copy stays on screen until the new one is whole. */
  private async fetchFreshCopy() {
    const pages: ReceivedPage[] = [];
    await this.pullAll(undefined, (received) => pages.push(received));
    this.local.replaceAll(pages);
  }

  private async pullAll(cursor: string | undefined, onPage: (received: ReceivedPage) => void) {
    let page: Page | undefined;
    do {
      const askedAt = this.clock();
      page = await this.calls.pull(this.pageAfter(page?.cursor ?? cursor));
      onPage(this.received(page, askedAt));
    } while (page.more);
  }

  private take(received: ReceivedPage) {
    this.local.take(received, received.page.more ? undefined : this.answered.keys());
  }

  /** A full disk is reported, but stops neither sending nor fetching. */
  private async persist(answered?: Map<string, ChangeResult>) {
    try {
      await this.local.persist(answered);
      answered?.clear();
      this.local.state.setState({ storageFailed: false });
    } catch {
      this.local.state.setState({ storageFailed: true });
    }
  }

  private pageAfter(cursor: string | undefined) {
    return { cursor, limit: Math.ceil(LIMITS.recordsPerPage * this.share) };
  }

  private received(page: Page, askedAt: number): ReceivedPage {
    this.local.state.setState(({ progress }) => {
      const sofar = page.total === undefined ? progress : { received: 0, total: page.total };
      const count = Object.values(page.records).reduce((sum, records) => sum + records.length, 0);
      return {
        unreachable: false,
        progress: page.more && sofar ? { ...sofar, received: sofar.received + count } : null,
      };
    });
    return { page, askedAt, receivedAt: this.clock() };
  }
}
