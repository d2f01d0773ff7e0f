import { appointmentAward, canScore, taskAward, type Award } from '@domain/league/awards';
import { keepsOffer } from '@domain/requests/milestones';
import type { Write } from '@domain/store/Draft';
import isEqual from 'lodash/isEqual.js';

/** Picks out the writes that can change points. It reads nothing, so the rest cost nothing. */
export function whatMayScore(writes: readonly Write[]) {
  const requestIds = new Set<string>();
  /** What each changed appointment and task now earns. */
  const otherAwards = new Map<string, Award | undefined>();
  let newZone: string | undefined;

  function compare(id: string, earlier: Award | undefined, award: Award | undefined) {
    if (!isEqual(earlier, award)) otherAwards.set(id, award);
  }

  for (const { type, id, before, after } of writes) {
    if (type === 'appointment') compare(id, appointmentAward(before), appointmentAward(after));
    if (type === 'task') compare(id, taskAward(before), taskAward(after));
    if (type === 'request' && canScore(before) !== canScore(after)) requestIds.add(id);
    // Told by history, since one push may move a request away from a status and back to it.
    if (type === 'historyEvent' && !before && after?.kind === 'status') {
      if (keepsOffer(after.payload.from) || keepsOffer(after.payload.to))
        requestIds.add(after.requestId);
    }
    if (type === 'team' && before && before.timeZone !== after?.timeZone) newZone = after?.timeZone;
  }
  return { requestIds, otherAwards, newZone };
}
