import { Avatar } from '@/components/Avatar';
import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { Column, Inline } from '@/components/layout';
import { ShowMore } from '@/components/ShowMore';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { useMe } from '@/sync/hooks';
import { RADIUS } from '@/theme/metrics';
import { themedStyles } from '@/theme/useTheme';
import { NO_FIGURE } from '@/utils/figures';
import { countOf } from '@domain/text/plural';
import { View } from 'react-native';
import { TIER_LOOK } from '../leagueLook';
import type { Standing } from '../standings';

export function LeagueTable({
  standings,
  onOpen,
}: {
  standings: readonly Standing[];
  onOpen(standing: Standing): unknown;
}) {
  return (
    <Card title="Table">
      <View>
        <ShowMore items={standings}>
          {(standing) => (
            <StandingRow key={standing.id} standing={standing} onPress={() => onOpen(standing)} />
          )}
        </ShowMore>
      </View>
    </Card>
  );
}

function StandingRow({ standing, onPress }: { standing: Standing; onPress(): unknown }) {
  const styles = useStyles();
  const { id, rank, name, points } = standing;
  const tier = TIER_LOOK[standing.tier];
  const isMe = useMe().id === id;
  return (
    <Touchable onPress={onPress} style={[styles.row, isMe && styles.mine]}>
      <Text variant="item" ink="supporting" style={styles.rank}>
        {points > 0 ? rank : NO_FIGURE}
      </Text>
      <Avatar name={name} size={36} />
      <Column gap={1} grow>
        <Text variant="item" numberOfLines={2}>
          {isMe ? `${name} (you)` : name}
        </Text>
        <Inline gap={4}>
          <Icon name={tier.icon} size={14} ink={tier.tone} />
          <Text variant="label" ink={tier.tone}>
            {tier.label}
          </Text>
        </Inline>
      </Column>
      <Text variant="item">{countOf(points, 'point')}</Text>
    </Touchable>
  );
}

const useStyles = themedStyles((theme) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    padding: 10,
    marginHorizontal: -8,
    borderRadius: RADIUS.inset,
  },
  mine: { backgroundColor: theme.tones.green.wash },
  rank: { minWidth: 18, textAlign: 'center' },
}));
