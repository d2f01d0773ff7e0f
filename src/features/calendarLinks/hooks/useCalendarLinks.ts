import { useAccount } from '@/auth/useSession';
import { useMe } from '@/sync/hooks';
import type { CalendarLinks } from '@domain/appointments/calendarLinks';
import { keepPreviousData, useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

const KEY = 'calendarLinks';

/** Asked again when the link changes elsewhere: on another device, or at Google. */
export function useCalendarLinks() {
  const { api } = useAccount();
  return useQuery({
    queryKey: [KEY, useMe().googleLinked],
    queryFn: () => api.get<CalendarLinks>('/calendar/links'),
    placeholderData: keepPreviousData,
  });
}

/** A call that answers with the links as they then stand. */
export function useLinksCall<Body = void>(path: string) {
  const { api } = useAccount();
  const queries = useQueryClient();
  return useMutation({
    mutationFn: (body: Body) => api.post<CalendarLinks>(path, body),
    async onSuccess(links) {
      await queries.cancelQueries({ queryKey: [KEY] });
      queries.setQueriesData({ queryKey: [KEY] }, links);
    },
  });
}
