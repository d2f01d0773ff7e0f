import { GUTTER } from '@/theme/metrics';
import { useEffect, useRef, useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Chip } from './Chip';
import type { IconName } from './Icon';
import { Inline } from './layout';

export interface Tab<Key extends string = string> {
  key: Key;
  label: string;
  icon?: IconName;
  count?: number;
}

export function PillTabs<Key extends string>({
  tabs,
  current,
  onChange,
}: {
  tabs: readonly Tab<Key>[];
  current: Key;
  onChange(key: NoInfer<Key>): void;
}) {
  const [middles, setMiddles] = useState<Partial<Record<Key, number>>>({});
  return (
    <SidewaysScroll centreOn={middles[current]}>
      <Inline role="tablist">
        {tabs.map(({ key, label, icon, count }) => (
          <View
            key={key}
            onLayout={({ nativeEvent: { layout } }) =>
              setMiddles((known) => ({ ...known, [key]: layout.x + layout.width / 2 }))
            }
          >
            <Chip
              role="tab"
              label={label}
              icon={icon}
              count={count}
              chosen={key === current}
              onPress={() => onChange(key)}
            />
          </View>
        ))}
      </Inline>
    </SidewaysScroll>
  );
}

/** A row that scrolls out into the page's gutters. `centreOn` is a place along it to bring into view. */
export function SidewaysScroll({ centreOn, children }: { centreOn?: number; children: ReactNode }) {
  const scroller = useRef<ScrollView>(null);
  const [width, setWidth] = useState(0);
  useEffect(() => {
    if (centreOn && width)
      scroller.current?.scrollTo({ x: Math.max(0, GUTTER + centreOn - width / 2) });
  }, [centreOn, width]);
  return (
    <ScrollView
      ref={scroller}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroll}
      contentContainerStyle={styles.content}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scroll: { flexGrow: 0, flexShrink: 0, marginHorizontal: -GUTTER },
  content: { paddingHorizontal: GUTTER, gap: 8 },
});
