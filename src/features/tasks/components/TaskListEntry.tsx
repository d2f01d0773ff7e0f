import { Card } from '@/components/Card';
import { Text } from '@/components/Text';
import { useTheme } from '@/theme/useTheme';
import { StyleSheet, View } from 'react-native';
import { TASK_GROUPS } from '../dueDates';
import type { TaskListItem } from '../hooks/useTaskList';
import { TaskRow } from './TaskRow';

export function TaskListEntry({ item }: { item: TaskListItem }) {
  const { label, tone } = TASK_GROUPS[item.group];
  const { hue } = useTheme().tones[tone];
  if ('count' in item) {
    return (
      <Text variant="overline" ink={tone} level={2} style={styles.heading}>
        {label} · {item.count.toLocaleString()}
      </Text>
    );
  }
  return (
    <Card role="article" style={styles.card}>
      <View style={[styles.edge, { backgroundColor: hue }]} />
      <TaskRow task={item.task} />
    </Card>
  );
}

const styles = StyleSheet.create({
  heading: { marginTop: 4 },
  card: { paddingVertical: 2, paddingRight: 6, overflow: 'hidden' },
  edge: { position: 'absolute', top: 0, bottom: 0, left: 0, width: 4 },
});
