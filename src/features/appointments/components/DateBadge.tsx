import { Text } from '@/components/Text';
import { RADIUS, TOUCH } from '@/theme/metrics';
import type { Tone } from '@/theme/palettes';
import { useTheme } from '@/theme/useTheme';
import moment from 'moment';
import { StyleSheet, View } from 'react-native';

/** A leaf from a desk calendar. Decoration only: the date is also written beside it. */
export function DateBadge({ at, tone }: { at: string; tone: Tone }) {
  return (
    <View aria-hidden style={[styles.leaf, { backgroundColor: useTheme().tones[tone].wash }]}>
      <Text variant="overline" ink={tone} allowFontScaling={false}>
        {moment(at).format('ddd')}
      </Text>
      <Text variant="section" ink={tone} allowFontScaling={false}>
        {moment(at).date()}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  leaf: {
    width: TOUCH,
    height: TOUCH,
    borderRadius: RADIUS.inset,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
