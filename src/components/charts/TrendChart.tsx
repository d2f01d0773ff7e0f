import { useTheme } from '@/theme/useTheme';
import clamp from 'lodash/clamp.js';
import { useId, useState } from 'react';
import { StyleSheet, View, type GestureResponderEvent } from 'react-native';
import Svg, { Circle, Defs, LinearGradient, Path, Stop } from 'react-native-svg';
import { Button } from '../Button';
import { Column, Inline } from '../layout';
import { Text } from '../Text';
import { BarList, type Bar } from './BarList';

const HEIGHT = 160;
const INSET = 7;

/** A smooth line over time. Pointing at it reads out one value, and a button lists them all. */
export function TrendChart({ points }: { points: readonly Bar[] }) {
  const [pointed, setPointed] = useState(-1);
  const [isListed, setListed] = useState(false);
  const values = points.map(({ value }) => value);
  const peak = Math.max(...values);
  const chosen = points[pointed] ? pointed : values.lastIndexOf(peak);
  const top = peak + (peak % 2) || 2;
  return (
    <Column gap={4}>
      <Inline style={styles.apart}>
        <Text variant="item">
          {isListed ? '' : `${points[chosen]?.label}: ${points[chosen]?.value.toLocaleString()}`}
        </Text>
        <Button
          variant="quiet"
          label={isListed ? 'Show chart' : 'Show values'}
          onPress={() => setListed(!isListed)}
        />
      </Inline>
      {isListed ? (
        <BarList bars={points} whole={peak} />
      ) : (
        <Inline aria-hidden gap={4} style={styles.chart}>
          <View style={[styles.plot, styles.apart]}>
            {[top, top / 2, 0].map((value) => (
              <Tick key={value} label={value.toLocaleString()} />
            ))}
          </View>
          <Column gap={2} grow>
            <Line
              shares={values.map((value) => value / top)}
              chosen={chosen}
              onPoint={setPointed}
            />
            <Inline style={styles.apart}>
              <Tick label={points[0]?.label} />
              {points.length > 1 && <Tick label={points.at(-1)?.label} />}
            </Inline>
          </Column>
        </Inline>
      )}
    </Column>
  );
}

function Tick({ label }: { label: string | undefined }) {
  return (
    <Text variant="caption" ink="faint">
      {label}
    </Text>
  );
}

function Line({
  shares,
  chosen,
  onPoint,
}: {
  shares: number[];
  chosen: number;
  onPoint(index: number): void;
}) {
  const { tones, hairline, card } = useTheme();
  const { hue } = tones.green;
  const fade = useId();
  const [width, setWidth] = useState(0);
  const step = (width - 2 * INSET) / Math.max(1, shares.length - 1);
  const x = (index: number) => INSET + index * step;
  const y = (share = 0) => INSET + (1 - share) * (HEIGHT - 2 * INSET);
  // Level at every point, so that the curve never swings past a real value.
  const curve = shares
    .map((share, index) =>
      index === 0
        ? `M${x(0)} ${y(share)}`
        : `C${x(index - 0.5)} ${y(shares[index - 1])} ${x(index - 0.5)} ${y(share)} ${x(index)} ${y(share)}`,
    )
    .join('');
  const pointAt = (left: number) =>
    onPoint(clamp(Math.round((left - INSET) / step), 0, shares.length - 1));
  const touch = ({ nativeEvent }: GestureResponderEvent) => pointAt(nativeEvent.locationX);

  return (
    <View
      style={styles.plot}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      onPointerMove={({ nativeEvent }) => pointAt(nativeEvent.offsetX)}
      onStartShouldSetResponder={() => true}
      onResponderGrant={touch}
      onResponderMove={touch}
    >
      {width > 0 && (
        <Svg width={width} height={HEIGHT} style={styles.drawing}>
          <Defs>
            <LinearGradient id={fade} x2="0" y2="1">
              <Stop offset="0" stopColor={hue} stopOpacity={0.3} />
              <Stop offset="1" stopColor={hue} stopOpacity={0} />
            </LinearGradient>
          </Defs>
          <Path
            d={[0, 0.5, 1].map((share) => `M0 ${y(share)}H${width}`).join('')}
            stroke={hairline}
          />
          <Path d={`${curve}V${y(0)}H${x(0)}Z`} fill={`url(#${fade})`} />
          <Path d={curve} fill="none" stroke={hue} strokeWidth={2.5} strokeLinecap="round" />
          <Circle
            cx={x(chosen)}
            cy={y(shares[chosen])}
            r={5}
            fill={hue}
            stroke={card}
            strokeWidth={2}
          />
        </Svg>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  apart: { justifyContent: 'space-between' },
  chart: { alignItems: 'flex-start' },
  plot: { height: HEIGHT },
  drawing: { position: 'absolute', pointerEvents: 'none' },
});
