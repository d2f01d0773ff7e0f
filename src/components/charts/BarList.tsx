import { RADIUS, TOUCH } from '@/theme/metrics';
import type { Tone } from '@/theme/palettes';
import { useTheme } from '@/theme/useTheme';
import { StyleSheet, View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';
import { Inline } from '../layout';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

export interface Bar {
  label: string;
  value: number;
  /** The value in words, where the number alone says too little. */
  text?: string;
  tone?: Tone;
  onPress(): unknown;
}

/** Thin bars, each under its label and value. `whole` is the value that fills a bar. */
export function BarList({ bars, whole }: { bars: readonly Bar[]; whole: number }) {
  const { hairline, tones } = useTheme();
  return (
    <View>
      {bars.map(({ label, value, text = value.toLocaleString(), tone = 'green', onPress }) => (
        <Touchable
          key={label}
          aria-label={`${label}: ${text}`}
          onPress={onPress}
          style={styles.bar}
        >
          <Inline style={styles.words}>
            <Text>{label}</Text>
            <Text variant="item" style={styles.value}>
              {text}
            </Text>
          </Inline>
          <Svg width="100%" height={8} aria-hidden>
            <Rect width="100%" height={8} rx={4} fill={hairline} />
            {value > 0 && (
              <Rect
                width={`${Math.max(2, (100 * value) / whole)}%`}
                height={8}
                rx={4}
                fill={tones[tone].hue}
              />
            )}
          </Svg>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { minHeight: TOUCH, paddingVertical: 6, gap: 4, borderRadius: RADIUS.field },
  words: { justifyContent: 'space-between' },
  value: { flexShrink: 0 },
});
