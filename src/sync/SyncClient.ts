import type { ApiClient } from '@/api/ApiClient';
import type { AppServices } from '@/services/AppServices';
import { oneAtATime } from '@domain/oneAtATime';
import type { Edit } from '@domain/sync/change';
import { SECOND } from '@domain/time';
import { shallow } from 'zustand/vanilla/shallow';
import { LocalStore } from './LocalStore';
import { stayConnected } from './stayConnected';
import { ownerPrefix, type Owner } from './storageKeys';
import type { LinkStatus } from './SyncState';

type TabNews = { type: 'written' | 'pull' | 'opened' } | { type: 'status'; status: LinkStatus };

const REREAD_AFTER = SECOND;

const statusOf = ({ unreachable, storageFailed, progress }: LinkStatus) => ({
  unreachable,
  storageFailed,
  progress,
});

/**
 * What screens read and save through. Any tab may add to the queue, but only the one that holds
 * the lock talks to the server and writes records. The others follow the disk.
 */
export class SyncClient {
  readonly state;
  private readonly local;
  private readonly channel;
  private connection: ReturnType<typeof stayConnected> | undefined;
  private resign: (() => void) | undefined;
  private closed = false;

  constructor(
    private readonly services: AppServices,
    private readonly api: ApiClient,
    readonly owner: Owner,
  ) {
    this.channel = services.tabs.openChannel<TabNews>(ownerPrefix(owner), (news) =>
      this.hear(news),
    );
    this.local = new LocalStore(services, owner, () => this.channel.post({ type: 'written' }));
    this.state = this.local.state;
  }

  async open() {
    await this.followDisk();
    this.channel.post({ type: 'opened' });
    void this.services.tabs.withLock(ownerPrefix(this.owner), () => this.lead());
  }

  /** Throws a `Refusal` if an edit breaks a rule, or `StorageFull`. */
  readonly save = async (...edits: Edit[]) => {
    if (edits.length === 0) return;
    await this.local.save(edits);
    void this.connection?.send();
  };

  discard(changeIds: readonly string[]) {
    return this.local.discard(changeIds);
  }

  async syncNow() {
    if (this.connection) await this.connection.pull();
    else this.channel.post({ type: 'pull' });
  }

  async close() {
    this.closed = true;
    this.connection?.stop();
    this.channel.close();
    await this.local.close();
    this.resign?.();
  }

  private readonly followDisk = oneAtATime(async () => {
    try {
      await (this.connection ? this.local.loadQueue() : this.local.load());
      void this.connection?.send();
    } catch {
      this.state.setState({ storageFailed: true });
    }
  });

  private async lead() {
    // The tab that led before may have written since.
    await this.followDisk();
    // Part of a copy, saved under the whole copy's cursor, would never be made good.
    while (!this.closed && this.state.getState().loaded !== 'all') {
      await new Promise<void>((resolve) => this.services.setTimer(REREAD_AFTER, resolve));
      await this.followDisk();
    }
    if (this.closed) return;
    this.connection = stayConnected(this.services, this.api, this.local);
    this.state.subscribe((state, previous) => {
      if (!shallow(statusOf(state), statusOf(previous))) this.postStatus();
    });
    this.postStatus();
    await new Promise<void>((resolve) => (this.resign = resolve));
  }

  private postStatus() {
    this.channel.post({ type: 'status', status: statusOf(this.state.getState()) });
  }

  private hear(news: TabNews) {
    if (news.type === 'written') void this.followDisk();
    else if (news.type === 'status') this.state.setState(news.status);
    else if (news.type === 'pull') void this.connection?.pull();
    else if (this.connection) this.postStatus();
  }
}
