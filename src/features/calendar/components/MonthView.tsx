import { Card } from '@/components/Card';
import { Column } from '@/components/layout';
import { useBottomClearance } from '@/components/Screen';
import { Text } from '@/components/Text';
import { useIsWide } from '@/hooks/useIsWide';
import { GAP, GUTTER } from '@/theme/metrics';
import moment from 'moment';
import { ScrollView, StyleSheet, View } from 'react-native';
import type { Calendar } from '../hooks/useCalendar';
import { DayAgenda } from './DayAgenda';
import { MonthCell } from './MonthCell';

/** The month, with the chosen day's appointments under it or, given room, beside it. */
export function MonthView({ calendar }: { calendar: Calendar }) {
  const { weeks, days, day: chosen, appointments } = calendar;
  const isWide = useIsWide();
  return (
    <ScrollView contentContainerStyle={[styles.content, { paddingBottom: useBottomClearance() }]}>
      <Card style={[styles.month, !isWide && styles.padded]}>
        <View aria-hidden style={styles.week}>
          {days.slice(0, 7).map((day) => (
            <Text
              key={day}
              variant="overline"
              ink="supporting"
              allowFontScaling={false}
              style={styles.weekday}
            >
              {moment(day).format('ddd')}
            </Text>
          ))}
        </View>
        {weeks.map((week, row) => (
          <View key={row} style={styles.week}>
            {week.map((day, column) => (
              <MonthCell key={column} day={day} calendar={calendar} isRoomy={isWide} />
            ))}
          </View>
        ))}
      </Card>
      <Column style={styles.agenda}>
        <DayAgenda key={chosen} day={chosen} appointments={appointments} />
      </Column>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'flex-start',
    gap: GAP,
    paddingHorizontal: GUTTER,
    paddingTop: 4,
  },
  month: { flexGrow: 5, flexShrink: 1, flexBasis: 640, padding: 0, gap: 0, overflow: 'hidden' },
  padded: { paddingBottom: 4 },
  agenda: { flexGrow: 1, flexShrink: 1, flexBasis: 300 },
  week: { flexDirection: 'row' },
  weekday: { flex: 1, paddingTop: GAP, paddingBottom: 8, textAlign: 'center' },
});
