import { GUTTER } from '@/theme/metrics';
import type { FlashListProps } from '@shopify/flash-list';
import { StyleSheet, View } from 'react-native';
import { LongList } from './LongList';

/** An endless list of rows in a sheet. It reaches into the gutters, where hover and focus show. */
export function RowList<Item>(list: FlashListProps<Item>) {
  return (
    <View style={styles.frame}>
      <LongList contentContainerStyle={styles.content} {...list} />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, marginHorizontal: -GUTTER },
  content: { paddingHorizontal: GUTTER },
});
