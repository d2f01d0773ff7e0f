import { whenIdle } from '@/utils/whileIdle';
import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { useMemo, useState, type Ref } from 'react';
import { ListCell } from './ListCell';

const FIRST_STRETCH = 1000;
const DRAWN_AHEAD = 250;
// Each batch is measured before the next is drawn, and the default is two rows.
const FIRST_BATCH = { initialDrawBatchSize: 12 };
// A new record at the top should come into view, not slide in above it.
const UNANCHORED = { disabled: true };

/** A list whose first frame costs the same however long it is. */
export function LongList<Item>({
  data,
  drawDistance = DRAWN_AHEAD,
  ...list
}: FlashListProps<Item> & { ref?: Ref<FlashListRef<Item>> }) {
  // FlashList works out a place for every item that it is given, in view or not.
  const [length, setLength] = useState(FIRST_STRETCH);
  const stretch = useMemo(() => data?.slice(0, length), [data, length]);
  const [isShown, setShown] = useState(false);
  return (
    <FlashList
      CellRendererComponent={ListCell}
      maintainVisibleContentPosition={UNANCHORED}
      keyboardShouldPersistTaps="handled"
      {...list}
      data={stretch}
      onEndReached={() => stretch?.length === length && setLength(length * 4)}
      onEndReachedThreshold={4}
      overrideProps={FIRST_BATCH}
      drawDistance={isShown ? drawDistance : 0}
      // Rows out of view wait until the screen has nothing more pressing to do.
      onLoad={() => whenIdle(() => setShown(true))}
    />
  );
}
