import { RADIUS, TOUCH } from '@/theme/metrics';
import type { Tone } from '@/theme/palettes';
import { useTheme } from '@/theme/useTheme';
import { formatPart } from '@/utils/figures';
import sumBy from 'lodash/sumBy.js';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { Inline } from '../layout';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import type { Bar } from './BarList';

const TONES: Tone[] = ['green', 'blue', 'orange', 'purple', 'yellow'];
const SIZE = 116;
const STROKE = 18;
const MIDDLE = SIZE / 2;
const RING = MIDDLE - STROKE / 2;
const LAP = 2 * Math.PI * RING;

/** A thick ring with the total inside, beside a legend that gives each value. */
export function RingChart({ slices, caption }: { slices: readonly Bar[]; caption: string }) {
  const { tones } = useTheme();
  const total = sumBy(slices, 'value');
  const lengthOf = (value: number) => (LAP * value) / (total || 1);
  const hueAt = (index: number) => tones[TONES[index] ?? 'grey'].hue;
  return (
    <Inline gap={16} wrap style={styles.chart}>
      <View style={styles.ring}>
        <Svg width={SIZE} height={SIZE} aria-hidden style={styles.drawing}>
          {slices.map(({ label, value }, index) => (
            <Circle
              key={label}
              cx={MIDDLE}
              cy={MIDDLE}
              r={RING}
              fill="none"
              stroke={hueAt(index)}
              strokeWidth={STROKE}
              strokeDasharray={[lengthOf(value), LAP]}
              strokeDashoffset={-lengthOf(sumBy(slices.slice(0, index), 'value'))}
            />
          ))}
        </Svg>
        <Text variant="title">{total.toLocaleString()}</Text>
        <Text variant="caption" ink="supporting">
          {caption}
        </Text>
      </View>
      <View style={styles.legend}>
        {slices.map(({ label, value, onPress }, index) => (
          <Touchable
            key={label}
            aria-label={`${label}: ${formatPart(value, total)}`}
            onPress={onPress}
            style={styles.entry}
          >
            <View style={[styles.dot, { backgroundColor: hueAt(index) }]} />
            <Text style={styles.label}>{label}</Text>
            <Text variant="item">{formatPart(value, total)}</Text>
          </Touchable>
        ))}
      </View>
    </Inline>
  );
}

const styles = StyleSheet.create({
  chart: { justifyContent: 'center' },
  ring: { width: SIZE, height: SIZE, alignItems: 'center', justifyContent: 'center' },
  drawing: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
  legend: { flexGrow: 1, flexBasis: 150 },
  entry: {
    minHeight: TOUCH,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    borderRadius: RADIUS.field,
  },
  dot: { width: 10, height: 10, borderRadius: RADIUS.round },
  label: { flexGrow: 1 },
});
