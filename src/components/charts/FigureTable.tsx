import { useIsWide } from '@/hooks/useIsWide';
import { RADIUS, TOUCH } from '@/theme/metrics';
import { themedStyles } from '@/theme/useTheme';
import orderBy from 'lodash/orderBy.js';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { Chip } from '../Chip';
import { Icon } from '../Icon';
import { SidewaysScroll } from '../PillTabs';
import { ShowMore } from '../ShowMore';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

export interface TableColumn<Item> {
  label: string;
  text(item: Item): string;
  /** Rows with none come last, whichever way it is sorted. */
  sortKey(item: Item): number | string | null;
  leading?(item: Item): ReactNode;
  onPress(item: Item): unknown;
}

interface Props<Item> {
  label: string;
  items: readonly Item[];
  /** The first names each row. */
  columns: readonly TableColumn<Item>[];
  sortedBy: string;
}

/** A sortable table. On a phone each row folds under its name, so nothing scrolls out of sight. */
export function FigureTable<Item extends { id: string }>({
  label,
  items,
  columns,
  sortedBy,
}: Props<Item>) {
  const styles = useStyles();
  const isWide = useIsWide();
  const [sort, setSort] = useState({ by: sortedBy, rising: false });
  const keyOf = (item: Item) => columns.find((column) => column.label === sort.by)?.sortKey(item);
  const sorted = orderBy(
    items,
    [(item) => keyOf(item) === null, keyOf],
    ['asc', sort.rising ? 'asc' : 'desc'],
  );

  const heads = columns.map(({ label: by }, index) => {
    const isOn = by === sort.by;
    const order = sort.rising ? ('ascending' as const) : ('descending' as const);
    return {
      label: by,
      'aria-label': isOn ? `Sorted by ${by}, ${order}` : `Sort by ${by}`,
      chosen: isOn,
      icon: isOn ? ARROWS[order] : undefined,
      onPress: () => setSort({ by, rising: isOn ? !sort.rising : index === 0 }),
    };
  });
  const widthAt = (index: number) =>
    isWide
      ? index === 0
        ? styles.name
        : styles.cell
      : index === 0
        ? styles.foldedName
        : styles.foldedCell;

  return (
    <>
      {!isWide && (
        <SidewaysScroll>
          {heads.map((head) => (
            <Chip key={head.label} {...head} />
          ))}
        </SidewaysScroll>
      )}
      <View role="table" aria-label={label}>
        {isWide && (
          <View role="row" style={styles.head}>
            {heads.map(({ label: title, chosen, icon, ...button }, index) => (
              <View key={title} role="columnheader" style={widthAt(index)}>
                <Touchable {...button} style={[styles.target, styles.inline]}>
                  <Text variant="caption" ink={chosen ? 'green' : 'supporting'}>
                    {title}
                  </Text>
                  {icon && <Icon name={icon} size={12} ink="green" />}
                </Touchable>
              </View>
            ))}
          </View>
        )}
        <ShowMore items={sorted}>
          {(item) => (
            <View key={item.id} role="row" style={styles.row}>
              {columns.map((column, index) => (
                <View
                  key={column.label}
                  role={index === 0 ? 'rowheader' : 'cell'}
                  style={widthAt(index)}
                >
                  <Touchable
                    aria-label={index === 0 ? undefined : `${column.label}: ${column.text(item)}`}
                    onPress={() => column.onPress(item)}
                    style={[styles.target, index === 0 && styles.inline]}
                  >
                    {column.leading?.(item)}
                    <Text variant={index > 0 && isWide ? 'body' : 'item'}>{column.text(item)}</Text>
                    {index > 0 && !isWide && (
                      <Text variant="caption" ink={column.label === sort.by ? 'green' : 'faint'}>
                        {column.label}
                      </Text>
                    )}
                  </Touchable>
                </View>
              ))}
            </View>
          )}
        </ShowMore>
      </View>
    </>
  );
}

const ARROWS = { ascending: 'arrow-up', descending: 'arrow-down' } as const;

const useStyles = themedStyles((theme) => ({
  head: { flexDirection: 'row' },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    paddingVertical: 6,
    borderTopWidth: 1,
    borderColor: theme.hairline,
  },
  name: { flex: 2.2 },
  cell: { flex: 1 },
  foldedName: { width: '100%' },
  foldedCell: { minWidth: 76, width: '25%' },
  target: {
    minHeight: TOUCH,
    paddingRight: 4,
    justifyContent: 'center',
    borderRadius: RADIUS.field,
  },
  inline: { flexDirection: 'row', alignItems: 'center', justifyContent: 'flex-start', gap: 6 },
}));
