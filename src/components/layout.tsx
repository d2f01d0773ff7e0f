import { GAP } from '@/theme/metrics';
import memoize from 'lodash/memoize.js';
import { Children, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View, type ViewProps } from 'react-native';

interface Props extends ViewProps {
  gap?: number;
  /** Takes the room that its siblings leave. */
  grow?: boolean;
}

export function Column({ gap = GAP, grow, style, ...rest }: Props) {
  return <View {...rest} style={[spaced(gap).box, grow && styles.grow, style]} />;
}

export function Inline({ gap = 8, wrap, style, ...rest }: Props & { wrap?: boolean }) {
  return <Column {...rest} gap={gap} style={[styles.inline, wrap && styles.wrap, style]} />;
}

/** Puts as many children side by side as fit at `minWidth` each, which grows with the text. */
export function Columns({
  minWidth,
  gap = GAP,
  children,
}: {
  minWidth: number;
  gap?: number;
  children: ReactNode;
}) {
  const flexBasis = minWidth * useWindowDimensions().fontScale;
  return (
    <View style={[styles.columns, { gap }]}>
      {Children.map(
        children,
        (child) => child && <View style={[styles.cell, { flexBasis }]}>{child}</View>,
      )}
    </View>
  );
}

const spaced = memoize((gap: number) => StyleSheet.create({ box: { gap } }));

const styles = StyleSheet.create({
  grow: { flex: 1, minWidth: 0 },
  inline: { flexDirection: 'row', alignItems: 'center' },
  wrap: { flexWrap: 'wrap' },
  columns: { flexDirection: 'row', flexWrap: 'wrap' },
  cell: { flexGrow: 1, flexShrink: 1 },
});
