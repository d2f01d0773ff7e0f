import { GUTTER } from '@/theme/metrics';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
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
  return (
    <SidewaysScroll>
      <Inline role="tablist">
        {tabs.map(({ key, label, icon, count }) => (
          <Chip
            key={key}
            role="tab"
            label={label}
            icon={icon}
            count={count}
            chosen={key === current}
            onPress={() => onChange(key)}
          />
        ))}
      </Inline>
    </SidewaysScroll>
  );
}

/** A row that scrolls out into the page's gutters. */
export function SidewaysScroll({ children }: { children: ReactNode }) {
  return (
    <ScrollView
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
