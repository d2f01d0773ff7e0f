import { Icon } from '@/components/Icon';
import { View } from 'react-native';
import { useSyncState } from './hooks';

/** The quiet sign, the same on every screen, that a record has a change yet to be sent. */
export function WaitingMark({ recordId }: { recordId: string }) {
  if (!useSyncState(({ waitingIds }) => waitingIds.has(recordId))) return null;
  return (
    <View accessible role="img" aria-label="Waiting to sync">
      <Icon name="cloud-upload" size={14} ink="faint" />
    </View>
  );
}
