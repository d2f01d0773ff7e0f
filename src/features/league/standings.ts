import { monthIn } from '@domain/league/monthIn';
import type { Breakdown, Tier } from '@domain/league/points';
import type { LeagueScore } from '@domain/records/leagueScore';
import type { Member } from '@domain/records/user';

export interface Standing {
  id: string;
  name: string;
  rank: number;
  points: number;
  tier: Tier;
  breakdown: Breakdown;
}

/** A month's table: whoever scored in it, and today's members who had joined by then. */
export function standingsFor(
  month: string,
  everyScore: readonly LeagueScore[],
  members: readonly Member[],
  timeZone: string,
): Standing[] {
  const scores = new Map(
    everyScore.filter((score) => score.month === month).map((score) => [score.userId, score]),
  );
  const table = members
    .filter(
      ({ id, deletedAt, createdAt }) =>
        scores.has(id) || (!deletedAt && monthIn(timeZone, createdAt) <= month),
    )
    .map(({ id, name }) => {
      const { points = 0, tier = 'bronze', breakdown = {} } = scores.get(id) ?? {};
      return { id, name, points, tier, breakdown };
    })
    .sort((a, b) => b.points - a.points || a.name.localeCompare(b.name));
  return table.map((row) => ({
    ...row,
    rank: 1 + table.findIndex(({ points }) => points === row.points),
  }));
}
