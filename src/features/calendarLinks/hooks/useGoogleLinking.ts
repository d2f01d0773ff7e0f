import { useAccount } from '@/auth/useSession';
import { toast } from '@/components/toast';
import type { finishLinkBody } from '@domain/appointments/calendarLinks';
import { useMutation } from '@tanstack/react-query';
import { router, useLocalSearchParams } from 'expo-router';
import { useEffect } from 'react';
import type { z } from 'zod';
import { consentPage } from '../consentPage';
import { useLinksCall } from './useCalendarLinks';

// Android hands Google's answer over twice: as a link, and as the browser's result.
const answeredAttempts = new Set<string>();

/** Google's answer comes back in this screen's address. Only the server says whether it worked. */
export function useGoogleLinking() {
  const { api } = useAccount();
  const { attempt, code } = useLocalSearchParams<{ attempt?: string; code?: string }>();
  const { mutate: finish, ...finishing } =
    useLinksCall<z.infer<typeof finishLinkBody>>('/google/link/finish');
  const starting = useMutation({
    async mutationFn() {
      finishing.reset();
      const { url } = await api.post<{ url: string }>('/google/link', {
        device: consentPage.device,
      });
      await consentPage.open(url);
    },
  });

  useEffect(() => {
    if (!attempt || answeredAttempts.has(attempt)) return;
    answeredAttempts.add(attempt);
    router.setParams({ attempt: undefined, code: undefined });
    if (!code) return toast.info('Google was not linked');
    finish({ state: attempt, code }, { onSuccess: () => toast.success('Google Calendar linked') });
  }, [attempt, code, finish]);

  return {
    start: () => starting.mutate(),
    isBusy: starting.isPending || finishing.isPending,
    failure: (starting.error ?? finishing.error)?.message,
  };
}
