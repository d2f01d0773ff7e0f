import { onDay } from '@/features/appointments/schedule';
import { themedStyles } from '@/theme/useTheme';
import { View } from 'react-native';
import { HOUR_LABEL_WIDTH } from '../gridMetrics';
import { showInCalendar, type Calendar } from '../hooks/useCalendar';
import { DayButton } from './DayButton';

/** Heads the week's columns, and in the day view leads to the other days. */
export function DayStrip({
  calendar: { view, days, today, appointments, day: chosen },
}: {
  calendar: Calendar;
}) {
  const styles = useStyles();
  return (
    <View style={[styles.strip, view === 'week' && styles.overColumns]}>
      {days.map((day) => (
        <DayButton
          key={day}
          day={day}
          count={onDay(appointments, day).length}
          isToday={day === today}
          isChosen={view === 'day' && day === chosen}
          withWeekday
          withDots
          onPress={() => showInCalendar({ view: 'day', day })}
        />
      ))}
    </View>
  );
}

const useStyles = themedStyles((theme) => ({
  strip: { flexDirection: 'row', borderBottomWidth: 1, borderColor: theme.hairline },
  overColumns: { paddingLeft: HOUR_LABEL_WIDTH },
}));
