import { IconButton } from '@/components/IconButton';
import { Inline } from '@/components/layout';
import { Overlay } from '@/components/Overlay';
import { openSheet } from '@/components/overlays';
import { Text } from '@/components/Text';
import { useBrowserBack } from '@/hooks/useBrowserBack';
import { GUTTER } from '@/theme/metrics';
import { dark } from '@/theme/palettes';
import { ThemeContext } from '@/theme/useTheme';
import { StatusBar } from 'expo-status-bar';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { useArrowKeys } from './useArrowKeys';
import { ZoomablePhoto } from './ZoomablePhoto';

export const openPhotoViewer = (ids: readonly string[], first: number) =>
  openSheet((close) => <PhotoViewer ids={ids} first={first} onClose={() => close()} />);

function PhotoViewer({
  ids,
  first,
  onClose,
}: {
  ids: readonly string[];
  first: number;
  onClose(): void;
}) {
  const [index, setIndex] = useState(first);
  const step = (by: number) => setIndex((current) => (current + by + ids.length) % ids.length);
  useArrowKeys(step);
  useBrowserBack(onClose);
  const place = `${index + 1} of ${ids.length}`;

  return (
    <Overlay label="Photo viewer" onClose={onClose} style={styles.room}>
      <ThemeContext value={dark}>
        <StatusBar style="light" />
        <SafeAreaView style={styles.room}>
          <Inline style={[styles.bar, styles.top]}>
            <IconButton icon="close" label="Close" onPress={onClose} />
          </Inline>
          <ZoomablePhoto
            key={index}
            id={ids[index]}
            label={`Photo ${place}`}
            onSwipe={step}
            onDismiss={onClose}
          />
          <Inline gap={24} style={styles.bar}>
            {ids.length > 1 && (
              <IconButton icon="chevron-back" label="Previous photo" onPress={() => step(-1)} />
            )}
            <Text variant="item" aria-live="polite">
              {place}
            </Text>
            {ids.length > 1 && (
              <IconButton icon="chevron-forward" label="Next photo" onPress={() => step(1)} />
            )}
          </Inline>
        </SafeAreaView>
      </ThemeContext>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  room: { flex: 1, backgroundColor: dark.page },
  bar: { padding: GUTTER, justifyContent: 'center' },
  top: { justifyContent: 'flex-end' },
});
