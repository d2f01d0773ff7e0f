import { Inset } from '@/components/Card';
import { Columns } from '@/components/layout';
import { Text } from '@/components/Text';
import type { ImportCounts } from '@domain/transfer/imports';
import { StyleSheet } from 'react-native';

export function OutcomeTiles({ counts, newLabel }: { counts: ImportCounts; newLabel: string }) {
  const tiles = [
    { label: newLabel, count: counts.new, tone: 'green' },
    { label: 'Already here', count: counts.known, tone: 'blue' },
    { label: 'Left out', count: counts.refused, tone: 'red' },
  ] as const;
  return (
    <Columns minWidth={76} gap={8}>
      {tiles.map(({ label, count, tone }) => (
        <Inset
          key={label}
          accessible
          role="group"
          aria-label={`${label}: ${count}`}
          style={styles.tile}
        >
          <Text variant="heading" ink={count > 0 ? tone : 'supporting'}>
            {count.toLocaleString()}
          </Text>
          <Text variant="label" ink="supporting">
            {label}
          </Text>
        </Inset>
      ))}
    </Columns>
  );
}

const styles = StyleSheet.create({ tile: { flexGrow: 1, gap: 0 } });
