import { requestAwards } from '@domain/league/awards';
import type { Feature } from '@server/Context';
import { readTeam } from '../sync/writeTeam';
import { moveAwardsToZone, replaceAwards } from './awardLedger';
import { recountScores } from './recountScores';
import { whatMayScore } from './whatMayScore';

export const league: Feature = {
  async afterSave(transaction, writes) {
    const { db, teamId } = transaction;
    const { requestIds, otherAwards, newZone } = whatMayScore(writes);
    if (newZone) await recountScores(transaction, await moveAwardsToZone(transaction, newZone));

    const recordIds = [...requestIds, ...otherAwards.keys()];
    if (recordIds.length === 0) return;
    const { team, earned } = await readTeam(db, teamId, (records) => ({
      team: records.get('team', teamId),
      earned: [...requestIds].flatMap((id) =>
        requestAwards(records.get('request', id), records.where('historyEvent', 'requestId', id)),
      ),
    }));
    if (!team) return;
    const awards = [...earned, ...otherAwards.values()].filter((award) => award !== undefined);
    const changed = await replaceAwards(transaction, recordIds, awards, team.timeZone);
    await recountScores(transaction, changed);
  },
};
