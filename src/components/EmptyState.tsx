import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Card } from './Card';
import type { IconName } from './Icon';
import { IconBadge } from './IconBadge';
import { Column } from './layout';
import { Text } from './Text';

export function EmptyState({
  icon,
  title,
  hint,
  action,
}: {
  icon: IconName;
  title: string;
  hint?: string;
  action?: ReactNode;
}) {
  return (
    <Card style={styles.card}>
      <IconBadge icon={icon} size={56} round />
      <Text variant="section" style={styles.centred}>
        {title}
      </Text>
      {hint !== undefined && (
        <Text ink="supporting" style={styles.centred}>
          {hint}
        </Text>
      )}
      {Boolean(action) && (
        <Column gap={4} style={styles.actions}>
          {action}
        </Column>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 32, alignItems: 'center' },
  actions: { maxWidth: '100%', marginTop: 6, alignItems: 'center' },
  centred: { maxWidth: 380, textAlign: 'center' },
});
