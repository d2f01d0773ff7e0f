import type { ImportJob } from '@/api/transferCalls';
import { haptics } from '@/services/haptics';
import { useSync } from '@/sync/hooks';
import type { ImportChoices, ImportPreview } from '@domain/transfer/imports';
import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';
import { PAST_IMPORTS, useTransferCalls } from './useTransferCalls';

/** What the parts of the review show and change. */
export interface Review extends Pick<ImportJob, 'kind'> {
  preview: ImportPreview;
  choices: ImportChoices;
  choose(change: ImportChoices): void;
}

/** Previews the file again after each choice, and imports it with the last. */
export function useImport(job: ImportJob) {
  const calls = useTransferCalls();
  const queries = useQueryClient();
  const sync = useSync();
  const [choices, setChoices] = useState<ImportChoices>({});
  // Kept through a failed check, so that the choice that caused it can be taken back.
  const [earlier, setEarlier] = useState<ImportPreview>();

  const check = useQuery({
    queryKey: ['importPreview', job.id, choices],
    queryFn: ({ signal }) => calls.preview(job, choices, signal),
    staleTime: Infinity,
    gcTime: 0,
  });
  const run = useMutation({
    mutationFn: () => calls.import(job, choices),
    onSuccess() {
      haptics.success();
      void sync.syncNow();
    },
    onSettled: () => void queries.invalidateQueries(PAST_IMPORTS),
  });

  const preview = check.data ?? earlier;
  function choose(change: ImportChoices) {
    setEarlier(preview);
    setChoices({ ...choices, ...change });
  }
  const review: Review | undefined = preview && { kind: job.kind, preview, choices, choose };
  return { review, check, run };
}
