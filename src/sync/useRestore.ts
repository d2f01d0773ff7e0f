import { toast } from '@/components/toast';
import { rulesFor, type RecordType } from '@domain/records';
import { edits } from '@domain/sync/edits';
import upperFirst from 'lodash/upperFirst.js';
import { useSave } from './hooks';

export function useRestore() {
  const save = useSave();
  return async (type: RecordType, id: string) => {
    await save(edits.restore(type, id));
    toast.success(`${upperFirst(rulesFor(type).noun)} restored`);
  };
}
