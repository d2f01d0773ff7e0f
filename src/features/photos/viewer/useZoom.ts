import clamp from 'lodash/clamp.js';
import { useWindowDimensions } from 'react-native';
import { Gesture } from 'react-native-gesture-handler';
import { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

const SWIPE_DISTANCE = 60;
const TAP_ZOOM = 2.5;
const MAX_ZOOM = 5;

export interface Swipes {
  onSwipe(by: number): void;
  onDismiss(): void;
}

/** A pinch or a double tap zooms. A drag moves a zoomed photo, and otherwise leaves it. */
export function useZoom({ onSwipe, onDismiss }: Swipes) {
  const { width, height } = useWindowDimensions();
  const scale = useSharedValue(1);
  const x = useSharedValue(0);
  const y = useSharedValue(0);

  function settleAt(zoom: number) {
    const slack = (zoom - 1) / 2;
    const upright = Math.min(width, height) * slack;
    scale.set(withTiming(zoom));
    x.set(withTiming(clamp(x.get(), -width * slack, width * slack)));
    y.set(withTiming(clamp(y.get(), -upright, upright)));
  }

  const pinch = Gesture.Pinch()
    .runOnJS(true)
    .onChange(({ scaleChange }) => scale.set(scale.get() * scaleChange))
    .onEnd(() => settleAt(clamp(scale.get(), 1, MAX_ZOOM)));

  const doubleTap = Gesture.Tap()
    .runOnJS(true)
    .numberOfTaps(2)
    .maxDistance(SWIPE_DISTANCE / 2)
    .onEnd(() => settleAt(scale.get() > 1 ? 1 : TAP_ZOOM));

  const drag = Gesture.Pan()
    .runOnJS(true)
    .onChange(({ changeX, changeY }) => {
      x.set(x.get() + changeX);
      y.set(y.get() + changeY);
    })
    .onEnd(({ translationX, translationY }) => {
      const zoom = scale.get();
      settleAt(clamp(zoom, 1, MAX_ZOOM));
      if (zoom !== 1) return;
      if (translationY > Math.max(2 * SWIPE_DISTANCE, Math.abs(translationX))) onDismiss();
      else if (Math.abs(translationX) > SWIPE_DISTANCE) onSwipe(-Math.sign(translationX));
    });

  const zoomStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: x.get() }, { translateY: y.get() }, { scale: scale.get() }],
  }));
  return { gesture: Gesture.Simultaneous(pinch, doubleTap, drag), zoomStyle };
}
