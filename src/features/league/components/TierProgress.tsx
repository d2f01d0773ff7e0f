import { Column, Inline } from '@/components/layout';
import { Pill } from '@/components/Pill';
import { ProgressBar } from '@/components/ProgressBar';
import { Text } from '@/components/Text';
import { nextTierFor, TIER_STARTS } from '@domain/league/points';
import { countOf } from '@domain/text/plural';
import moment from 'moment';
import { TIER_LOOK } from '../leagueLook';
import type { Standing } from '../standings';

/** Someone's rank, points and tier, and how far it is to the next. */
export function TierProgress({
  standing: { rank, points, tier },
  among,
}: {
  standing: Standing;
  among: number;
}) {
  const next = nextTierFor(points);
  const distance = next
    ? `${countOf(TIER_STARTS[next] - points, 'point')} to ${TIER_LOOK[next].label}`
    : 'The highest tier';
  return (
    <Column gap={8}>
      <Inline>
        <Column gap={0} grow>
          <Text variant="title">
            {points > 0 ? `${moment.localeData().ordinal(rank)} of ${among}` : 'Not ranked'}
          </Text>
          <Text variant="label" ink="supporting">
            {countOf(points, 'point')}
          </Text>
        </Column>
        <Pill {...TIER_LOOK[tier]} />
      </Inline>
      <ProgressBar
        label={distance}
        share={next ? (points - TIER_STARTS[tier]) / (TIER_STARTS[next] - TIER_STARTS[tier]) : 1}
      />
      <Text variant="secondary" ink="supporting">
        {distance}
      </Text>
    </Column>
  );
}
