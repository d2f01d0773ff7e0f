import { useAndroidBack } from '@/hooks/useAndroidBack';
import { useIsCramped } from '@/hooks/useIsCramped';
import { useIsFocused } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { IconButton } from '../IconButton';
import { Column, Inline } from '../layout';
import { Header, HeaderBar } from '../Screen';
import { ScreenTitle } from '../ScreenTitle';
import { SearchBox } from '../SearchBox';

interface Props {
  title: string;
  subtitle: string;
  search: { label: string; query: string; onSearch(query: string): void; onOpen?(): void };
  add?: { label: string; onPress(): unknown };
  filter?: { count: number; onPress(): unknown };
  /** An `ActionMenu`. */
  overflow?: ReactNode;
}

/** A list's title and buttons. Search takes over the row. */
export function ListHeader({ title, subtitle, search, add, filter, overflow }: Props) {
  const [isSearching, setSearching] = useState(search.query !== '');
  const isCramped = useIsCramped();

  const filterButton = filter && (
    <IconButton
      icon="funnel"
      label={filter.count ? `Filters, ${filter.count} on` : 'Filters'}
      variant={filter.count ? 'tinted' : 'outlined'}
      {...filter}
    />
  );

  function startSearch() {
    setSearching(true);
    search.onOpen?.();
  }

  function endSearch() {
    setSearching(false);
    search.onSearch('');
  }
  useAndroidBack(useIsFocused() && isSearching, endSearch);

  if (isSearching) {
    return (
      <HeaderBar>
        <ScreenTitle title={title} numberOfLines={1} style={styles.unseen} />
        <IconButton icon="arrow-back" label="End search" onPress={endSearch} />
        <Column grow>
          <SearchBox
            label={search.label}
            autoFocus={search.query === ''}
            initialQuery={search.query}
            onSearch={search.onSearch}
          />
        </Column>
        {filterButton}
        {overflow}
      </HeaderBar>
    );
  }
  return (
    <Header
      title={title}
      subtitle={subtitle}
      actions={
        <Inline gap={isCramped ? 2 : 8} style={isCramped && styles.cramped}>
          {add && <IconButton icon="add" variant="filled" {...add} />}
          {filterButton}
          <IconButton icon="search" label={search.label} onPress={startSearch} />
          {overflow}
        </Inline>
      }
    />
  );
}

const styles = StyleSheet.create({
  cramped: { marginRight: -10 },
  unseen: { position: 'absolute', width: 1, opacity: 0 },
});
