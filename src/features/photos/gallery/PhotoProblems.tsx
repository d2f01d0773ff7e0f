import { Button } from '@/components/Button';
import { Inset } from '@/components/Card';
import { Column, Inline } from '@/components/layout';
import { Text } from '@/components/Text';
import { useSync, useSyncState } from '@/sync/hooks';
import { RADIUS } from '@/theme/metrics';
import type { Change } from '@domain/sync/change';
import { StyleSheet } from 'react-native';
import { Picture } from '../components/Picture';
import type { Album } from '../hooks/useAlbum';
import { usePhotos } from '../hooks/usePhotos';
import { usePhotoStatus } from '../hooks/usePhotoStatus';

/** Photos that are on this device and could not go further, each with the reason. */
export function PhotoProblems({ album }: { album: Album }) {
  const refused = useSyncState(({ queue }) =>
    queue
      .filter(
        ({ refusal, change }) =>
          refusal && change.type === 'image' && change.set?.ownerId === album.ownerId,
      )
      .map(({ change }) => change),
  );
  return (
    <>
      {refused.map((change) => (
        <RefusedPhoto key={change.id} change={change} />
      ))}
      {album.ids.map((id) => (
        <FailedUpload key={id} id={id} onRemove={() => album.remove(id)} />
      ))}
    </>
  );
}

function RefusedPhoto({ change }: { change: Change }) {
  const sync = useSync();
  const { recordId } = change;
  function discard() {
    const { queue } = sync.state.getState();
    const itsOwn = queue.filter((entry) => entry.refusal && entry.change.recordId === recordId);
    return sync.discard(itsOwn.map((entry) => entry.change.id));
  }
  const reason = useSyncState(
    ({ queue }) => queue.find((entry) => entry.change === change)?.refusal?.message,
  );
  return (
    <Problem
      id={recordId}
      title="Only on this device"
      reason={reason}
      onRetry={() => sync.save(change).then(discard)}
      onRemove={discard}
    />
  );
}

function FailedUpload({ id, onRemove }: { id: string; onRemove(): unknown }) {
  const photos = usePhotos();
  const { uploadState, isHeld, failure } = usePhotoStatus(id);
  if (uploadState !== 'failed' || !isHeld) return null;
  return (
    <Problem
      id={id}
      title="Upload failed"
      reason={failure}
      onRetry={() => photos.retry(id)}
      onRemove={onRemove}
    />
  );
}

interface ProblemProps {
  id: string;
  title: string;
  reason: string | undefined;
  onRetry(): unknown;
  onRemove(): unknown;
}

function Problem({
  id,
  title,
  reason = 'The server refused this file',
  onRetry,
  onRemove,
}: ProblemProps) {
  return (
    <Inset role="alert" style={styles.problem}>
      <Picture photoId={id} style={styles.picture} />
      <Column gap={2} grow>
        <Text variant="item" ink="red">
          {title}
        </Text>
        <Text>{reason}</Text>
        <Inline wrap style={styles.buttons}>
          <Button variant="outlined" label="Retry" onPress={onRetry} />
          <Button variant="quiet" label="Remove" onPress={onRemove} />
        </Inline>
      </Column>
    </Inset>
  );
}

const styles = StyleSheet.create({
  problem: { flexDirection: 'row', gap: 12 },
  picture: { width: 64, height: 64, borderRadius: RADIUS.field },
  buttons: { marginTop: 6 },
});
