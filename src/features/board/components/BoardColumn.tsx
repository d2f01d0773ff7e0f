import { Icon } from '@/components/Icon';
import { Column, Inline } from '@/components/layout';
import { useBottomClearance } from '@/components/Screen';
import { LongList } from '@/components/list/LongList';
import { Text } from '@/components/Text';
import { STATUS_LOOK } from '@/features/requests/statusLook';
import { RADIUS } from '@/theme/metrics';
import { themedStyles, useTheme } from '@/theme/useTheme';
import { STATUS_LABELS } from '@domain/labels';
import type { CustomerRequest } from '@domain/records/request';
import { countOf } from '@domain/text/plural';
import { memo, useEffect } from 'react';
import { View } from 'react-native';
import type { StatusColumn } from '../boardColumns';
import { BROWSER_SNAP } from '../browserSnap';
import type { CardHandlers } from '../hooks/useCardDrag';
import { BoardCard } from './BoardCard';
import { Draggable } from './Draggable';

export const CARD_INSET = 6;
const ONE_LINE_FROM = 180;

interface Props {
  column: StatusColumn;
  width: number;
  showsCards: boolean;
  /** The held card would land here. */
  isTarget: boolean;
  heldId: string | undefined;
  handlers: CardHandlers;
}

export const BoardColumn = memo(function BoardColumn({
  column: { status, requests, value },
  width,
  showsCards,
  isTarget,
  heldId,
  handlers,
}: Props) {
  const styles = useStyles();
  const paddingBottom = useBottomClearance();
  const { icon, tone } = STATUS_LOOK[status];
  const { hue, wash } = useTheme().tones[tone];
  return (
    <View
      role="region"
      aria-label={STATUS_LABELS[status]}
      style={[
        styles.column,
        BROWSER_SNAP.column,
        { width },
        isTarget && { borderColor: hue, backgroundColor: wash },
      ]}
    >
      <Column gap={2} style={styles.head}>
        <Inline gap={6}>
          <Icon name={icon} size={16} ink={tone} />
          <Text variant="item" level={2} numberOfLines={1}>
            {STATUS_LABELS[status]}
          </Text>
        </Inline>
        <Text variant="secondary" ink="supporting">
          {[isTarget ? 'Drop here' : countOf(requests.length, 'request'), value]
            .filter(Boolean)
            .join(width < ONE_LINE_FROM ? '\n' : ' · ')}
        </Text>
      </Column>
      {showsCards && (
        <LongList
          data={requests}
          keyExtractor={({ id }) => id}
          renderItem={({ item }) => (
            <Slot request={item} isHeld={item.id === heldId} handlers={handlers} />
          )}
          ListEmptyComponent={
            <Text variant="secondary" ink="supporting" style={styles.empty}>
              Hold a card and drag it here
            </Text>
          }
          contentContainerStyle={{ paddingBottom }}
        />
      )}
    </View>
  );
});

const Slot = memo(function Slot({
  request,
  isHeld,
  handlers: { lift, move, release },
}: {
  request: CustomerRequest;
  isHeld: boolean;
  handlers: CardHandlers;
}) {
  const styles = useStyles();
  // A colleague's change can take the card away in mid-drag, and its gesture with it.
  useEffect(() => (isHeld ? () => release(false) : undefined), [isHeld, release]);
  return (
    <View style={[styles.slot, isHeld && styles.leftBehind]}>
      <Draggable onLift={(point) => lift(request, point)} onMove={move} onRelease={release}>
        <BoardCard request={request} />
      </Draggable>
    </View>
  );
});

const useStyles = themedStyles((theme) => ({
  column: {
    overflow: 'hidden',
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: theme.hairline,
    backgroundColor: theme.inset,
  },
  head: { paddingHorizontal: 12, paddingVertical: 10 },
  slot: { paddingHorizontal: CARD_INSET, paddingBottom: CARD_INSET },
  leftBehind: { opacity: 0.35 },
  empty: {
    marginHorizontal: CARD_INSET,
    paddingHorizontal: 12,
    paddingVertical: 32,
    textAlign: 'center',
    borderRadius: RADIUS.button,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: theme.fieldOutline,
  },
}));
