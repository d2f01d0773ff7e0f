import { Avatar } from '@/components/Avatar';
import { CardTitle, PressableCard } from '@/components/Card';
import { Column, Inline } from '@/components/layout';
import { Text } from '@/components/Text';
import { Tick } from '@/components/Tick';
import { useCustomerName } from '@/features/customers/hooks/useCustomerName';
import { useIsCramped } from '@/hooks/useIsCramped';
import { useMemberName } from '@/sync/hooks';
import { WaitingMark } from '@/sync/WaitingMark';
import { formatDay } from '@/utils/dates';
import type { CustomerRequest } from '@domain/records/request';
import { describeBudget, describeRequest } from '@domain/requests/describeRequest';
import { formatShortMoney } from '@domain/text/formatMoney';
import { router } from 'expo-router';
import { memo } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { StatusChip } from './StatusChip';

// With less room than this for the name, the status moves to a line of its own.
const NAME_WIDTH = 90;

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
  const isCramped = useIsCramped();
  const { fontScale } = useWindowDimensions();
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
      <Inline gap={10} wrap style={styles.head}>
        {isSelecting ? (
          <View style={styles.tick}>
            <Tick checked={selected} />
          </View>
        ) : (
          !isCramped && <Avatar name={name} />
        )}
        <Column gap={0} grow style={{ minWidth: NAME_WIDTH * fontScale }}>
          <CardTitle
            title={name}
            role={isSelecting ? 'checkbox' : 'button'}
            aria-checked={selected}
            {...presses}
          />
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
  head: { rowGap: 0 },
  tick: { padding: 8 },
});
