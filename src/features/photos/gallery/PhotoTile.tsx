import { ActionMenu } from '@/components/ActionMenu';
import { Column } from '@/components/layout';
import { Pill } from '@/components/Pill';
import { ProgressBar } from '@/components/ProgressBar';
import { Touchable } from '@/components/Touchable';
import { RADIUS } from '@/theme/metrics';
import { StyleSheet, View } from 'react-native';
import { OnPhoto } from '../components/OnPhoto';
import { Picture } from '../components/Picture';
import type { Album } from '../hooks/useAlbum';
import { usePhotoStatus } from '../hooks/usePhotoStatus';
import { openPhotoViewer } from '../viewer/PhotoViewer';

const MARKS = {
  local: { label: 'Pending', icon: 'time', tone: 'yellow' },
  uploading: { label: 'Uploading', icon: 'cloud-upload', tone: 'blue' },
  failed: { label: 'Failed', icon: 'alert-circle', tone: 'red' },
} as const;

interface Props {
  album: Album;
  id: string;
  index: number;
  mayEdit: boolean;
  wasDragged(): boolean;
}

export function PhotoTile({ album, id, index, mayEdit, wasDragged }: Props) {
  const { uploadState, share = 0 } = usePhotoStatus(id);
  const name = `Photo ${index + 1}`;
  const moveTo = (place: number) => () => album.move(index, place);
  return (
    <View style={styles.fill}>
      <Touchable
        aria-label={name}
        onPress={() => wasDragged() || openPhotoViewer(album.ids, index)}
        style={styles.fill}
      >
        <Picture photoId={id} style={styles.fill} />
      </Touchable>
      {index === 0 && (
        <OnPhoto style={styles.cover}>
          <Pill label="Cover" tone="green" />
        </OnPhoto>
      )}
      {uploadState && uploadState !== 'done' && (
        <Column gap={4} style={styles.status}>
          <OnPhoto style={styles.mark}>
            <Pill {...MARKS[uploadState]} />
          </OnPhoto>
          {uploadState === 'uploading' && <ProgressBar label={`${name} sent`} share={share} />}
        </Column>
      )}
      {mayEdit && (
        <View style={styles.menu}>
          <OnPhoto style={styles.menuGround} />
          <ActionMenu
            label={`${name} actions`}
            variant="plain"
            actions={[
              index > 0 && { label: 'Make cover', icon: 'star', onPress: moveTo(0) },
              index > 0 && {
                label: 'Move earlier',
                icon: 'arrow-back',
                onPress: moveTo(index - 1),
              },
              index < album.ids.length - 1 && {
                label: 'Move later',
                icon: 'arrow-forward',
                onPress: moveTo(index + 1),
              },
              {
                label: 'Remove',
                icon: 'trash',
                destructive: true,
                onPress: () => album.remove(id),
              },
            ]}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1, borderRadius: RADIUS.inset },
  cover: { position: 'absolute', left: 6, top: 7 },
  status: { position: 'absolute', left: 6, right: 6, bottom: 6, pointerEvents: 'none' },
  mark: { alignSelf: 'flex-start' },
  menu: { position: 'absolute', right: 0, top: 0 },
  menuGround: { position: 'absolute', inset: 7 },
});
