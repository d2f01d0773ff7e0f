import { Pill } from '@/components/Pill';
import { Touchable } from '@/components/Touchable';
import { useIsWide } from '@/hooks/useIsWide';
import { GUTTER, RADIUS } from '@/theme/metrics';
import { StyleSheet, View } from 'react-native';
import { openPhotoViewer } from '../viewer/PhotoViewer';
import { OnPhoto } from './OnPhoto';
import { Picture } from './Picture';

/** The first photos, across the top of a card. Each opens the viewer. */
export function PhotoMosaic({ ids }: { ids: readonly string[] }) {
  const height = useIsWide() ? 300 : 190;
  if (ids.length === 0) return null;

  const piece = (index: number, flex: number) =>
    index < ids.length && (
      <Touchable
        aria-label={index === 0 ? 'View the cover' : `View photo ${index + 1}`}
        onPress={() => openPhotoViewer(ids, index)}
        style={{ flex }}
      >
        <Picture photoId={ids[index]} style={styles.fill} />
      </Touchable>
    );
  return (
    <View style={[styles.mosaic, { height }]}>
      {piece(0, 2.2)}
      {ids.length > 1 && (
        <View style={styles.fill}>
          {piece(1, 1)}
          {piece(2, 1)}
        </View>
      )}
      <OnPhoto style={styles.count}>
        <Pill icon="images" label={String(ids.length)} />
      </OnPhoto>
    </View>
  );
}

const styles = StyleSheet.create({
  mosaic: {
    flexDirection: 'row',
    gap: 2,
    margin: -GUTTER,
    marginBottom: 0,
    overflow: 'hidden',
    borderTopLeftRadius: RADIUS.card - 1,
    borderTopRightRadius: RADIUS.card - 1,
  },
  fill: { flex: 1, gap: 2 },
  count: { position: 'absolute', left: 10, bottom: 10 },
});
