import { Button } from '@/components/Button';
import { Column, Inline } from '@/components/layout';
import { Text } from '@/components/Text';
import { useIsWide } from '@/hooks/useIsWide';
import { useNow } from '@/hooks/useNow';
import { useMe } from '@/sync/hooks';
import { GUTTER, RADIUS } from '@/theme/metrics';
import { themedStyles, useTheme } from '@/theme/useTheme';
import { LinearGradient } from 'expo-linear-gradient';
import { router } from 'expo-router';
import moment from 'moment';
import { View } from 'react-native';

function greetingAt(hour: number) {
  if (hour < 12) return 'Good morning';
  return hour < 18 ? 'Good afternoon' : 'Good evening';
}

export function HomeBanner() {
  const styles = useStyles();
  const isWide = useIsWide();
  const now = moment(useNow());
  const [firstName] = useMe().name.split(' ');
  return (
    <LinearGradient
      colors={useTheme().banner}
      locations={[0, 0.6, 1]}
      start={{ x: 0, y: 0 }}
      end={{ x: 1, y: 1 }}
      style={[styles.banner, !isWide && styles.edgeToEdge]}
    >
      <View style={styles.circle} />
      <Column gap={2}>
        <Text ink="onBanner">{now.format('dddd, D MMMM')}</Text>
        <Text
          variant="banner"
          ink="onBanner"
          numberOfLines={2}
        >{`${greetingAt(now.hour())}, ${firstName}`}</Text>
      </Column>
      <Inline wrap>
        <Button
          variant="banner"
          icon="add"
          label="New request"
          onPress={() => router.push('/requests/new')}
        />
        <Button
          variant="glass"
          label="New customer"
          onPress={() => router.push('/customers/new')}
        />
      </Inline>
    </LinearGradient>
  );
}

const useStyles = themedStyles((theme) => ({
  banner: { padding: 20, gap: 14, overflow: 'hidden', borderRadius: RADIUS.sheet },
  edgeToEdge: {
    marginTop: -GUTTER,
    marginHorizontal: -GUTTER,
    paddingHorizontal: GUTTER,
    borderTopLeftRadius: 0,
    borderTopRightRadius: 0,
  },
  circle: {
    position: 'absolute',
    right: -70,
    bottom: -130,
    width: 220,
    height: 220,
    borderRadius: RADIUS.round,
    backgroundColor: theme.bannerGlass,
  },
}));
