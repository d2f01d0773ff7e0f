import { Avatar } from '@/components/Avatar';
import { CardTitle, PressableCard } from '@/components/Card';
import { Column, Inline } from '@/components/layout';
import { Pill } from '@/components/Pill';
import { Text } from '@/components/Text';
import { WaitingMark } from '@/sync/WaitingMark';
import type { Customer } from '@domain/records/customer';
import { router } from 'expo-router';
import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { contactLine } from '../contactLine';

export const CustomerCard = memo(function CustomerCard({
  customer,
  isOpen,
}: {
  customer: Customer;
  isOpen: boolean;
}) {
  const {
    id,
    name,
    tags: [tag, ...otherTags],
  } = customer;
  const open = () => router.navigate(`/customers/${id}`);
  return (
    <PressableCard aria-label={name} highlighted={isOpen} onPress={open} style={styles.card}>
      <Avatar name={name} />
      <Column gap={0} grow>
        <CardTitle title={name} onPress={open} />
        <Text variant="secondary" ink="supporting" numberOfLines={1}>
          {contactLine(customer)}
        </Text>
      </Column>
      <WaitingMark recordId={id} />
      {tag !== undefined && (
        <Inline style={styles.tags}>
          <Pill label={otherTags.length > 0 ? `${tag} +${otherTags.length}` : tag} />
        </Inline>
      )}
    </PressableCard>
  );
});

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingVertical: 12,
    paddingHorizontal: 14,
  },
  tags: { maxWidth: '38%' },
});
