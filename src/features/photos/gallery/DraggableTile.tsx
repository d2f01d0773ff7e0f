import { reportingErrors } from '@/components/toast';
import { haptics } from '@/services/haptics';
import type { ReactNode } from 'react';
import { Platform, type StyleProp, type ViewStyle } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';

interface Props {
  enabled: boolean;
  onDrop(right: number, down: number): unknown;
  style: StyleProp<ViewStyle>;
  /** A browser ends a drag with a click, which `wasDragged` tells from a real one. */
  children(wasDragged: () => boolean): ReactNode;
}

/** An item of a grid that can be lifted and put down elsewhere. */
export function DraggableTile({ enabled, onDrop, style, children }: Props) {
  const offset = useSharedValue<{ x: number; y: number } | null>(null);

  const drag = Gesture.Pan()
    .enabled(enabled)
    .runOnJS(true)
    .onStart(haptics.tick)
    .onUpdate(({ translationX: x, translationY: y }) => offset.set({ x, y }))
    .onEnd(async ({ translationX, translationY }, isDropped) => {
      if (isDropped) await reportingErrors(() => onDrop(translationX, translationY));
      setTimeout(() => offset.set(null));
    });
  // On a phone, a finger that moves at once is scrolling. A browser decides that by itself.
  if (Platform.OS !== 'web') drag.activateAfterLongPress(250);

  const lifted = useAnimatedStyle(() => {
    const { x = 0, y = 0 } = offset.get() ?? {};
    return {
      zIndex: offset.get() ? 1 : 0,
      transform: [{ translateX: x }, { translateY: y }, { scale: offset.get() ? 1.05 : 1 }],
    };
  });

  return (
    <GestureDetector gesture={drag} touchAction="pan-y">
      <Animated.View role="listitem" style={[style, lifted]}>
        {children(() => offset.get() !== null)}
      </Animated.View>
    </GestureDetector>
  );
}
