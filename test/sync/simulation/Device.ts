import assert from 'node:assert/strict';
import { Session } from '@/auth/Session';
import { StorageFull } from '@/sync/LocalStore';
import { inTurns } from '@/utils/inTurns';
import memoize from 'lodash/memoize.js';
import { MemoryFiles } from '../../standIns/MemoryFiles';
import { Disk } from './Disk';

/** Web Locks and BroadcastChannel, for the tabs of one browser. */
function linkTabs() {
  const lockNamed = memoize((_name) => inTurns());
  const channels = new Set();
  return {
    withLock: (name, work) => lockNamed(name)(work),
    openChannel(name, hear) {
      const channel = { name, hear };
      channels.add(channel);
      return {
        close: () => channels.delete(channel),
        post(message) {
          if (!channels.has(channel)) return;
          for (const other of channels) {
            if (other === channel || other.name !== name) continue;
            queueMicrotask(() => channels.has(other) && other.hear(message));
          }
        },
      };
    },
  };
}

/** A phone, or a browser with two tabs, that runs the app's own session and sync code. */
export class Device {
  tabs = [];
  disk = new Disk(() => this.switchOff());
  isOnline = true;
  cookies = {};
  /** How far its clock is from the server's. */
  skew = 0;
  timers = new Set();
  private keychain = { tokens: {} };

  constructor(
    private readonly world,
    readonly name,
    readonly owner,
    readonly isBrowser,
  ) {}

  get user() {
    return this.tabs[0]?.account?.user;
  }

  switchOn() {
    const link = linkTabs();
    this.tabs = (this.isBrowser ? [1, 2] : [1]).map(() => this.openTab(link));
  }

  /** Without warning. Calls that have left may still reach the server. */
  switchOff() {
    const { network } = this.world;
    for (const line of this.lines) network.hangUp(line);
    for (const tab of this.tabs.splice(0)) tab.isRunning = false;
    this.timers.clear();
    this.disk.writesUntilPowerCut = Infinity;
  }

  setOnline(isOnline) {
    const { network } = this.world;
    if (isOnline === this.isOnline) return;
    this.isOnline = isOnline;
    for (const call of network.calls.filter(({ device }) => device === this)) network.fail(call);
    for (const { watchers } of this.tabs) watchers.forEach((report) => report(isOnline));
  }

  enter({ refreshToken, ...signedIn }) {
    if (this.isBrowser) this.cookies.keyturn_refresh = refreshToken;
    void this.tabs[0].session
      .enter(this.isBrowser ? signedIn : { ...signedIn, refreshToken })
      .catch((error) => assert(error instanceof StorageFull, error));
  }

  ringTimers() {
    for (const timer of [...this.timers])
      if (timer.at <= this.world.server.now && this.timers.delete(timer)) timer.action();
  }

  private get lines() {
    return this.world.network.lines.filter(({ tab }) => tab.device === this);
  }

  private openTab(tabs) {
    const { server, network, dice } = this.world;
    const tab = {
      device: this,
      isRunning: true,
      watchers: new Set(),
      tokens: {},
      /** The ids given to its latest save. */
      changeIds: [],
      get account() {
        return this.session.state.getState().account;
      },
    };
    const vault = this.isBrowser ? tab : this.keychain;
    tab.session = new Session({
      apiUrl: 'http://keyturn.test/api',
      httpAdapter: (config) => network.send(tab, config),
      openSocket: () => network.openSocket(tab),
      storage: this.disk.storageFor(tab),
      files: new MemoryFiles(),
      tokenStore: {
        usesCookie: this.isBrowser,
        read: async () => vault.tokens,
        write: async (tokens) => void (tab.isRunning && (vault.tokens = tokens)),
      },
      tabs,
      watchConnectivity(report) {
        tab.watchers.add(report);
        return () => tab.watchers.delete(report);
      },
      clock: () => server.now + this.skew,
      setTimer: (delay, action) => {
        // Rounded up to a doubling, which takes out the socket's random spread.
        const timer = { at: server.now + roundUp(delay), action };
        if (tab.isRunning) this.timers.add(timer);
        return () => this.timers.delete(timer);
      },
      newId() {
        tab.changeIds.push(dice.id());
        return tab.changeIds.at(-1);
      },
    });
    void tab.session.restore();
    return tab;
  }
}

const roundUp = (delay) =>
  Number.isInteger(delay) ? delay : 1000 * 2 ** Math.ceil(Math.log2(delay / 1000));
