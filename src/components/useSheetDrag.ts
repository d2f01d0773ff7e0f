import { useEffect } from 'react';
import { useWindowDimensions } from 'react-native';
import { Gesture } from 'react-native-gesture-handler';
import { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

const PEEK_SHARE = 0.4;
const PEEK_MINIMUM = 400;
const FULL_SHARE = 0.92;
const DISMISS_DISTANCE = 90;
const QUICKLY = { duration: 180 };

/** Slides a sheet in, and lets its grip drag it up to full height or down and away. */
export function useSheetDrag({
  enabled,
  peeks,
  onDismiss,
}: {
  enabled: boolean;
  peeks: boolean;
  onDismiss(): void;
}) {
  const { height } = useWindowDimensions();
  const full = height * FULL_SHARE;
  const resting = peeks ? Math.min(full, Math.max(PEEK_MINIMUM, height * PEEK_SHARE)) : full;
  // How far the top edge is below where it rests.
  const offset = useSharedValue(120);
  useEffect(() => offset.set(withTiming(0, QUICKLY)), [offset]);

  const drag = Gesture.Pan()
    .enabled(enabled)
    .runOnJS(true)
    .activeOffsetY([-8, 8])
    .onChange(({ changeY }) => offset.set(Math.max(resting - full, offset.get() + changeY)))
    .onEnd(({ translationY }) => {
      if (offset.get() > DISMISS_DISTANCE) onDismiss();
      // Also then, as a form may ask first and be kept open.
      offset.set(withTiming(translationY < 0 ? resting - full : 0, QUICKLY));
    });

  const dragStyle = useAnimatedStyle(() => ({
    maxHeight: resting - Math.min(0, offset.get()),
    transform: [{ translateY: Math.max(0, offset.get()) }],
  }));
  return { drag, dragStyle };
}
