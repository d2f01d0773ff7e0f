import { Avatar } from '@/components/Avatar';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { GUTTER, RADIUS } from '@/theme/metrics';
import { themedStyles, useTheme } from '@/theme/useTheme';
import { countOf } from '@domain/text/plural';
import { LinearGradient } from 'expo-linear-gradient';
import { View } from 'react-native';
import type { Standing } from '../standings';

const MEDALS = ['yellow', 'grey', 'orange'] as const;

/** The first three who scored, with the leader in the middle. A tie stands at one height. */
export function Podium({
  standings,
  onOpen,
}: {
  standings: readonly Standing[];
  onOpen(standing: Standing): unknown;
}) {
  const styles = useStyles();
  const { banner, tones } = useTheme();
  const [first, second, third] = standings.filter(({ points }) => points > 0);
  return (
    <LinearGradient
      colors={banner}
      locations={[0, 0.8, 1]}
      start={{ x: 0, y: 1 }}
      end={{ x: 1, y: 0 }}
      style={styles.podium}
    >
      {[second, first, third].map(
        (standing) =>
          standing && (
            <Touchable key={standing.id} onPress={() => onOpen(standing)} style={styles.place}>
              <View
                style={[
                  styles.medal,
                  { borderColor: tones[MEDALS[standing.rank - 1] ?? 'grey'].hue },
                ]}
              >
                <Avatar name={standing.name} size={standing.rank === 1 ? 56 : 44} />
              </View>
              <Text variant="item" ink="onBanner" numberOfLines={2} style={styles.name}>
                {standing.name}
              </Text>
              <Text variant="label" ink="onBanner">
                {countOf(standing.points, 'point')}
              </Text>
              <View style={[styles.step, { minHeight: 108 - 20 * standing.rank }]}>
                <Text variant="banner" ink="onBanner">
                  {standing.rank}
                </Text>
              </View>
            </Touchable>
          ),
      )}
    </LinearGradient>
  );
}

const useStyles = themedStyles((theme) => ({
  podium: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    justifyContent: 'center',
    gap: 8,
    paddingTop: 20,
    paddingHorizontal: GUTTER,
    borderRadius: RADIUS.sheet,
  },
  place: { flex: 1, maxWidth: 160, alignItems: 'center', gap: 2 },
  medal: {
    marginBottom: 4,
    borderWidth: 3,
    borderRadius: RADIUS.round,
    backgroundColor: theme.card,
  },
  name: { maxWidth: '100%', textAlign: 'center' },
  step: {
    alignSelf: 'stretch',
    alignItems: 'center',
    marginTop: 6,
    paddingTop: 6,
    borderTopLeftRadius: RADIUS.button,
    borderTopRightRadius: RADIUS.button,
    backgroundColor: theme.bannerGlass,
  },
}));
