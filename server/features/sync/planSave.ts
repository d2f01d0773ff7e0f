import type { Audience } from '@domain/access';
import { rulesFor, type LooseRecord, type RecordType } from '@domain/records';
import { childrenOf } from '@domain/records/links';
import type { Draft, Write } from '@domain/store/Draft';
import type { Stamps } from '@domain/store/RecordSource';
import difference from 'lodash/difference.js';
import xor from 'lodash/xor.js';
import type { StoredRecords } from './StoredRecords';

export interface SavePlan {
  writes: Write[];
  rows: { type: RecordType; record: LooseRecord; stamps: Stamps; audience: Audience }[];
  removals: { type: RecordType; id: string; audience: Audience; purged: boolean }[];
}

/** Works out who receives each written record, and who is told to drop it. */
export function planSave(draft: Draft, stored: StoredRecords): SavePlan {
  const plan: SavePlan = { writes: [], rows: [], removals: [] };
  // The loop also reaches the children that it adds to the draft.
  for (const write of draft.writes.values()) {
    const { type, id, before, after, stamps } = write;
    const earlier = stored.audience(type, id);
    plan.writes.push(write);
    if (!after) {
      plan.removals.push({ type, id, audience: earlier, purged: true });
      continue;
    }
    const audience = rulesFor(type).audience(after, draft);
    plan.rows.push({ type, record: after, stamps, audience });
    if (!before || xor(earlier, audience).length === 0) continue;

    const shutOut = difference(earlier, audience ?? []);
    if (shutOut.length > 0) plan.removals.push({ type, id, audience: shutOut, purged: false });
    // Saved again, a request's old notes and history follow it to its new audience.
    for (const child of childrenOf(draft, type, id)) draft.put(child.type, child.record);
  }
  return plan;
}
