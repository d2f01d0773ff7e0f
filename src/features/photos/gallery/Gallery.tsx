import { Button } from '@/components/Button';
import { Inset } from '@/components/Card';
import { IconBadge } from '@/components/IconBadge';
import { Column, Inline } from '@/components/layout';
import { Text } from '@/components/Text';
import { LIMITS } from '@domain/limits';
import { StyleSheet } from 'react-native';
import type { Album } from '../hooks/useAlbum';
import { DropZone } from '../picking/DropZone';
import { photoPicker } from '../picking/photoPicker';
import { useAddPhotos } from '../picking/useAddPhotos';
import { PhotoGrid } from './PhotoGrid';
import { PhotoProblems } from './PhotoProblems';
import { PickingNotices } from './PickingNotices';

/** An album for someone who may change it. */
export function Gallery({ album }: { album: Album }) {
  const adding = useAddPhotos(album);
  const hasCamera = photoPicker.hasCamera();
  const count = album.ids.length;
  return (
    <DropZone onDrop={adding.add}>
      <Column>
        <Inline wrap>
          <Button
            variant="outlined"
            icon="images"
            label="Add photos"
            onPress={() => adding.pick('gallery')}
            style={hasCamera && styles.share}
          />
          {hasCamera && (
            <Button
              variant="outlined"
              icon="camera"
              label="Take photo"
              onPress={() => adding.pick('camera')}
              style={styles.share}
            />
          )}
          {!hasCamera && <Text ink="supporting">or drop them here</Text>}
        </Inline>
        <PickingNotices {...adding} />
        <PhotoProblems album={album} />
        {count + adding.preparing === 0 ? (
          <Inset style={styles.empty}>
            <IconBadge icon="image" />
            <Text ink="supporting">{`No photos yet. Add up to ${LIMITS.images}, with or without a signal.`}</Text>
          </Inset>
        ) : (
          <>
            <PhotoGrid album={album} mayEdit preparing={adding.preparing} />
            <Text variant="secondary" ink="supporting">
              {`${count} of ${LIMITS.images}${count > 1 ? ' · Hold and drag to reorder' : ''}`}
            </Text>
          </>
        )}
      </Column>
    </DropZone>
  );
}

const styles = StyleSheet.create({
  share: { flexGrow: 1 },
  empty: { flexDirection: 'row', alignItems: 'center', gap: 12 },
});
