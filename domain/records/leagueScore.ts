import { z } from 'zod';
import { wholeTeam } from '../access';
import { id, teamRecordFields } from '../fields';
import type { RecordRules } from './RecordRules';

const schema = z.object({
  ...teamRecordFields,
  userId: id,
  month: z.string(),
  points: z.int(),
  tier: z.enum(['bronze', 'silver', 'gold', 'platinum']),
  /** Counts only: the records behind them may be private. */
  breakdown: z.record(z.string(), z.int()),
});
export type LeagueScore = z.infer<typeof schema>;

export const leagueScoreRules: RecordRules<LeagueScore> = {
  noun: 'league score',
  schema,
  links: [],
  audience: wholeTeam,
};
