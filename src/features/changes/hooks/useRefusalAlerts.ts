import { toast } from '@/components/toast';
import { haptics } from '@/services/haptics';
import { useSync } from '@/sync/hooks';
import { router } from 'expo-router';
import { useEffect } from 'react';

export const SYNC_PATH = '/settings/sync';

export const reviewChanges = () => router.navigate(SYNC_PATH);

/** Says why, at the moment that a change the user saw as saved is taken back. */
export function useRefusalAlerts() {
  const { state } = useSync();
  useEffect(
    () =>
      state.subscribe(({ queue }, previous) => {
        if (queue === previous.queue || previous.loaded === 'nothing') return;
        const known = new Set(
          previous.queue.flatMap(({ change, refusal }) => (refusal ? change.id : [])),
        );
        const fresh = queue.find(({ change, refusal }) => refusal && !known.has(change.id));
        if (!fresh) return;
        haptics.warning();
        toast.error('A change was not saved', {
          detail: fresh.refusal?.message,
          action: { label: 'Review', onPress: reviewChanges },
        });
      }),
    [state],
  );
}
