import { Avatar } from '@/components/Avatar';
import { PressableCard } from '@/components/Card';
import { Column, Inline } from '@/components/layout';
import { Text } from '@/components/Text';
import { Tick } from '@/components/Tick';
import { Touchable } from '@/components/Touchable';
import { useCustomerName } from '@/features/customers/hooks/useCustomerName';
import { useMemberName } from '@/sync/hooks';
import { WaitingMark } from '@/sync/WaitingMark';
import { formatDay } from '@/utils/dates';
import type { CustomerRequest } from '@domain/records/request';
import { describeBudget, describeRequest } from '@domain/requests/describeRequest';
import { formatShortMoney } from '@domain/text/formatMoney';
import { router } from 'expo-router';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { StatusChip } from './StatusChip';

export const RequestCard = memo(function RequestCard({
  request,
  isOpen,
  selected,
  onSelect,
}: {
  request: CustomerRequest;
  isOpen?: boolean;
  /** Given while its list is selecting, when a tap selects too. */
  selected?: boolean;
  onSelect?(id: string): void;
}) {
  const name = useCustomerName(request.customerId);
  const assignee = useMemberName(request.assigneeId);
  const open = () => router.navigate(`/requests/${request.id}`);
  const select = onSelect && (() => onSelect(request.id));
  const isSelecting = selected !== undefined;
  const presses = { onPress: isSelecting ? select : open, onLongPress: select };

  return (
    <PressableCard
      aria-label={name}
      highlighted={selected ?? isOpen}
      {...presses}
      style={styles.card}
    >
      <Inline gap={10}>
        {isSelecting ? (
          <View style={styles.tick}>
            <Tick checked={selected} />
          </View>
        ) : (
          <Avatar name={name} />
        )}
        <Column gap={0} grow>
          <Touchable
            role={isSelecting ? 'checkbox' : 'button'}
            aria-checked={selected}
            {...presses}
          >
            <Text variant="item" numberOfLines={1}>
              {name}
            </Text>
          </Touchable>
          <Text
            variant="secondary"
            ink="supporting"
            numberOfLines={1}
          >{`${formatDay(request.createdAt)} · ${assignee}`}</Text>
        </Column>
        <WaitingMark recordId={request.id} />
        <StatusChip request={request} />
      </Inline>
      <Inline>
        <Column grow>
          <Text ink="supporting" numberOfLines={1}>
            {describeRequest(request)}
          </Text>
        </Column>
        <Text variant="chip" numberOfLines={1}>
          {describeBudget(request, formatShortMoney)}
        </Text>
      </Inline>
    </PressableCard>
  );
});

const styles = StyleSheet.create({
  card: { paddingVertical: 12, paddingHorizontal: 14, gap: 8, userSelect: 'none' },
  tick: { padding: 8 },
});
