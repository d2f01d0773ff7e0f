import { z } from 'zod';
import type { Actor } from '../access';
import { id } from '../fields';
import { parseOrRefuse, Refusal } from '../Refusal';
import { applyChange } from './applyChange';
import { changeSchema, type Change } from './change';
import type { Workspace } from './Deed';
import type { ChangeResult, RefusalReason } from './wire';

/** The first answer given to each change id: null for applied. */
export type Receipts = Map<string, RefusalReason | null>;

export interface Received {
  /** As it was sent, to be echoed. */
  id: string;
  /** Absent when the id is no UUID. */
  receiptId: string | undefined;
  change: Change | Refusal;
}

function orRefusal<Value>(work: () => Value) {
  try {
    return work();
  } catch (error) {
    if (error instanceof Refusal) return error;
    throw error;
  }
}

const withId = z.object({ id: z.string().max(100) });

export function readBatch(sent: readonly unknown[]): Received[] {
  return sent.map((input) => {
    const sentId = withId.safeParse(input).data?.id ?? '';
    const change = orRefusal(() => parseOrRefuse(changeSchema, input));
    const receiptId = change instanceof Refusal ? id.safeParse(sentId).data : change.id;
    return { id: sentId, receiptId, change };
  });
}

/** Applies changes in order. A refusal stands alone, and a repeat gets its first answer. */
export function applyBatch(
  workspace: Workspace,
  actor: Actor,
  batch: readonly Received[],
  earlier: Receipts,
) {
  const receipts: Receipts = new Map();

  function answer({ receiptId, change }: Received) {
    const first = [earlier, receipts].find((given) => receiptId && given.has(receiptId));
    if (first && receiptId) return first.get(receiptId);
    const outcome =
      change instanceof Refusal ? change : orRefusal(() => applyChange(workspace, actor, change));
    const reason = outcome
      ? { code: outcome.code, message: outcome.message, field: outcome.field }
      : null;
    // What a resent change needs may be on a colleague's device still, so it may try again.
    const isFinal = !reason || change instanceof Refusal || !change.resent;
    if (receiptId && isFinal) receipts.set(receiptId, reason);
    return reason;
  }

  const results = batch.map((received): ChangeResult => {
    const reason = answer(received);
    return reason
      ? { id: received.id, status: 'refused', ...reason }
      : { id: received.id, status: 'applied' };
  });
  return { results, receipts };
}
