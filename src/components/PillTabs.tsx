import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Chip } from './Chip';
import type { IconName } from './Icon';
import { SidewaysRow } from './SidewaysRow';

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
    <SidewaysRow role="tablist" centreOn={middles[current]} style={styles.tabs}>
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
    </SidewaysRow>
  );
}

const styles = StyleSheet.create({ tabs: { rowGap: 0 } });
