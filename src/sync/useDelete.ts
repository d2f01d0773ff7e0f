import { toast } from '@/components/toast';
import { haptics } from '@/services/haptics';
import { rulesFor, type RecordType } from '@domain/records';
import { edits } from '@domain/sync/edits';
import { countOf } from '@domain/text/plural';
import upperFirst from 'lodash/upperFirst.js';
import { useSaveMany } from './useSaveMany';

/** Deletes one record, or several, at once and offers Undo. */
export function useDelete() {
  const saveMany = useSaveMany();
  return async (type: RecordType, idOrIds: string | readonly string[]) => {
    const ids = [idOrIds].flat();
    const { noun } = rulesFor(type);
    const saveEach = (op: 'delete' | 'restore') => saveMany(ids.map((id) => edits[op](type, id)));
    haptics.warning();
    await saveEach('delete');
    toast.info(`${ids.length > 1 ? countOf(ids.length, noun) : upperFirst(noun)} deleted`, {
      action: { label: 'Undo', onPress: () => saveEach('restore') },
    });
  };
}
