import { useServices } from '@/services/AppServices';
import { haptics } from '@/services/haptics';
import type { RecordOf, RecordType } from '@domain/records';
import { edits } from '@domain/sync/edits';
import { useState } from 'react';
import { useSave } from './hooks';

/** Saves a form as a new record, or as what changed since it opened on `record`. Gives the id. */
export function useSaveRecord<Type extends RecordType>(
  type: Type,
  record: RecordOf<Type> | undefined,
) {
  const save = useSave();
  const { newId } = useServices();
  const [opened] = useState(record);
  return async (values: Partial<RecordOf<Type>>) => {
    const id = opened?.id ?? newId();
    await save(
      ...(opened ? edits.changedSince(type, opened, values) : [edits.create(type, id, values)]),
    );
    haptics.success();
    return id;
  };
}
