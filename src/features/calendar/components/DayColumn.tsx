import { openAppointmentSheet } from '@/features/appointments/openAppointmentSheet';
import { suggestedStart } from '@/features/appointments/times';
import { useIsTablet } from '@/hooks/useIsTablet';
import { useIsWide } from '@/hooks/useIsWide';
import { useNow } from '@/hooks/useNow';
import { RADIUS } from '@/theme/metrics';
import { themedStyles } from '@/theme/useTheme';
import type { Appointment } from '@domain/records/appointment';
import moment from 'moment';
import {
  Pressable,
  StyleSheet,
  View,
  type GestureResponderEvent,
  type ViewStyle,
} from 'react-native';
import { nameDay } from '../days';
import { MINUTE_HEIGHT } from '../gridMetrics';
import { showInCalendar } from '../hooks/useCalendar';
import { layOutDay, minuteOfDay } from '../layOutDay';
import { AppointmentBlock } from './AppointmentBlock';
import { CrowdBlock } from './CrowdBlock';

const SLOT_MINUTES = 30;
const MOST_LANES = {
  phone: { week: 1, day: 5 },
  tablet: { week: 2, day: 8 },
  wide: { week: 4, day: 10 },
};

interface Props {
  day: string;
  isToday: boolean;
  isOneOfMany: boolean;
  appointments: readonly Appointment[];
}

export function DayColumn({ day, isToday, isOneOfMany, appointments }: Props) {
  const styles = useStyles();
  const isWide = useIsWide();
  const narrowDevice = useIsTablet() ? 'tablet' : 'phone';
  const mostLanes = MOST_LANES[isWide ? 'wide' : narrowDevice][isOneOfMany ? 'week' : 'day'];
  // The day view has more lanes, and the month view lists its chosen day in full.
  const showMore = () => showInCalendar({ view: isOneOfMany ? 'day' : 'month', day });
  return (
    <View role="group" aria-label={nameDay(day)} style={styles.column}>
      {/* One button for all the empty slots, or a week would be hundreds of tab stops. */}
      <Pressable
        role="button"
        aria-label={`Book on ${nameDay(day)}`}
        onPress={(press) => openAppointmentSheet({ startAt: slotAt(day, press) })}
        style={({ pressed }) => [StyleSheet.absoluteFill, pressed && styles.pressed]}
      />
      {layOutDay(appointments, day, mostLanes).map(
        ({ items: [item, ...others], from, to, lane, lanes }) => {
          if (!item) return null;
          const height = (to - from) * MINUTE_HEIGHT;
          const place: ViewStyle = {
            position: 'absolute',
            top: from * MINUTE_HEIGHT,
            left: `${(lane / lanes) * 100}%`,
            width: `${100 / lanes}%`,
            height,
          };
          return others.length > 0 ? (
            <CrowdBlock
              key={item.id}
              count={others.length + 1}
              isAll={lanes === 1}
              onPress={showMore}
              style={place}
            />
          ) : (
            <AppointmentBlock
              key={item.id}
              appointment={item}
              height={height}
              nameOnly={isOneOfMany && !isWide}
              style={place}
            />
          );
        },
      )}
      {isToday && <NowLine />}
    </View>
  );
}

function slotAt(day: string, { nativeEvent }: GestureResponderEvent) {
  // A browser's click has `offsetY` instead, and a key press has neither.
  const y = 'offsetY' in nativeEvent ? Number(nativeEvent.offsetY) : nativeEvent.locationY;
  const isPointed = y > 0 && !('detail' in nativeEvent && nativeEvent.detail === 0);
  if (!isPointed) return suggestedStart(day);
  const minutes = Math.floor(y / MINUTE_HEIGHT / SLOT_MINUTES) * SLOT_MINUTES;
  return moment(day)
    .set({ hour: Math.floor(minutes / 60), minute: minutes % 60 })
    .toISOString();
}

function NowLine() {
  const styles = useStyles();
  return (
    <View aria-hidden style={[styles.now, { top: minuteOfDay(useNow()) * MINUTE_HEIGHT }]}>
      <View style={styles.nowDot} />
    </View>
  );
}

const useStyles = themedStyles((theme) => ({
  column: { flex: 1, borderLeftWidth: 1, borderColor: theme.hairline },
  pressed: { backgroundColor: theme.tones.green.wash },
  now: {
    position: 'absolute',
    left: 0,
    right: 0,
    height: 2,
    backgroundColor: theme.danger,
    pointerEvents: 'none',
  },
  nowDot: {
    width: 10,
    height: 10,
    top: -4,
    left: -5,
    borderRadius: RADIUS.round,
    backgroundColor: theme.danger,
  },
}));
