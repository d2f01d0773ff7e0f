import { accountCalls, signInCalls } from '@/api/accountCalls';
import { ApiClient } from '@/api/ApiClient';
import type { ApiError } from '@/api/ApiError';
import { createHttp } from '@/api/http';
import type { AppServices } from '@/services/AppServices';
import { keysUnder, readValue, removeUnder } from '@/services/KeyValueStore';
import { StorageFull } from '@/sync/LocalStore';
import { PhotoClient } from '@/sync/photos/PhotoClient';
import { cachePrefix, ownerPrefix, userPrefix } from '@/sync/storageKeys';
import { SyncClient } from '@/sync/SyncClient';
import { inTurns } from '@/utils/inTurns';
import { parseStored } from '@/utils/parseStored';
import { accountUser, type AccountUser, type SignedIn } from '@domain/accounts';
import isEqual from 'lodash/isEqual.js';
import { z } from 'zod';
import { createStore } from 'zustand/vanilla';

const USER_KEY = 'session/user';
const UNFINISHED_SIGN_OUT_KEY = 'session/signing-out';

/** Takes the user's place on disk until their data is cleared, so that a restart finishes it. */
const leavingMark = z.object({ prefixToClear: z.string() });

export type SessionNotice = 'signedOut' | 'expired' | 'removed' | 'erased' | 'passwordEnded';

export interface SessionState {
  restored: boolean;
  account: {
    user: AccountUser;
    api: ApiClient;
    sync: SyncClient | null;
    photos: PhotoClient | null;
  } | null;
  /** What last happened to the sign-in, for the screen that follows to explain. */
  notice: SessionNotice | null;
}

/** Who is signed in on this device, and the opening and clearing of their local data. */
export class Session {
  readonly state = createStore<SessionState>(() => ({
    restored: false,
    account: null,
    notice: null,
  }));
  readonly calls;
  private readonly inTurn = inTurns();
  private channel: { post(user: AccountUser | null): void; close(): void } | undefined;

  constructor(private readonly services: AppServices) {
    this.calls = signInCalls(createHttp(services));
  }

  /** Opens from the disk alone, so it needs no connection. */
  async restore() {
    const { storage, tabs } = this.services;
    this.channel = tabs.openChannel<AccountUser | null>(
      'keyturn/session',
      (user) => void this.inTurn(() => this.follow(user ?? undefined)),
    );
    const wasLeaving = await this.inTurn(async () => {
      const stored = await readValue(storage, USER_KEY);
      const leaving = parseStored(leavingMark, stored);
      if (leaving) await this.forgetUser(leaving.prefixToClear);
      await this.follow(parseStored(accountUser, stored));
      return leaving !== undefined;
    }).finally(() => this.state.setState({ restored: true }));
    if (wasLeaving || (await readValue(storage, UNFINISHED_SIGN_OUT_KEY)))
      await this.endServerSession();
  }

  enter({ accessToken, refreshToken, user, passwordEnded }: SignedIn) {
    return this.inTurn(async () => {
      await this.services.storage.removeMany([UNFINISHED_SIGN_OUT_KEY]);
      await this.remember(user).catch((cause) => Promise.reject(new StorageFull(cause)));
      await this.services.tokenStore.write({ accessToken, refreshToken });
      this.state.setState({ notice: passwordEnded ? 'passwordEnded' : null });
      await this.adopt(user);
    });
  }

  /** Takes in the account as the server now describes it. */
  update(user: AccountUser) {
    return this.inTurn(async () => {
      if (!this.account || isEqual(user, this.account.user)) return;
      // A full disk must not keep a removed member's device from clearing itself. Whatever it
      // still says of the user, the server corrects after the next start.
      await this.remember(user).catch(() => {});
      await this.adopt(user);
    });
  }

  /** Clears the device, unsent changes included. */
  async signOut(notice: SessionNotice = 'signedOut') {
    const { refreshToken } = await this.services.tokenStore.read();
    await this.leave(notice);
    await this.endServerSession(refreshToken);
  }

  close() {
    this.channel?.close();
    return this.inTurn(() => this.show(undefined));
  }

  private get account() {
    return this.state.getState().account;
  }

  /** Follows the disk, or another tab that has just signed in or out. */
  private async follow(user: AccountUser | undefined) {
    // Also drops tokens that the keychain kept through a reinstall.
    if (!user || (this.account && this.account.user.id !== user.id))
      await this.services.tokenStore.write({});
    await this.show(user);
    this.state.setState({ restored: true });
    // A crash may have cut this short, or this tab may have written since.
    if (user) await this.clearFormerTeams(user);
  }

  private remember(user: AccountUser) {
    return this.services.storage.setMany({ [USER_KEY]: JSON.stringify(user) });
  }

  private async adopt(user: AccountUser) {
    await this.show(user);
    this.channel?.post(user);
    await this.clearFormerTeams(user);
  }

  private async clearFormerTeams(user: AccountUser) {
    const { storage, files } = this.services;
    const current = user.teamId && ownerPrefix({ userId: user.id, teamId: user.teamId });
    for (const store of [storage, files]) {
      const held = await keysUnder(store, userPrefix(user.id));
      await store.removeMany(held.filter((key) => !current || !key.startsWith(current)));
    }
  }

  private async show(user: AccountUser | undefined) {
    const previous = this.account;
    if (user && previous?.user.id === user.id && previous.user.teamId === user.teamId) {
      return this.state.setState({ account: { ...previous, user } });
    }
    previous?.api.close();
    await Promise.all([previous?.photos?.close(), previous?.sync?.close()]);
    if (!user) return this.state.setState({ account: null });

    const api = new ApiClient(this.services, user, {
      onUser: (refreshed) => void this.update(refreshed),
      onAccessEnded: (error) => void this.accessEnded(user, error),
    });
    const sync = user.teamId
      ? new SyncClient(this.services, api, { userId: user.id, teamId: user.teamId })
      : null;
    const photos = sync && new PhotoClient(this.services, api, sync);
    this.state.setState({ account: { user, api, sync, photos } });
    if (sync) void photos?.open(sync.open());
  }

  private async accessEnded(user: AccountUser, { code, status }: ApiError) {
    if (status === 401) return this.leave(code === 'removed' ? 'erased' : 'expired');
    this.state.setState({ notice: 'removed' });
    await this.update({ ...user, teamId: null, role: null });
    await this.recheck();
  }

  /** Asks the server for the account, which another device may have changed. Silent when offline. */
  async recheck() {
    const answer =
      this.account &&
      (await accountCalls(this.account.api)
        .read()
        .catch(() => null));
    // Someone else may have signed in while the answer travelled.
    if (answer && answer.user.id === this.account?.user.id) await this.update(answer.user);
  }

  private leave(notice: SessionNotice) {
    return this.inTurn(async () => {
      if (!this.account) return;
      const { user, sync } = this.account;
      const { storage, tokenStore } = this.services;
      // A sign-in that merely ran out keeps its queue, and what it sent, for the next one.
      const prefix = notice === 'expired' && sync ? cachePrefix(sync.owner) : userPrefix(user.id);
      // A full disk must not keep anyone signed in.
      await storage
        .setMany({ [USER_KEY]: JSON.stringify({ prefixToClear: prefix }) })
        .catch(() => {});
      this.state.setState({ notice });
      await this.show(undefined);
      await this.forgetUser(prefix);
      await tokenStore.write({});
      this.channel?.post(null);
      // The lock comes free once every other tab has stopped writing.
      if (sync)
        await this.services.tabs.withLock(ownerPrefix(sync.owner), () => this.clear(prefix));
    });
  }

  private async forgetUser(prefix: string) {
    await this.clear(prefix);
    await this.services.storage.removeMany([USER_KEY]);
  }

  private clear(prefix: string) {
    const { storage, files } = this.services;
    return Promise.all([removeUnder(storage, prefix), removeUnder(files, prefix)]);
  }

  /** Only the server can end its cookie, so a sign-out made offline is finished at the next start. */
  private async endServerSession(refreshToken?: string) {
    const { storage } = this.services;
    // With a full disk the device is signed out all the same, and the cookie is left to expire.
    const putOff = () => storage.setMany({ [UNFINISHED_SIGN_OUT_KEY]: 'true' }).catch(() => {});
    await this.calls.signOut(refreshToken).then(
      () => storage.removeMany([UNFINISHED_SIGN_OUT_KEY]),
      () => (this.account ? undefined : putOff()),
    );
  }
}
