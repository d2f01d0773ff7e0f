import { useIsTablet } from '@/hooks/useIsTablet';
import { GAP, GUTTER } from '@/theme/metrics';
import type { FlashListProps } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useBottomClearance } from '../Screen';
import { LongList } from './LongList';

interface Props<Item> extends Pick<FlashListProps<Item>, 'getItemType' | 'extraData'> {
  items: readonly Item[];
  /** Rows are recycled, so a card keeps no state of its own. */
  renderCard(item: Item): ReactElement;
  /** Two abreast on a tablet, for cards whose picture would otherwise be stretched. */
  pairs?: boolean;
  header?: ReactElement | false;
  empty: ReactElement;
}

/** An endless list of cards that draws only those in view. */
export function CardList<Item extends { id: string }>({
  items,
  renderCard,
  pairs,
  header,
  empty,
  ...list
}: Props<Item>) {
  const isPaired = useIsTablet() && pairs;
  return (
    <LongList
      {...list}
      data={items}
      keyExtractor={({ id }) => id}
      numColumns={isPaired ? 2 : 1}
      renderItem={({ item, index }) => (
        <View style={[styles.slot, isPaired && (index % 2 ? styles.right : styles.left)]}>
          {renderCard(item)}
        </View>
      )}
      ListHeaderComponent={header ? <View style={styles.slot}>{header}</View> : null}
      ListEmptyComponent={<View style={styles.slot}>{empty}</View>}
      contentContainerStyle={{ paddingBottom: useBottomClearance() }}
    />
  );
}

const styles = StyleSheet.create({
  slot: { paddingHorizontal: GUTTER, paddingTop: GAP },
  left: { paddingRight: GAP / 2 },
  right: { paddingLeft: GAP / 2 },
});
