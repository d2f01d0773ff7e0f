import { Button } from '@/components/Button';
import { IconButton } from '@/components/IconButton';
import { Inline } from '@/components/layout';
import { PillTabs } from '@/components/PillTabs';
import { Text } from '@/components/Text';
import { GUTTER } from '@/theme/metrics';
import upperFirst from 'lodash/upperFirst.js';
import { StyleSheet } from 'react-native';
import { dayAfter, namePeriod, VIEWS } from '../days';
import { showInCalendar, type Calendar } from '../hooks/useCalendar';

const TABS = VIEWS.map((key) => ({ key, label: upperFirst(key) }));

export function PeriodBar({ calendar: { view, day } }: { calendar: Calendar }) {
  const step = (count: number) => () => showInCalendar({ day: dayAfter(day, count, view) });
  return (
    <Inline wrap gap={0} style={styles.bar}>
      <Inline gap={4} style={styles.period}>
        <Text variant="section" level={2} aria-live="polite" style={styles.name}>
          {namePeriod(view, day)}
        </Text>
        <Button variant="quiet" label="Today" onPress={() => showInCalendar({ day: undefined })} />
        <IconButton
          icon="chevron-back"
          variant="plain"
          label={`Previous ${view}`}
          onPress={step(-1)}
        />
        <IconButton
          icon="chevron-forward"
          variant="plain"
          label={`Next ${view}`}
          onPress={step(1)}
        />
      </Inline>
      <PillTabs
        tabs={TABS}
        current={view}
        onChange={(chosen) => showInCalendar({ view: chosen })}
      />
    </Inline>
  );
}

const styles = StyleSheet.create({
  bar: { columnGap: GUTTER, paddingHorizontal: GUTTER, paddingVertical: 4 },
  period: { flexGrow: 1, flexBasis: 280 },
  name: { flex: 1 },
});
