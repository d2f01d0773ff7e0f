import { Text } from '@/components/Text';
import { RADIUS, TOUCH } from '@/theme/metrics';
import type { Tone } from '@/theme/palettes';
import { useTheme } from '@/theme/useTheme';
import { formatTime } from '@/utils/dates';
import moment from 'moment';
import { StyleSheet, View } from 'react-native';
import type { Span } from '../schedule';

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

/** The start over the end, where the day goes without saying. */
export function TimeBadge({ span, tone }: { span: Span; tone: Tone }) {
  return (
    <View style={[styles.leaf, styles.wide, { backgroundColor: useTheme().tones[tone].wash }]}>
      <Text variant="item" ink={tone}>
        {formatTime(span.startAt)}
      </Text>
      <Text variant="secondary" ink={tone}>
        {formatTime(span.endAt)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  leaf: {
    minWidth: TOUCH,
    minHeight: TOUCH,
    borderRadius: RADIUS.inset,
    alignItems: 'center',
    justifyContent: 'center',
  },
  wide: { paddingHorizontal: 8 },
});
