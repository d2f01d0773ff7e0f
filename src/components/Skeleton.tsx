import { RADIUS } from '@/theme/metrics';
import { themedStyles } from '@/theme/useTheme';
import { useEffect } from 'react';
import { View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import { Card } from './Card';
import { Column, Inline } from './layout';

/** Stands in for a list of cards that is still arriving. The pulse obeys reduced motion. */
export function Skeleton({ cards = 3 }: { cards?: number }) {
  const styles = useStyles();
  const opacity = useSharedValue(0.35);
  useEffect(
    () => opacity.set(withRepeat(withTiming(0.85, { duration: 700 }), -1, true)),
    [opacity],
  );
  const pulse = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  return (
    <Animated.View role="progressbar" aria-label="Loading" style={[styles.list, pulse]}>
      {Array.from({ length: cards }, (_, index) => (
        <Card key={index}>
          <Inline gap={12}>
            <View style={[styles.block, styles.disc]} />
            <Column gap={8} grow>
              <View style={[styles.block, styles.short]} />
              <View style={styles.block} />
            </Column>
          </Inline>
        </Card>
      ))}
    </Animated.View>
  );
}

const useStyles = themedStyles((theme) => ({
  list: { gap: 12 },
  block: { height: 12, borderRadius: RADIUS.round, backgroundColor: theme.skeleton },
  disc: { width: 40, height: 40 },
  short: { width: '50%' },
}));
