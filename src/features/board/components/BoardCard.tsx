import { CardTitle, PressableCard } from '@/components/Card';
import { Column, Inline } from '@/components/layout';
import { Text } from '@/components/Text';
import { useCustomerName } from '@/features/customers/hooks/useCustomerName';
import { StatusChip } from '@/features/requests/components/StatusChip';
import { useMemberName } from '@/sync/hooks';
import { WaitingMark } from '@/sync/WaitingMark';
import { RADIUS } from '@/theme/metrics';
import { formatDay } from '@/utils/dates';
import type { CustomerRequest } from '@domain/records/request';
import { describeBudget, describeRequest } from '@domain/requests/describeRequest';
import { formatShortMoney } from '@domain/text/formatMoney';
import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';

export function BoardCard({ request }: { request: CustomerRequest }) {
  const { id, status, closingPrice, currency } = request;
  const name = useCustomerName(request.customerId);
  const assignee = useMemberName(request.assigneeId);
  const open = () => router.push(`/requests/${id}`);
  const worth =
    status === 'won' && closingPrice !== null
      ? formatShortMoney(closingPrice, currency)
      : describeBudget(request, formatShortMoney);

  return (
    <PressableCard aria-label={name} onPress={open} style={styles.card}>
      <Inline gap={4}>
        <Column grow>
          <CardTitle title={name} onPress={open} />
        </Column>
        <WaitingMark recordId={id} />
      </Inline>
      <Text variant="secondary" ink="supporting" numberOfLines={1}>
        {describeRequest(request)}
      </Text>
      {worth !== null && (
        <Text variant="chip" numberOfLines={1}>
          {worth}
        </Text>
      )}
      <View style={styles.foot}>
        <Text variant="secondary" ink="faint" numberOfLines={1} style={styles.handling}>
          {`${formatDay(request.createdAt)} · ${assignee}`}
        </Text>
        <View style={styles.chip}>
          <StatusChip request={request} />
        </View>
      </View>
    </PressableCard>
  );
}

const styles = StyleSheet.create({
  card: { padding: 10, paddingBottom: 2, gap: 2, borderRadius: RADIUS.button },
  // Side by side in a phone's column, one above the other where six columns share the width.
  foot: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 4 },
  handling: { flexGrow: 1, flexBasis: 96 },
  chip: { maxWidth: '100%' },
});
