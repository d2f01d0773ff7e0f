import { PillTabs } from '@/components/PillTabs';
import { GUTTER, RADIUS, SHADOW } from '@/theme/metrics';
import { STATUS_LABELS } from '@domain/labels';
import { REQUEST_STATUSES } from '@domain/records/request';
import { useEffect, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import Animated from 'react-native-reanimated';
import type { StatusColumn } from '../boardColumns';
import { useBoardScroll } from '../hooks/useBoardScroll';
import { useCardDrag } from '../hooks/useCardDrag';
import { BoardCard } from './BoardCard';
import { BoardColumn, CARD_INSET } from './BoardColumn';

const PAUSE_BETWEEN_COLUMNS = 60;

export function Board({ columns }: { columns: readonly StatusColumn[] }) {
  const { scroller, scrollProps, scroll } = useBoardScroll();
  const { frame, handlers, held, target, heldStyle } = useCardDrag(scroll);
  const drawn = useRisingCount(Math.floor(scroll.width / scroll.columnWidth), columns.length);
  return (
    <>
      {!scroll.showsAll && (
        <View style={styles.tabs}>
          <PillTabs
            tabs={columns.map(({ status, requests }) => ({
              key: status,
              label: STATUS_LABELS[status],
              count: requests.length,
            }))}
            current={REQUEST_STATUSES[scroll.current] ?? 'new'}
            onChange={(status) => scroll.show(REQUEST_STATUSES.indexOf(status))}
          />
        </View>
      )}
      <View
        ref={frame}
        collapsable={false}
        style={[styles.frame, scroll.showsAll && styles.wideFrame]}
      >
        <ScrollView ref={scroller} {...scrollProps}>
          {columns.map((column, index) => (
            <BoardColumn
              key={column.status}
              column={column}
              width={scroll.columnWidth}
              showsCards={index < drawn || index <= scroll.current}
              isTarget={column.status === target}
              heldId={column.status === held?.status ? held.id : undefined}
              handlers={handlers}
            />
          ))}
        </ScrollView>
        {held && (
          <Animated.View
            aria-hidden
            style={[styles.held, { width: scroll.columnWidth - 2 * CARD_INSET }, heldStyle]}
          >
            <BoardCard request={held} />
          </Animated.View>
        )}
      </View>
    </>
  );
}

/** Columns that are not wholly in view are filled one by one, so a touch never waits for all. */
function useRisingCount(from: number, to: number) {
  const [count, setCount] = useState(from);
  useEffect(() => {
    if (count >= to) return undefined;
    const timer = setTimeout(() => setCount(count + 1), PAUSE_BETWEEN_COLUMNS);
    return () => clearTimeout(timer);
  }, [count, to]);
  return count;
}

const styles = StyleSheet.create({
  tabs: { paddingHorizontal: GUTTER, paddingVertical: 6 },
  frame: { flex: 1, overflow: 'hidden' },
  wideFrame: { paddingVertical: GUTTER },
  held: {
    position: 'absolute',
    top: 0,
    left: 0,
    borderRadius: RADIUS.button,
    boxShadow: SHADOW.raised,
    pointerEvents: 'none',
  },
});
