import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { useMe, useTeam } from '@/sync/hooks';
import { router } from 'expo-router';
import { useStandings, useThisMonth } from '../hooks/useStandings';
import { TierProgress } from './TierProgress';

/** The user's place this month, for Home. It is absent while the league is off. */
export function RankCard() {
  const me = useMe();
  const standings = useStandings(useThisMonth());
  const mine = standings.find(({ id }) => id === me.id);
  if (!useTeam().leagueEnabled || !mine) return null;
  return (
    <Card
      title="League rank"
      action={<Button variant="quiet" label="See table" onPress={() => router.push('/league')} />}
    >
      <TierProgress standing={mine} among={standings.length} />
    </Card>
  );
}
