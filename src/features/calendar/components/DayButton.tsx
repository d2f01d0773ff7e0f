import { Inline } from '@/components/layout';
import { Text } from '@/components/Text';
import { Touchable, type TouchableProps } from '@/components/Touchable';
import { RADIUS } from '@/theme/metrics';
import { themedStyles } from '@/theme/useTheme';
import { countOf } from '@domain/text/plural';
import moment from 'moment';
import { View } from 'react-native';
import { nameDay } from '../days';

const MOST_DOTS = 3;

interface Props extends Pick<TouchableProps, 'style' | 'onPress'> {
  day: string;
  count: number;
  isToday: boolean;
  isChosen: boolean;
  isFaint?: boolean;
  withWeekday?: boolean;
  withDots?: boolean;
}

export function DayButton({
  day,
  count,
  isToday,
  isChosen,
  isFaint,
  withWeekday,
  withDots,
  style,
  onPress,
}: Props) {
  const styles = useStyles();
  // Voice control needs the name to begin with what is written on the button.
  const name = withWeekday ? moment(day).format('ddd D MMMM') : nameDay(day);
  const restingInk = isToday ? 'green' : isFaint ? 'faint' : 'text';
  return (
    <Touchable
      aria-label={[name, isToday && 'today', countOf(count, 'appointment'), isChosen && 'chosen']
        .filter(Boolean)
        .join(', ')}
      onPress={onPress}
      style={[styles.button, style]}
    >
      {withWeekday && (
        <Text variant="overline" ink={isToday ? 'green' : 'supporting'} allowFontScaling={false}>
          {moment(day).format('ddd')}
        </Text>
      )}
      <View style={[styles.disc, isToday && styles.today, isChosen && styles.chosen]}>
        <Text
          variant={isFaint ? 'body' : 'item'}
          ink={isChosen ? 'onPrimary' : restingInk}
          maxFontSizeMultiplier={1.3}
        >
          {Number(day.slice(-2))}
        </Text>
      </View>
      {withDots && (
        <Inline gap={3} style={styles.dots}>
          {Array.from({ length: Math.min(count, MOST_DOTS) }, (_, index) => (
            <View key={index} style={styles.dot} />
          ))}
        </Inline>
      )}
    </Touchable>
  );
}

const useStyles = themedStyles((theme) => ({
  button: { flex: 1, alignItems: 'center', gap: 2, paddingVertical: 4, borderRadius: RADIUS.inset },
  disc: {
    width: 32,
    height: 32,
    borderRadius: RADIUS.round,
    alignItems: 'center',
    justifyContent: 'center',
  },
  today: { backgroundColor: theme.tones.green.wash },
  chosen: { backgroundColor: theme.primary },
  dots: { height: 5 },
  dot: { width: 5, height: 5, borderRadius: RADIUS.round, backgroundColor: theme.primary },
}));
