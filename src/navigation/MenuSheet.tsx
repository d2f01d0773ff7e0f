import { IconBadge } from '@/components/IconBadge';
import { openSheet } from '@/components/overlays';
import { SearchBox } from '@/components/SearchBox';
import { Sheet } from '@/components/Sheet';
import { Text } from '@/components/Text';
import { RADIUS } from '@/theme/metrics';
import { matcherFor, searchText } from '@domain/text/search';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { DestinationLink } from './DestinationLink';
import { TABS, useDestinations } from './destinations';

export const openMenuSheet = () => openSheet((close) => <MenuSheet onClose={close} />);

function MenuSheet({ onClose }: { onClose(): void }) {
  const { others } = useDestinations();
  const [query, setQuery] = useState('');
  const found = query
    ? [...TABS, ...others].filter(({ label }) => matcherFor(query)(searchText(label)))
    : others;
  return (
    <Sheet title="Menu" peeks onClose={onClose}>
      <SearchBox label="Find a screen" onSearch={setQuery} />
      <View style={styles.grid}>
        {found.map(({ path, label, icon, tone, Badge }) => (
          <DestinationLink key={path} path={path} onFollow={onClose} style={styles.entry}>
            <IconBadge icon={icon} tone={tone} size={60} round />
            <Text variant="chip" maxFontSizeMultiplier={1.3} style={styles.label}>
              {label}
            </Text>
            {Badge && (
              <View style={styles.badge}>
                <Badge />
              </View>
            )}
          </DestinationLink>
        ))}
      </View>
      {found.length === 0 && <Text ink="supporting">No screen has that name.</Text>}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap' },
  entry: { width: '33.3%', alignItems: 'center', gap: 6, padding: 8, borderRadius: RADIUS.card },
  label: { textAlign: 'center' },
  badge: { position: 'absolute', top: 8, left: '50%', marginLeft: 14 },
});
