import type { Edit } from '@domain/sync/change';
import chunk from 'lodash/chunk.js';
import { useSave } from './hooks';

// A selection can hold more records than a call can take arguments.
const EDITS_PER_SAVE = 10_000;

/** Saves any number of edits that do not depend on one another. */
export function useSaveMany() {
  const save = useSave();
  return async (edits: readonly Edit[]) => {
    for (const part of chunk(edits, EDITS_PER_SAVE)) await save(...part);
  };
}
