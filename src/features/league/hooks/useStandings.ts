import { useNow } from '@/hooks/useNow';
import { useList, useSelect, useTeam } from '@/sync/hooks';
import { monthIn } from '@domain/league/monthIn';
import { useMemo } from 'react';
import { standingsFor } from '../standings';

export const useThisMonth = () => monthIn(useTeam().timeZone, useNow());

export function useStandings(month: string) {
  const { id, timeZone } = useTeam();
  const scores = useList('leagueScore');
  const members = useSelect((records) => records.where('user', 'teamId', id));
  return useMemo(
    () => standingsFor(month, scores, members, timeZone),
    [month, scores, members, timeZone],
  );
}
