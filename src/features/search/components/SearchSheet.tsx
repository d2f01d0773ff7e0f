import { IconBadge } from '@/components/IconBadge';
import { Column } from '@/components/layout';
import { LongList } from '@/components/list/LongList';
import { openSheet } from '@/components/overlays';
import { PillTabs, type Tab } from '@/components/PillTabs';
import { SearchBox } from '@/components/SearchBox';
import { Sheet } from '@/components/Sheet';
import { Text } from '@/components/Text';
import { useIsWide } from '@/hooks/useIsWide';
import { useIsFilling } from '@/sync/hooks';
import { TOUCH } from '@/theme/metrics';
import { countOf } from '@domain/text/plural';
import type { FlashListRef } from '@shopify/flash-list';
import { router } from 'expo-router';
import sumBy from 'lodash/sumBy.js';
import { useEffect, useRef, useState } from 'react';
import { Platform, StyleSheet, type Role, type TextInputKeyPressEvent } from 'react-native';
import { rememberOpened, useSearch, type Entry, type Scope } from '../hooks/useSearch';
import { optionId, SearchEntry } from './SearchEntry';

const STEPS: Record<string, number> = { ArrowDown: 1, ArrowUp: -1 };

// React Native knows `option`, but not the role that a browser wants around it.
const LIST_ROLE = (Platform.OS === 'web' ? 'listbox' : 'list') as Role;

export const openSearch = () => openSheet((close) => <SearchSheet onClose={close} />);

function SearchSheet({ onClose }: { onClose(): void }) {
  const isWide = useIsWide();
  const list = useRef<FlashListRef<Entry>>(null);
  const [query, setQuery] = useState('');
  const { records, isIdle, groups, entries, scope, setScope } = useSearch(query);

  // The arrow keys' place holds for one search, and is at the top again for the next.
  const search = `${scope} ${query}`;
  const [place, setPlace] = useState({ search: '', index: 0 });
  const hasMoved = place.search === search;
  const index = hasMoved ? Math.min(place.index, entries.length - 1) : 0;
  const current = isWide || hasMoved ? entries[index] : undefined;
  useEffect(() => list.current?.scrollToTop({ animated: false }), [search]);

  function choose(entry: Entry) {
    const hit = entry.source.hitOf(entry.id, records, query);
    if (!hit) return setScope(entry.source.type);
    rememberOpened(entry);
    onClose();
    router.push(hit.path);
  }

  function pressKey(event: TextInputKeyPressEvent) {
    const { key } = event.nativeEvent;
    const step = STEPS[key];
    if (key === 'Enter' && current) {
      event.preventDefault();
      choose(current);
    } else if (step && entries.length > 0) {
      event.preventDefault();
      const next = current ? (index + step + entries.length) % entries.length : 0;
      setPlace({ search, index: next });
      void list.current?.scrollToIndex({ index: next, viewPosition: 0.5, animated: false });
    }
  }

  const tabs = groups.map(({ source, found }): Tab<Scope> => ({
    key: source.type,
    label: source.label,
    count: found.length,
  }));
  return (
    <Sheet title="Search" onClose={onClose} holdsList>
      <SearchBox
        label="Search everywhere"
        placeholder="Name, phone, area or note"
        autoFocus
        atEveryKey
        aria-activedescendant={current && optionId(current)}
        onSearch={setQuery}
        onKeyPress={pressKey}
      />
      {tabs.length > 1 && (
        <PillTabs
          tabs={[{ key: 'all', label: 'All' }, ...tabs]}
          current={scope}
          onChange={setScope}
        />
      )}

      <LongList
        ref={list}
        role={entries.length > 0 ? LIST_ROLE : 'group'}
        aria-label="Results"
        data={entries}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => (
          <SearchEntry
            entry={item}
            hit={item.source.hitOf(item.id, records, query)}
            isCurrent={item === current}
            onPress={() => choose(item)}
          />
        )}
        ListEmptyComponent={<NoResults isIdle={isIdle} />}
        // Every key redraws the rows, so few are kept beyond those in view.
        drawDistance={TOUCH}
      />
      <Text role="status" aria-live="polite" variant="secondary" ink="supporting">
        {!isIdle && countOf(sumBy(groups, 'found.length'), 'result')}
        {!isIdle && isWide && entries.length > 0 && ' · ↑ ↓ to move, Enter to open, Esc to close'}
      </Text>
    </Sheet>
  );
}

function NoResults({ isIdle }: { isIdle: boolean }) {
  const advice = useIsFilling()
    ? 'Some records are still on their way to this device.'
    : 'Try fewer words, or part of a name or number.';
  return (
    <Column style={styles.notice}>
      <IconBadge icon="search" tone={isIdle ? 'green' : 'grey'} size={56} round />
      <Text variant="section">{isIdle ? 'Find anything' : 'Nothing matches'}</Text>
      <Text ink="supporting" style={styles.centred}>
        {isIdle ? 'Customers, requests, listings, projects and notes, even offline.' : advice}
      </Text>
    </Column>
  );
}

const styles = StyleSheet.create({
  notice: { alignItems: 'center', padding: 24 },
  centred: { textAlign: 'center' },
});
