import { z } from 'zod';
import { wholeTeam } from '../access';
import { id, teamRecordFields } from '../fields';
import { AWARD_KINDS, TIERS } from '../league/points';
import type { RecordRules } from './RecordRules';

const schema = z.object({
  ...teamRecordFields,
  userId: id,
  month: z.string(),
  points: z.int(),
  tier: z.enum(TIERS),
  /** Counts only: the records behind them may be private. */
  breakdown: z.partialRecord(z.enum(AWARD_KINDS), z.int()),
});
export type LeagueScore = z.infer<typeof schema>;

export const leagueScoreRules: RecordRules<LeagueScore> = {
  noun: 'league score',
  schema,
  links: [{ field: 'userId', to: 'user', parent: true }],
  audience: wholeTeam,
};
