import type { Effect } from '@domain/sync/Effect';
import type { Feature } from '@server/Context';
import { starterSets } from './starterSets';

const addStarterSets: Effect = ({ type, op }, deed) => {
  if (type !== 'team' || op !== 'create') return;
  for (const set of Object.values(starterSets(deed.teamId))) deed.create('questionSet', set);
};

export const questions: Feature = { effects: [addStarterSets] };
