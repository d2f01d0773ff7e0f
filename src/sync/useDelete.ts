import { toast } from '@/components/toast';
import { haptics } from '@/services/haptics';
import { rulesFor, type RecordType } from '@domain/records';
import { edits } from '@domain/sync/edits';
import upperFirst from 'lodash/upperFirst.js';
import { useSave } from './hooks';

/** Deletes at once and offers Undo. */
export function useDelete() {
  const save = useSave();
  return async (type: RecordType, id: string) => {
    haptics.warning();
    await save(edits.delete(type, id));
    toast.info(`${upperFirst(rulesFor(type).noun)} deleted`, {
      action: { label: 'Undo', onPress: () => save(edits.restore(type, id)) },
    });
  };
}
