import { useBottomClearance } from '@/components/Screen';
import { Text } from '@/components/Text';
import { themedStyles } from '@/theme/useTheme';
import { formatTime } from '@/utils/dates';
import clamp from 'lodash/clamp.js';
import { memo, useRef } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { HOUR_HEIGHT, HOUR_LABEL_WIDTH } from '../gridMetrics';
import type { Calendar } from '../hooks/useCalendar';
import { DayColumn } from './DayColumn';

const FIRST_WORKING_HOUR = 8;
const HOURS_ABOVE_NOW = 4;

// On a day when no clocks change. `9:00 AM` is cut to `9 AM` to fit.
const HOUR_LABELS = Array.from({ length: 24 }, (_, hour) =>
  formatTime(new Date(2001, 0, 15, hour)).replace(':00 ', ' '),
);

export function TimeGrid({
  calendar: { view, day, days, today, appointments },
}: {
  calendar: Calendar;
}) {
  const styles = useStyles();
  const scroller = useRef<ScrollView>(null);
  const hasOpened = useRef(false);
  const shown = view === 'week' ? days : [day];

  function openAtWorkingHours() {
    if (hasOpened.current) return;
    hasOpened.current = true;
    const hour = shown.includes(today) ? hourThatShowsNow() : FIRST_WORKING_HOUR;
    scroller.current?.scrollTo({ y: hour * HOUR_HEIGHT, animated: false });
  }

  return (
    <ScrollView
      ref={scroller}
      // A scrollbar would push the columns out from under their days.
      showsVerticalScrollIndicator={false}
      onContentSizeChange={openAtWorkingHours}
      style={styles.scroller}
      contentContainerStyle={{ paddingBottom: useBottomClearance() }}
    >
      <View style={styles.grid}>
        <HourLines />
        {shown.map((each) => (
          <DayColumn
            key={each}
            day={each}
            isToday={each === today}
            appointments={appointments}
            isOneOfMany={view === 'week'}
          />
        ))}
      </View>
    </ScrollView>
  );
}

/** The start of the working day, unless that would leave the present out of view. */
function hourThatShowsNow() {
  const hour = new Date().getHours();
  return clamp(FIRST_WORKING_HOUR, hour - HOURS_ABOVE_NOW, hour);
}

const HourLines = memo(function HourLines() {
  const styles = useStyles();
  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      {HOUR_LABELS.map((label) => (
        <View key={label} style={styles.hour}>
          <Text variant="caption" ink="faint" allowFontScaling={false} style={styles.label}>
            {label}
          </Text>
        </View>
      ))}
    </View>
  );
});

const useStyles = themedStyles((theme) => ({
  scroller: { backgroundColor: theme.card },
  grid: {
    height: 24 * HOUR_HEIGHT,
    marginTop: 12,
    paddingLeft: HOUR_LABEL_WIDTH,
    flexDirection: 'row',
  },
  hour: {
    height: HOUR_HEIGHT,
    marginLeft: HOUR_LABEL_WIDTH,
    borderTopWidth: 1,
    borderColor: theme.hairline,
  },
  label: {
    position: 'absolute',
    top: -8,
    left: -HOUR_LABEL_WIDTH,
    width: HOUR_LABEL_WIDTH - 5,
    textAlign: 'right',
  },
}));
