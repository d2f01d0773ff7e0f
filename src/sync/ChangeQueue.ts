import { keysUnder, type KeyValueStore } from '@/services/KeyValueStore';
import { parseStored } from '@/utils/parseStored';
import { changeSchema } from '@domain/sync/change';
import type { ChangeResult, RefusalReason } from '@domain/sync/wire';
import sortBy from 'lodash/sortBy.js';
import { z } from 'zod';

const entrySchema = z.object({
  format: z.literal(1),
  order: z.number(),
  change: changeSchema,
  /** Whom it was for, to tell the user if it is refused because they have lost the request. */
  customerId: z.string().optional(),
  refusal: z
    .object({ code: z.string(), message: z.string(), field: z.string().optional() })
    .optional(),
  /** For a resent change that was refused: until when it is tried again unasked. */
  retryUntil: z.string().optional(),
});

export type QueuedChange = z.infer<typeof entrySchema>;

export const reasonOf = ({ code, message, field }: RefusalReason) => ({ code, message, field });

/** Changes that are waiting or were refused, one key each. Memory follows the disk, never leads it. */
export class ChangeQueue {
  entries: readonly QueuedChange[] = [];

  constructor(
    private readonly storage: KeyValueStore,
    private readonly prefix: string,
  ) {}

  get waiting() {
    return this.entries.filter(({ refusal }) => !refusal).map(({ change }) => change);
  }

  /** An entry that this version cannot read stays on disk for one that can. */
  async load() {
    const stored = await this.storage.getMany(await keysUnder(this.storage, this.prefix));
    const entries = Object.values(stored).flatMap((text) => parseStored(entrySchema, text) ?? []);
    this.entries = sortBy(entries, 'order', 'change.at');
  }

  async add(entries: readonly Omit<QueuedChange, 'format' | 'order'>[]) {
    const last = this.entries.at(-1)?.order ?? 0;
    const added = entries.map((entry, index): QueuedChange => ({
      format: 1,
      order: last + 1 + index,
      ...entry,
    }));
    try {
      await this.write(added);
    } catch (error) {
      // Half of a save that was reported as failed must not turn up after a restart.
      await this.remove(added.map(({ change }) => change.id));
      throw error;
    }
    this.entries = [...this.entries, ...added];
  }

  async remove(changeIds: readonly string[]) {
    await this.storage.removeMany(changeIds.map((id) => this.prefix + id));
    const gone = new Set(changeIds);
    this.entries = this.entries.filter(({ change }) => !gone.has(change.id));
  }

  /** Drops what was applied, and keeps what was refused with its reason. */
  async settle(results: ReadonlyMap<string, ChangeResult>) {
    const marked = this.entries.map((entry) => {
      const result = results.get(entry.change.id);
      const isNews = result?.status === 'refused' && !entry.refusal;
      return isNews ? { ...entry, refusal: reasonOf(result) } : entry;
    });
    const refused = marked.filter((entry, index) => entry !== this.entries[index]);
    if (refused.length > 0) await this.write(refused);
    this.entries = marked;
    await this.remove(
      [...results.values()].filter(({ status }) => status === 'applied').map(({ id }) => id),
    );
  }

  private write(entries: readonly QueuedChange[]) {
    return this.storage.setMany(
      Object.fromEntries(
        entries.map((entry) => [this.prefix + entry.change.id, JSON.stringify(entry)]),
      ),
    );
  }
}
