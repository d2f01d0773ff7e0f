import { during, spanOfDay } from '@/features/appointments/schedule';
import { useIsWide } from '@/hooks/useIsWide';
import { useNow } from '@/hooks/useNow';
import { useList, useRecord } from '@/sync/hooks';
import { router, useLocalSearchParams } from 'expo-router';
import { useMemo } from 'react';
import { z } from 'zod';
import { dayOf, VIEWS, weekOf, weeksOfMonth, type CalendarView } from '../days';

const address = z.object({
  view: z.enum(VIEWS).optional().catch(undefined),
  day: z.iso.date().startsWith('2').optional().catch(undefined),
  member: z.string().optional().catch(undefined),
});

export const showInCalendar = (place: { view?: CalendarView; day?: string; member?: string }) =>
  router.setParams(place);

export type Calendar = ReturnType<typeof useCalendar>;

/** What the calendar shows is kept in the address, so that a link or a reload finds it. */
export function useCalendar() {
  const today = dayOf(useNow());
  const isWide = useIsWide();
  const asked = address.parse(useLocalSearchParams());
  const { view = isWide ? 'week' : 'month', day = today } = asked;
  const member = useRecord('user', asked.member);
  const all = useList('appointment');

  const period = useMemo(() => {
    const weeks = view === 'month' ? weeksOfMonth(day) : [weekOf(day)];
    const days = weeks.flat();
    const appointments = during(
      all,
      spanOfDay(days[0]).startAt,
      spanOfDay(days.at(-1)).endAt,
    ).filter(
      ({ ownerId, outcome }) => outcome !== 'cancelled' && (!member || ownerId === member.id),
    );
    return { weeks, days, appointments };
  }, [all, view, day, member]);
  return { view, day, today, member, ...period };
}
