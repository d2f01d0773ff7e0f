import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Column } from './layout';
import { Text } from './Text';

export type Fact = [caption: string, value: string | null | undefined | false];

/** Two columns of values under small captions. Those with no value are left out. */
export function Facts({ facts }: { facts: readonly Fact[] }) {
  const width = useWindowDimensions().fontScale > 1.4 ? '100%' : '50%';
  return (
    <View style={styles.grid}>
      {facts
        .filter(([, value]) => value)
        .map(([caption, value]) => (
          <Column key={caption} gap={3} style={[styles.fact, { width }]}>
            <Text variant="overline" ink="faint">
              {caption}
            </Text>
            <Text selectable>{value}</Text>
          </Column>
        ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', rowGap: 14 },
  fact: { paddingRight: 10 },
});
