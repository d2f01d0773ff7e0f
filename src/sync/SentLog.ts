import { keysUnder, type KeyValueStore } from '@/services/KeyValueStore';
import { parseStored } from '@/utils/parseStored';
import { changeSchema, type Change } from '@domain/sync/change';
import { DAY } from '@domain/time';
import partition from 'lodash/partition.js';
import sortBy from 'lodash/sortBy.js';
import uniqBy from 'lodash/uniqBy.js';

export const RESEND_TERM = 7 * DAY;

/** All that is needed to order and expire a change is in its key, so values are seldom read. */
interface Label {
  serial: number;
  sentAt: number;
  changeId: string;
}

/** The last week's applied changes, which a server restored from a backup may have lost. */
export class SentLog {
  private labels: Label[] | undefined;

  constructor(
    private readonly storage: KeyValueStore,
    private readonly prefix: string,
  ) {}

  /** In the order that they were applied. */
  async read() {
    const keys = (await this.list()).map(this.keyOf);
    const stored = await this.storage.getMany(keys);
    const changes = keys.flatMap((key) => parseStored(changeSchema, stored[key]) ?? []);
    // A crash just before a change left the queue logs it twice.
    return uniqBy(changes, 'id');
  }

  async add(changes: readonly Change[], sentAt: number) {
    const labels = await this.list();
    const entries = changes.map((change) => {
      const label = { serial: (labels.at(-1)?.serial ?? 0) + 1, sentAt, changeId: change.id };
      labels.push(label);
      return [this.keyOf(label), JSON.stringify(change)];
    });
    await this.storage.setMany(Object.fromEntries(entries));
  }

  async forget(isUnwanted: (label: Label) => boolean) {
    const [unwanted, kept] = partition(await this.list(), isUnwanted);
    if (unwanted.length > 0) await this.storage.removeMany(unwanted.map(this.keyOf));
    this.labels = kept;
  }

  private readonly keyOf = ({ serial, sentAt, changeId }: Label) =>
    this.prefix + [serial, sentAt, changeId].join('/');

  private readonly labelOf = (key: string): Label => {
    const [serial, sentAt, changeId = ''] = key.slice(this.prefix.length).split('/');
    return { serial: Number(serial), sentAt: Number(sentAt), changeId };
  };

  private async list() {
    this.labels ??= sortBy(
      (await keysUnder(this.storage, this.prefix)).map(this.labelOf),
      'serial',
    );
    return this.labels;
  }
}
