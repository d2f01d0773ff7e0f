import { useIsWide } from '@/hooks/useIsWide';
import { RADIUS, TOUCH } from '@/theme/metrics';
import { themedStyles } from '@/theme/useTheme';
import orderBy from 'lodash/orderBy.js';
import { useState, type ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { Chip } from '../Chip';
import { Icon } from '../Icon';
import { IconButton } from '../IconButton';
import { Inline } from '../layout';
import { pickOption } from '../pickOption';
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

interface Columns<Item> {
  name: TableColumn<Item>;
  figures: readonly TableColumn<Item>[];
}

/** A sortable table. On a phone each row folds under its name, so nothing scrolls out of sight. */
export function FigureTable<Item extends { id: string }>({
  label,
  items,
  sortedBy,
  name,
  figures,
}: Columns<Item> & { label: string; items: readonly Item[]; sortedBy: string }) {
  const styles = useStyles();
  const isWide = useIsWide();
  const [{ by, rising }, setSort] = useState({ by: sortedBy, rising: false });
  const columns = [name, ...figures];
  const keyOf = (item: Item) => columns.find((column) => column.label === by)?.sortKey(item);
  const sorted = orderBy(
    items,
    [(item) => keyOf(item) === null, keyOf],
    ['asc', rising ? 'asc' : 'desc'],
  );

  const arrow = rising ? 'arrow-up' : 'arrow-down';
  const state = `Sorted by ${by}, ${rising ? 'ascending' : 'descending'}`;
  const sortBy = (title: string) =>
    setSort({ by: title, rising: title === by ? !rising : title === name.label });
  async function pickColumn() {
    const options = columns.map((column) => ({ value: column.label, label: column.label }));
    const title = await pickOption({ title: 'Sort by', options, chosen: by });
    if (title && title !== by) sortBy(title);
  }

  return (
    <>
      {!isWide && (
        <Inline gap={0}>
          <Chip label={`Sort by: ${by}`} onPress={pickColumn} />
          <IconButton icon={arrow} variant="plain" label={state} onPress={() => sortBy(by)} />
        </Inline>
      )}
      <View role="table" aria-label={label}>
        {isWide && (
          <View role="row" style={styles.head}>
            {columns.map(({ label: title }) => (
              <View
                key={title}
                role="columnheader"
                style={title === name.label ? styles.name : styles.cell}
              >
                <Touchable
                  aria-label={title === by ? state : `Sort by ${title}`}
                  onPress={() => sortBy(title)}
                  style={[styles.target, styles.inline]}
                >
                  <Text variant="caption" ink={title === by ? 'green' : 'supporting'}>
                    {title}
                  </Text>
                  {title === by && <Icon name={arrow} size={12} ink="green" />}
                </Touchable>
              </View>
            ))}
          </View>
        )}
        <ShowMore items={sorted}>
          {(item) => <FigureRow key={item.id} item={item} name={name} figures={figures} />}
        </ShowMore>
      </View>
    </>
  );
}

function FigureRow<Item>({ item, name, figures }: Columns<Item> & { item: Item }) {
  const styles = useStyles();
  const isWide = useIsWide();
  const folded = [
    figures.length % 3 === 0 ? styles.third : styles.quarter,
    { minWidth: 76 * useWindowDimensions().fontScale },
  ];
  return (
    <View role="row" style={styles.row}>
      <View role="rowheader" style={isWide ? styles.name : styles.whole}>
        <Touchable onPress={() => name.onPress(item)} style={[styles.target, styles.inline]}>
          {name.leading?.(item)}
          <Text variant="item">{name.text(item)}</Text>
        </Touchable>
      </View>
      {figures.map(({ label, text, onPress }) => (
        <View key={label} role="cell" style={isWide ? styles.cell : folded}>
          <Touchable
            aria-label={`${text(item)} ${label}`}
            onPress={() => onPress(item)}
            style={styles.target}
          >
            <Text variant={isWide ? 'body' : 'item'}>{text(item)}</Text>
            {!isWide && (
              <Text variant="caption" ink="faint">
                {label}
              </Text>
            )}
          </Touchable>
        </View>
      ))}
    </View>
  );
}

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
  cell: { flex: 1, minWidth: 62 },
  whole: { width: '100%' },
  third: { width: '33.3%' },
  quarter: { width: '25%' },
  target: {
    minHeight: TOUCH,
    paddingRight: 4,
    justifyContent: 'center',
    borderRadius: RADIUS.field,
  },
  inline: { flexDirection: 'row', alignItems: 'center', justifyContent: 'flex-start', gap: 6 },
}));
