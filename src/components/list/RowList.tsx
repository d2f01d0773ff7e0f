import { GUTTER } from '@/theme/metrics';
import { FlashList, type FlashListProps } from '@shopify/flash-list';
import { StyleSheet, View } from 'react-native';
import { ListCell } from './ListCell';

/** An endless list of rows in a sheet. It reaches into the gutters, where hover and focus show. */
export function RowList<Item>(list: FlashListProps<Item>) {
  return (
    <View style={styles.frame}>
      <FlashList
        CellRendererComponent={ListCell}
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={styles.content}
        {...list}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, marginHorizontal: -GUTTER },
  content: { paddingHorizontal: GUTTER },
});
