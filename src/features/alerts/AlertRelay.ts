import { sessionFor } from '@/auth/useSession';
import type { AppServices } from '@/services/AppServices';
import type { SyncClient } from '@/sync/SyncClient';
import { oneAtATime } from '@domain/oneAtATime';
import { isUnread, type InboxAlert } from '@domain/records/notification';
import memoize from 'lodash/memoize.js';
import { messageIdOf, messagesFor, remindersFor } from './pushMessages';

/** The one relay of a running app, started on first use. */
export const alertRelayFor = memoize((services: AppServices) => new AlertRelay(services));

/**
 * Keeps the `PushChannel` in step with the signed-in user's inbox and appointments. It is no hook,
 * as an app woken in the background draws no screen.
 */
class AlertRelay {
  /** Undefined until the session is restored; null when nobody is in a team. */
  private sync: SyncClient | null | undefined;
  private stopWatching: (() => void) | undefined;
  private arrivals: InboxAlert[] = [];
  private shownInbox: readonly InboxAlert[] | undefined;

  /** Resolves once the channel knows all that has happened so far. */
  readonly settle = oneAtATime(() => this.relay().catch(console.error));

  constructor(private readonly services: AppServices) {
    const { state } = sessionFor(services);
    const follow = () => {
      const { restored, account } = state.getState();
      if (restored) this.watch(account?.sync ?? null);
    };
    state.subscribe(follow);
    follow();
  }

  private watch(sync: SyncClient | null) {
    if (sync === this.sync) return;
    this.stopWatching?.();
    this.sync = sync;
    this.arrivals = [];
    const knownIds = new Set(
      sync?.state
        .getState()
        .records.list('notification')
        .map(({ id }) => id),
    );

    this.stopWatching = sync?.state.subscribe(({ records }, previous) => {
      const fresh = records.list('notification').filter(({ id }) => !knownIds.has(id));
      for (const { id } of fresh) knownIds.add(id);
      // What comes from the disk, or in a first sync, is not news.
      if (previous.hasCopy) this.arrivals.unshift(...fresh);
      if (records !== previous.records) void this.settle();
    });
    void this.settle();
  }

  private async relay() {
    const { pushChannel, clock } = this.services;
    if (!this.sync) {
      await pushChannel.schedule?.([]);
      return pushChannel.showUnread([]);
    }

    const { records, hasCopy } = this.sync.state.getState();
    const me = records.get('user', this.sync.owner.userId);
    if (!me || !hasCopy) return;
    const inbox = records.list('notification');
    const messages = messagesFor(me, this.arrivals.splice(0), records, clock());

    for (const message of messages) await pushChannel.deliver(message);
    await pushChannel.schedule?.(remindersFor(me, records, clock()));
    if (inbox === this.shownInbox) return;
    this.shownInbox = inbox;
    await pushChannel.showUnread(
      inbox.filter(isUnread).map((alert) => messageIdOf(alert, records)),
    );
  }
}
