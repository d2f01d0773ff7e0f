import { useServices } from '@/services/AppServices';
import { readValue } from '@/services/KeyValueStore';
import { useSync } from '@/sync/hooks';
import { ownerPrefix } from '@/sync/storageKeys';
import { useEffect, useState } from 'react';

/** Keeps a half-written note on the device, so that a call or another tab does not lose it. */
export function useNoteDraft(parentId: string) {
  const { storage } = useServices();
  const key = `${ownerPrefix(useSync().owner)}drafts/${parentId}`;
  const [draft, setDraft] = useState<string>();

  useEffect(() => {
    void readValue(storage, key).then((stored) => stored && setDraft((typed) => typed ?? stored));
  }, [key, storage]);

  function change(text: string) {
    setDraft(text);
    // If the disk is full the text is still in the box, and saving it will say so.
    (text ? storage.setMany({ [key]: text }) : storage.removeMany([key])).catch(() => {});
  }
  return [draft ?? '', change] as const;
}
