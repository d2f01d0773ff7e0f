import type { QueuedChange } from '@/sync/ChangeQueue';
import type { SyncClient } from '@/sync/SyncClient';
import { Refusal } from '@domain/Refusal';
import type { Change, Edit } from '@domain/sync/change';

export interface RefusedChange {
  change: Change;
  refusal: NonNullable<QueuedChange['refusal']>;
  /** Later changes that were refused because the record which this one creates is missing. */
  dependents: Change[];
}

const valuesIn = ({ recordId, set, add }: Change) =>
  [recordId, ...Object.values({ ...set, ...add })].flat();

/** Each refusal that has a cause of its own, oldest first. */
export function refusedChanges(queue: readonly QueuedChange[]) {
  const found: RefusedChange[] = [];
  const byMissingId = new Map<unknown, RefusedChange>();
  for (const { change, refusal } of queue) {
    if (!refusal) continue;
    let cause = valuesIn(change)
      .map((value) => byMissingId.get(value))
      .find(Boolean);
    if (cause) cause.dependents.push(change);
    else found.push((cause = { change, refusal, dependents: [] }));
    if (change.op === 'create') byMissingId.set(change.recordId, cause);
  }
  return found;
}

export const changesIn = ({ change, dependents }: RefusedChange) => [change, ...dependents];

/** The server repeats its first answer to a change, so these go as new ones. */
export async function resend(
  sync: Pick<SyncClient, 'save' | 'discard'>,
  { change, dependents }: RefusedChange,
  mended: Edit = change,
) {
  await sync.save(mended);
  const replaced = [change.id];
  try {
    for (const dependent of dependents) {
      await sync.save(dependent).then(() => replaced.push(dependent.id), unlessRefused);
    }
  } finally {
    await sync.discard(replaced);
  }
}

// One that still does not fit stays listed, to be mended in its turn.
function unlessRefused(error: unknown) {
  if (!(error instanceof Refusal)) throw error;
}
