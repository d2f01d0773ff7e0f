import clamp from 'lodash/clamp.js';
import { useRef, useState } from 'react';
import { useWindowDimensions, type ScrollView, type ScrollViewProps } from 'react-native';
import { useSharedValue } from 'react-native-reanimated';

/** Turns a `ScrollView` into pages side by side. `position` counts in pages, and moves smoothly. */
export function usePager(count: number) {
  const scroller = useRef<ScrollView>(null);
  const [width, setWidth] = useState(useWindowDimensions().width);
  const [current, setCurrent] = useState(0);
  const position = useSharedValue(0);

  function show(page: number, animated = true) {
    setCurrent(page);
    scroller.current?.scrollTo({ x: page * width, animated });
  }

  const scrollProps: ScrollViewProps = {
    horizontal: true,
    pagingEnabled: true,
    showsHorizontalScrollIndicator: false,
    scrollEventThrottle: 16,
    onLayout: ({ nativeEvent }) => setWidth(nativeEvent.layout.width),
    // Turning the phone would leave it between two pages.
    onContentSizeChange: () => show(current, false),
    onScroll: ({ nativeEvent }) => position.set(nativeEvent.contentOffset.x / width),
    onMomentumScrollEnd: ({ nativeEvent }) =>
      setCurrent(clamp(Math.round(nativeEvent.contentOffset.x / width), 0, count - 1)),
  };

  return { scroller, scrollProps, width, current, position, show };
}
