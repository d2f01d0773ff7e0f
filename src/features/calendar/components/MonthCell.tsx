import { Text } from '@/components/Text';
import { onDay } from '@/features/appointments/schedule';
import { themedStyles } from '@/theme/useTheme';
import { StyleSheet, View } from 'react-native';
import { isInMonthOf } from '../days';
import { showInCalendar, type Calendar } from '../hooks/useCalendar';
import { AppointmentBlock } from './AppointmentBlock';
import { DayButton } from './DayButton';

const LINES = 3;
const LINE_HEIGHT = 26;

/** A day with dots for its appointments or, when `isRoomy`, the first few of them. */
export function MonthCell({
  day,
  calendar,
  isRoomy,
}: {
  day: string;
  calendar: Calendar;
  isRoomy: boolean;
}) {
  const styles = useStyles();
  const appointments = onDay(calendar.appointments, day);
  const button = (
    <DayButton
      day={day}
      count={appointments.length}
      isToday={day === calendar.today}
      isChosen={day === calendar.day}
      isFaint={!isInMonthOf(calendar.day, day)}
      withDots={!isRoomy}
      onPress={() => showInCalendar({ day })}
      style={isRoomy && StyleSheet.absoluteFill}
    />
  );
  if (!isRoomy) return button;

  const shown = appointments.length > LINES ? appointments.slice(0, LINES - 1) : appointments;
  return (
    <View style={styles.cell}>
      {button}
      {shown.map((appointment) => (
        <AppointmentBlock key={appointment.id} appointment={appointment} height={LINE_HEIGHT} />
      ))}
      {shown !== appointments && (
        <Text variant="label" ink="supporting" style={styles.more}>
          {appointments.length - shown.length} more
        </Text>
      )}
    </View>
  );
}

const useStyles = themedStyles((theme) => ({
  cell: {
    flex: 1,
    minHeight: 50 + LINES * LINE_HEIGHT,
    paddingTop: 40,
    paddingHorizontal: 2,
    // The last cell's edge then falls under the card's own.
    marginRight: -1,
    borderTopWidth: 1,
    borderRightWidth: 1,
    borderColor: theme.hairline,
  },
  more: { padding: 4, pointerEvents: 'none' },
}));
