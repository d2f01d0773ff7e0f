import { Card } from '@/components/Card';
import { EmptyState } from '@/components/EmptyState';
import { IconButton } from '@/components/IconButton';
import { Columns } from '@/components/layout';
import { openSheet } from '@/components/overlays';
import { Screen } from '@/components/Screen';
import { Sheet } from '@/components/Sheet';
import { useList, useMe, useTeam } from '@/sync/hooks';
import { router, useLocalSearchParams } from 'expo-router';
import moment from 'moment';
import { LeagueTable } from '../components/LeagueTable';
import { Podium } from '../components/Podium';
import { PointsBreakdown } from '../components/PointsBreakdown';
import { TierProgress } from '../components/TierProgress';
import { useStandings, useThisMonth } from '../hooks/useStandings';
import type { Standing } from '../standings';

const MONTH = 'YYYY-MM';

export function LeagueScreen() {
  if (useTeam().leagueEnabled) return <League />;
  return (
    <Screen title="League" backTo="/">
      <EmptyState
        icon="trophy"
        title="The league is off"
        hint="A lead can turn it on from the Team screen."
      />
    </Screen>
  );
}

function League() {
  const thisMonth = useThisMonth();
  const firstMonth = useList('leagueScore').at(-1)?.month ?? thisMonth;
  const asked = moment(useLocalSearchParams<{ month?: string }>().month ?? '', MONTH, true);
  const month = asked.isValid() ? asked.format(MONTH) : thisMonth;
  const step = (months: number) =>
    router.setParams({ month: moment(month).add(months, 'months').format(MONTH) });
  return (
    <Screen
      title="League"
      subtitle={moment(month).format('MMMM YYYY')}
      actions={
        <>
          <IconButton
            icon="chevron-back"
            label="Previous month"
            disabled={month <= firstMonth}
            onPress={() => step(-1)}
          />
          <IconButton
            icon="chevron-forward"
            label="Next month"
            disabled={month >= thisMonth}
            onPress={() => step(1)}
          />
        </>
      }
    >
      <MonthStandings month={month} />
    </Screen>
  );
}

function MonthStandings({ month }: { month: string }) {
  const me = useMe();
  const standings = useStandings(month);
  const open = ({ id, name }: Standing) =>
    openSheet((close) => (
      <Sheet title={name} onClose={close}>
        <MemberPoints userId={id} month={month} />
      </Sheet>
    ));
  return (
    <>
      {standings[0]?.points ? (
        <Podium standings={standings} onOpen={open} />
      ) : (
        <EmptyState
          icon="trophy"
          title="No points in this month"
          hint="Every month starts from zero. Logging a request earns the first two."
        />
      )}
      <Columns minWidth={340}>
        {standings.length > 0 && <LeagueTable standings={standings} onOpen={open} />}
        {standings.some(({ id }) => id === me.id) && (
          <Card title="Your points">
            <MemberPoints userId={me.id} month={month} />
          </Card>
        )}
      </Columns>
    </>
  );
}

function MemberPoints({ userId, month }: { userId: string; month: string }) {
  const standings = useStandings(month);
  const standing = standings.find(({ id }) => id === userId);
  if (!standing) return null;
  return (
    <>
      <TierProgress standing={standing} among={standings.length} />
      <PointsBreakdown breakdown={standing.breakdown} />
    </>
  );
}
