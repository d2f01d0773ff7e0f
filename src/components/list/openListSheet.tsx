import { usePathname } from 'expo-router';
import { useEffect, useState, type ReactElement } from 'react';
import { Divider } from '../Card';
import { openSheet } from '../overlays';
import { Sheet } from '../Sheet';
import { Text } from '../Text';
import { RowList } from './RowList';

interface List<Item> {
  title: string;
  summary: string;
  items: readonly Item[];
  renderRow(item: Item): ReactElement;
}

/** Lists what lies behind a figure. It closes when one of its rows opens another screen. */
export const openListSheet = <Item,>(list: List<Item>) =>
  openSheet((close) => <ListSheet {...list} onClose={close} />);

function ListSheet<Item>({
  title,
  summary,
  items,
  renderRow,
  onClose,
}: List<Item> & { onClose(): void }) {
  const pathname = usePathname();
  const [openedOn] = useState(pathname);
  useEffect(() => {
    if (pathname !== openedOn) onClose();
  }, [pathname, openedOn, onClose]);

  return (
    <Sheet title={title} onClose={onClose} holdsList={items.length > 0}>
      <Text ink="supporting">{summary}</Text>
      {items.length > 0 && (
        <RowList
          data={items}
          renderItem={({ item }) => renderRow(item)}
          ItemSeparatorComponent={Divider}
        />
      )}
    </Sheet>
  );
}
