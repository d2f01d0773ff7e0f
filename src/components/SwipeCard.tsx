import { GUTTER, RADIUS } from '@/theme/metrics';
import { themedStyles, useTheme } from '@/theme/useTheme';
import clamp from 'lodash/clamp.js';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { ActionMenu, type MenuAction } from './ActionMenu';
import { Icon } from './Icon';
import { Inline } from './layout';
import { Text } from './Text';
import { reportingErrors } from './toast';
import { Touchable } from './Touchable';

const ACTS_FROM = 96;
const RETURN_TIME = 180;

interface Props {
  label: string;
  menuLabel: string;
  /** What a swipe to the right does, and one to the left. */
  actions: readonly [MenuAction, MenuAction];
  tinted: boolean;
  onPress(): unknown;
  children: ReactNode;
}

/** A card that acts when swiped. Its menu offers the same to those who cannot swipe. */
export function SwipeCard({ label, menuLabel, actions, tinted, onPress, children }: Props) {
  const styles = useStyles();
  const [rightward, leftward] = actions;
  const offset = useSharedValue(0);
  const slide = useAnimatedStyle(() => ({ transform: [{ translateX: offset.get() }] }));
  // Lasts until the card is back in place.
  const [isSwiping, setSwiping] = useState(false);

  const swipe = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX([-12, 12])
    .failOffsetY([-12, 12])
    .onStart(() => setSwiping(true))
    .onChange(({ translationX }) =>
      offset.set(clamp(translationX, -1.5 * ACTS_FROM, 1.5 * ACTS_FROM)),
    )
    .onEnd(({ translationX }, isFinished) => {
      if (isFinished && Math.abs(translationX) > ACTS_FROM)
        void reportingErrors((translationX > 0 ? rightward : leftward).onPress);
      offset.set(withTiming(0, { duration: RETURN_TIME }));
      setTimeout(() => setSwiping(false), RETURN_TIME);
    });

  return (
    <View role="article">
      {isSwiping && (
        <View aria-hidden style={[StyleSheet.absoluteFill, styles.behind]}>
          <SwipeHint action={rightward} />
          <SwipeHint action={leftward} atEnd />
        </View>
      )}
      <GestureDetector gesture={swipe} touchAction="pan-y">
        <Animated.View style={[styles.card, slide]}>
          <Inline gap={0} style={tinted && styles.tinted}>
            <Touchable
              aria-label={label}
              // A browser also reports the end of a swipe as a click.
              onPress={() => !isSwiping && onPress()}
              style={styles.face}
            >
              {children}
            </Touchable>
            <ActionMenu label={menuLabel} variant="plain" actions={actions} />
          </Inline>
        </Animated.View>
      </GestureDetector>
    </View>
  );
}

function SwipeHint({ action, atEnd }: { action: MenuAction; atEnd?: boolean }) {
  const styles = useStyles();
  const tone = action.destructive ? 'red' : 'blue';
  const backgroundColor = useTheme().tones[tone].wash;
  return (
    <Inline grow style={[styles.hint, atEnd && styles.atEnd, { backgroundColor }]}>
      <Icon name={action.icon} ink={tone} />
      <Text variant="label" ink={tone}>
        {action.label}
      </Text>
    </Inline>
  );
}

const useStyles = themedStyles((theme) => ({
  behind: { flexDirection: 'row', borderRadius: RADIUS.card, overflow: 'hidden' },
  hint: { paddingHorizontal: GUTTER },
  atEnd: { justifyContent: 'flex-end' },
  card: {
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: theme.hairline,
    backgroundColor: theme.card,
    overflow: 'hidden',
  },
  tinted: { backgroundColor: theme.tones.green.wash },
  face: { flex: 1, padding: 14, paddingRight: 0, borderRadius: RADIUS.card },
}));
