import { Button } from '@/components/Button';
import { Notice } from '@/components/Notice';
import { countOf } from '@domain/text/plural';
import { openSettings } from 'expo-linking';
import groupBy from 'lodash/groupBy.js';
import type { Adding } from '../picking/useAddPhotos';

const DENIED = {
  camera: {
    title: 'Camera access is off',
    detail: 'Keyturn uses the camera only when you photograph a property. Allow it in Settings.',
  },
  gallery: {
    title: 'Photo access is off',
    detail: 'Keyturn reads only the photos that you choose. Allow it in Settings.',
  },
};

/** Why what was just picked, or asked for, did not arrive. */
export function PickingNotices({ denied, refused }: Pick<Adding, 'denied' | 'refused'>) {
  return (
    <>
      {denied && (
        <Notice tone="yellow" icon="lock-closed" {...DENIED[denied]}>
          <Button variant="outlined" label="Open settings" onPress={openSettings} />
        </Notice>
      )}
      {Object.entries(groupBy(refused, 'reason')).map(([reason, files]) => (
        <Notice
          key={reason}
          tone="red"
          title={`Not added: ${files.length > 3 ? countOf(files.length, 'file') : files.map(({ name }) => name).join(', ')}`}
          detail={reason}
        />
      ))}
    </>
  );
}
