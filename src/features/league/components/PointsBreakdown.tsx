import { Row, Rows } from '@/components/Row';
import { Text } from '@/components/Text';
import { AWARD_KINDS, POINTS, type Breakdown } from '@domain/league/points';
import { AWARD_LOOK } from '../leagueLook';

/** Lists every way to score, so that it also explains the league to someone with no points. */
export function PointsBreakdown({ breakdown }: { breakdown: Breakdown }) {
  return (
    <Rows>
      {AWARD_KINDS.map((kind) => {
        const { label, ...look } = AWARD_LOOK[kind];
        const count = breakdown[kind] ?? 0;
        return (
          <Row
            key={kind}
            {...look}
            title={label}
            detail={`${count.toLocaleString()} × ${POINTS[kind]} points`}
            trailing={
              <Text variant="section" ink={count ? 'text' : 'faint'}>
                {(count * POINTS[kind]).toLocaleString()}
              </Text>
            }
          />
        );
      })}
    </Rows>
  );
}
