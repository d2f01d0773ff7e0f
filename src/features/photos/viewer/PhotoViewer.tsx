import { IconButton } from '@/components/IconButton';
import { Inline } from '@/components/layout';
import { NextSheet, openSheet } from '@/components/overlays';
import { Text } from '@/components/Text';
import { GUTTER } from '@/theme/metrics';
import { dark } from '@/theme/palettes';
import { ThemeContext } from '@/theme/useTheme';
import { StatusBar } from 'expo-status-bar';
import { useState } from 'react';
import { Modal, StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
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
  const { top, bottom } = useSafeAreaInsets();
  const [index, setIndex] = useState(first);
  const step = (by: number) => setIndex((current) => (current + by + ids.length) % ids.length);
  useArrowKeys(step);
  const place = `${index + 1} of ${ids.length}`;

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label="Photo viewer"
      onRequestClose={onClose}
    >
      <ThemeContext value={dark}>
        <StatusBar style="light" />
        <GestureHandlerRootView style={[styles.room, { paddingTop: top, paddingBottom: bottom }]}>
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
        </GestureHandlerRootView>
      </ThemeContext>
      <NextSheet />
    </Modal>
  );
}

const styles = StyleSheet.create({
  room: { flex: 1, backgroundColor: dark.page },
  bar: { padding: GUTTER, justifyContent: 'center' },
  top: { justifyContent: 'flex-end' },
});
