import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { PeriodChips } from '@/components/period/PeriodChips';
import { Skeleton } from '@/components/Skeleton';
import { useMe } from '@/sync/hooks';
import { isLead } from '@domain/access';
import { router } from 'expo-router';
import { FIGURES } from '../figures';
import { usePerformance } from '../hooks/usePerformance';
import { usePeriodChoice } from '../hooks/usePeriodChoice';
import { FigureTiles } from './FigureTiles';

const HEADLINES = [FIGURES.requests, FIGURES.appointments, FIGURES.offers, FIGURES.wins];

/** The headline figures, for the Team screen. */
export function PerformanceCard() {
  const performance = usePerformance();
  return (
    <Card
      title={isLead(useMe()) ? 'Team performance' : 'Your performance'}
      action={
        <Button
          variant="quiet"
          label="See all"
          aria-label="See all figures"
          onPress={() => router.push('/performance')}
        />
      }
    >
      <PeriodChips {...usePeriodChoice()} />
      {performance ? (
        <FigureTiles figures={HEADLINES} performance={performance} />
      ) : (
        <Skeleton cards={1} />
      )}
    </Card>
  );
}
