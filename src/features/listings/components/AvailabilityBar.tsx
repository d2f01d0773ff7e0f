import { Column } from '@/components/layout';
import { ProgressBar } from '@/components/ProgressBar';
import { Text } from '@/components/Text';
import { StyleSheet } from 'react-native';

export function AvailabilityBar({ summary, share }: { summary: string; share: number }) {
  return (
    <Column gap={6} style={styles.bar}>
      <Text variant="chip" ink={share > 0 ? 'green' : 'supporting'}>
        {summary}
      </Text>
      <ProgressBar label="Share still available" share={share} />
    </Column>
  );
}

const styles = StyleSheet.create({ bar: { marginVertical: 6 } });
