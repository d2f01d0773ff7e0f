import { CardTitle, PressableCard } from '@/components/Card';
import type { IconName } from '@/components/Icon';
import { Column, Inline } from '@/components/layout';
import { Pill } from '@/components/Pill';
import { OnPhoto } from '@/features/photos/components/OnPhoto';
import { Picture } from '@/features/photos/components/Picture';
import { WaitingMark } from '@/sync/WaitingMark';
import { RADIUS } from '@/theme/metrics';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { PlaceLine } from './PlaceLine';

interface Props {
  record: { id: string; imageIds: string[] };
  path: string;
  title: string;
  place: string | null;
  icon: IconName;
  /** A pill for the cover's corner. */
  tag: ReactNode;
  isOpen?: boolean;
  children: ReactNode;
}

/** A listing or a project in its list. */
export function CoverCard({
  record: { id, imageIds },
  path,
  title,
  place,
  icon,
  tag,
  isOpen,
  children,
}: Props) {
  const open = () => router.navigate(path);
  return (
    <PressableCard aria-label={title} highlighted={isOpen} onPress={open} style={styles.card}>
      <Picture
        photoId={imageIds[0]}
        icon={icon}
        style={[styles.cover, imageIds.length === 0 && styles.bare]}
      >
        <OnPhoto style={styles.tag}>{tag}</OnPhoto>
        {imageIds.length > 1 && (
          <OnPhoto aria-hidden style={styles.count}>
            <Pill icon="images" label={String(imageIds.length)} />
          </OnPhoto>
        )}
      </Picture>
      <Column gap={2} style={styles.words}>
        <Inline>
          <Column grow>
            <CardTitle title={title} variant="button" onPress={open} />
          </Column>
          <WaitingMark recordId={id} />
        </Inline>
        <PlaceLine place={place} numberOfLines={1} />
        {children}
      </Column>
    </PressableCard>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0, gap: 0 },
  cover: {
    height: 155,
    borderTopLeftRadius: RADIUS.card - 1,
    borderTopRightRadius: RADIUS.card - 1,
  },
  bare: { height: 84 },
  tag: { position: 'absolute', right: 10, top: 10 },
  count: { position: 'absolute', left: 10, bottom: 10 },
  words: { paddingHorizontal: 14, paddingTop: 12, paddingBottom: 10 },
});
