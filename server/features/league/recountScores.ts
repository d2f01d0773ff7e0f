import { derivedId } from '@domain/derivedId';
import { pointsFor, tierFor, type Breakdown } from '@domain/league/points';
import type { LeagueScore } from '@domain/records/leagueScore';
import { sql } from 'kysely';
import groupBy from 'lodash/groupBy.js';
import isEqual from 'lodash/isEqual.js';
import uniqBy from 'lodash/uniqBy.js';
import type { TeamTransaction } from '../sync/writeTeam';
import type { MemberMonth } from './awardLedger';

const keyOf = ({ userId, month }: MemberMonth) => `${userId} ${month}`;

/** Counts these scores afresh from their awards. A month without points has no score. */
export async function recountScores(transaction: TeamTransaction, changed: readonly MemberMonth[]) {
  const { db, teamId } = transaction;
  const places = uniqBy(changed, keyOf);
  if (places.length === 0) return;

  const counts = await db
    .selectFrom('leagueAwards')
    .select(({ fn }) => ['userId', 'month', 'kind', fn.countAll<number>().as('count')])
    .where('teamId', '=', teamId)
    .where('userId', '=', sql<string>`any(${places.map(({ userId }) => userId)})`)
    .where('month', '=', sql<string>`any(${places.map(({ month }) => month)})`)
    .groupBy(['userId', 'month', 'kind'])
    .execute();
  const countsAt = groupBy(counts, keyOf);

  const scores = places.map(({ userId, month }): LeagueScore => {
    const breakdown: Breakdown = {};
    for (const { kind, count } of countsAt[keyOf({ userId, month })] ?? []) breakdown[kind] = count;
    const points = pointsFor(breakdown);
    const id = derivedId('leagueScore', teamId, userId, month);
    return { id, teamId, userId, month, points, tier: tierFor(points), breakdown };
  });

  await transaction.edit(({ records }) => {
    for (const score of scores) {
      const held = records.get('leagueScore', score.id);
      if (score.points > 0 && !isEqual(held, score)) records.put('leagueScore', score);
      if (score.points === 0 && held) records.drop('leagueScore', score.id);
    }
  });
}
