import { inTurns } from '@/utils/inTurns';
import { parseStored } from '@/utils/parseStored';
import isEqual from 'lodash/isEqual.js';
import { z } from 'zod';
import { readValue, type KeyValueStore } from '../KeyValueStore';
import { cancel, pendingIds, raise, readPermission } from './phoneNotifications';
import type { TimedMessage } from './PushChannel';

const KEY = 'device/alarms';
const timesById = z.record(z.string(), z.number());

/**
 * Messages that the system holds until their time. Those handed over are noted on disk, since one
 * may fire, and be swiped away, while the app is closed.
 */
export class PhoneAlarms {
  private readonly inTurn = inTurns();
  private wanted: readonly TimedMessage[] | undefined;

  constructor(
    private readonly storage: KeyValueStore,
    private readonly clock: () => number,
  ) {}

  async set(messages: readonly TimedMessage[]) {
    if (isEqual(messages, this.wanted)) return;
    this.wanted = messages;
    await this.renew();
  }

  isWanted(id: string) {
    return this.wanted?.some((message) => message.id === id) ?? false;
  }

  renew() {
    return this.inTurn(async () => {
      const { wanted } = this;
      if (!wanted) return;
      for (const id of await pendingIds()) if (!this.isWanted(id)) await cancel(id);

      const earlier = await this.handedOver();
      const isAllowed = (await readPermission()) === 'granted';
      const times: Record<string, number> = {};
      for (const { at, ...message } of wanted) {
        const isDueLater = isAllowed && at > this.clock();
        if (isDueLater) await raise(message, at);
        if (isDueLater || message.id in earlier) times[message.id] = at;
      }
      await (wanted.length > 0
        ? this.storage.setMany({ [KEY]: JSON.stringify(times) })
        : this.storage.removeMany([KEY]));
    });
  }

  /** Whether an alarm has shown this message, or will on time. One that is running late gives way. */
  covers(id: string) {
    return this.inTurn(async () => {
      const at = (await this.handedOver())[id];
      if (at === undefined) return false;
      const isLate = at <= this.clock() && (await pendingIds()).includes(id);
      if (isLate) await cancel(id);
      return !isLate;
    });
  }

  private async handedOver() {
    return parseStored(timesById, await readValue(this.storage, KEY)) ?? {};
  }
}
