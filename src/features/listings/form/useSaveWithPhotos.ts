import { goBack } from '@/components/Screen';
import { useAlbum } from '@/features/photos/hooks/useAlbum';
import { useServices } from '@/services/AppServices';
import { haptics } from '@/services/haptics';
import { useSave } from '@/sync/hooks';
import type { PhotoOwner } from '@domain/listings/photos';
import type { RecordOf } from '@domain/records';
import type { Edit } from '@domain/sync/change';
import { edits } from '@domain/sync/edits';
import { router } from 'expo-router';
import { useState } from 'react';

/** Saves the changes to `record` or, with none, a new one together with the photos picked for it. */
export function useSaveWithPhotos<Type extends PhotoOwner>(
  type: Type,
  record: RecordOf<Type> | undefined,
) {
  const save = useSave();
  const { newId } = useServices();
  const [opened] = useState(record);
  const [id] = useState(() => record?.id ?? newId());
  const album = useAlbum(type, id);

  async function saveAndLeave(values: Partial<RecordOf<Type>>, ...more: Edit[]) {
    const changes = opened
      ? edits.changedSince(type, opened, values)
      : [edits.create(type, id, values), ...album.draftEdits()];
    await save(...changes, ...more);
    haptics.success();
    if (opened) goBack(`/${type}s/${id}`);
    else router.replace(`/${type}s/${id}`);
  }
  return { album, saveAndLeave };
}
