import { GUTTER } from '@/theme/metrics';
import { REQUEST_STATUSES } from '@domain/records/request';
import clamp from 'lodash/clamp.js';
import { useRef, useState } from 'react';
import { useWindowDimensions, type ScrollView, type ScrollViewProps } from 'react-native';
import { BROWSER_SNAP } from '../browserSnap';

const COLUMN_GAP = 8;
const COLUMNS = REQUEST_STATUSES.length;
const NARROW_COLUMN = 290;
// Enough of each neighbour shows to say that there is more, and to drop a card on.
const NEIGHBOURS = 80;
// In a narrower window, six columns beside the rail would cut names and prices short.
const ALL_IN_VIEW_FROM = 1080;

export type BoardScroll = ReturnType<typeof useBoardScroll>['scroll'];

/** Lays the columns out: all in view on a wide screen, one at a time in the middle of a phone. */
export function useBoardScroll() {
  const windowWidth = useWindowDimensions().width;
  const showsAll = windowWidth >= ALL_IN_VIEW_FROM;
  const [width, setWidth] = useState(windowWidth);
  const [current, setCurrent] = useState(0);
  const scroller = useRef<ScrollView>(null);
  const offset = useRef(0);

  const columnWidth = showsAll
    ? Math.floor((width - 2 * GUTTER + COLUMN_GAP) / COLUMNS) - COLUMN_GAP
    : Math.min(NARROW_COLUMN, width - NEIGHBOURS);
  const pitch = columnWidth + COLUMN_GAP;
  const farthest = Math.max(0, COLUMNS * pitch - COLUMN_GAP + 2 * GUTTER - width);
  const stops = REQUEST_STATUSES.map((_, index) =>
    clamp(GUTTER + index * pitch - (width - columnWidth) / 2, 0, farthest),
  );
  const columnAt = (x: number) =>
    clamp(Math.floor((offset.current + x - GUTTER + COLUMN_GAP / 2) / pitch), 0, COLUMNS - 1);

  const scrollProps: ScrollViewProps = {
    horizontal: true,
    showsHorizontalScrollIndicator: false,
    snapToOffsets: stops,
    style: BROWSER_SNAP.scroller,
    decelerationRate: 'fast',
    scrollEventThrottle: 16,
    keyboardShouldPersistTaps: 'handled',
    contentContainerStyle: { paddingHorizontal: GUTTER, gap: COLUMN_GAP },
    onLayout: ({ nativeEvent }) => setWidth(nativeEvent.layout.width),
    onScroll({ nativeEvent: { contentOffset } }) {
      offset.current = contentOffset.x;
      // On a tablet the outer columns never reach the middle, so each end stands for its own.
      const share = contentOffset.x < 1 ? 0 : contentOffset.x > farthest - 1 ? 1 : 0.5;
      setCurrent(columnAt(width * share));
    },
  };

  const show = (index: number) => scroller.current?.scrollTo({ x: stops[index] });
  function step(direction: number) {
    const ahead = stops.filter((stop) => (stop - offset.current) * direction > COLUMN_GAP);
    const x = direction > 0 ? ahead[0] : ahead.at(-1);
    if (x !== undefined) scroller.current?.scrollTo({ x });
  }

  return {
    scroller,
    scrollProps,
    scroll: { showsAll, width, columnWidth, current, columnAt, show, step },
  };
}
