import { hasMouse } from '@/services/hasMouse';
import { GUTTER } from '@/theme/metrics';
import { useEffect, useRef, useState } from 'react';
import { ScrollView, StyleSheet, type ViewProps } from 'react-native';
import { Inline } from './layout';

const FOCUS_RING = 4;

interface Props extends ViewProps {
  /** A place along the row to bring into view. */
  centreOn?: number;
}

/** A row that scrolls out into the page's gutters. For a mouse, which cannot swipe, it wraps. */
export function SidewaysRow({ centreOn, ...row }: Props) {
  const scroller = useRef<ScrollView>(null);
  const [width, setWidth] = useState(0);
  useEffect(() => {
    if (centreOn && width)
      scroller.current?.scrollTo({ x: Math.max(0, GUTTER + centreOn - width / 2) });
  }, [centreOn, width]);

  if (hasMouse()) return <Inline wrap {...row} />;
  return (
    <ScrollView
      ref={scroller}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroll}
      contentContainerStyle={styles.content}
    >
      <Inline {...row} style={[styles.row, row.style]} />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scroll: { flexGrow: 0, flexShrink: 0, marginHorizontal: -GUTTER, marginVertical: -FOCUS_RING },
  content: { flexGrow: 1, paddingHorizontal: GUTTER, paddingVertical: FOCUS_RING },
  row: { flexGrow: 1 },
});
