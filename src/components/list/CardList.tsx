import { GAP, GUTTER } from '@/theme/metrics';
import { FlashList, type FlashListProps } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useBottomClearance } from '../Screen';

interface Props<Item> extends Pick<FlashListProps<Item>, 'getItemType' | 'extraData'> {
  items: readonly Item[];
  /** Rows are recycled, so a card keeps no state of its own. */
  renderCard(item: Item): ReactElement;
  header?: ReactElement | false;
  empty: ReactElement;
}

/** An endless list of cards that draws only those in view. */
export function CardList<Item extends { id: string }>({
  items,
  renderCard,
  header,
  empty,
  ...list
}: Props<Item>) {
  return (
    <FlashList
      {...list}
      data={items}
      keyExtractor={keyOf}
      renderItem={({ item }) => <View style={styles.slot}>{renderCard(item)}</View>}
      ListHeaderComponent={header ? <View style={styles.slot}>{header}</View> : null}
      ListEmptyComponent={<View style={styles.slot}>{empty}</View>}
      contentContainerStyle={{ paddingBottom: useBottomClearance() }}
      // A new record at the top should come into view, not slide in above it.
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
    />
  );
}

const keyOf = ({ id }: { id: string }) => id;

const styles = StyleSheet.create({ slot: { paddingHorizontal: GUTTER, paddingTop: GAP } });
