import { useZodForm } from '@/components/form/useZodForm';
import { toast } from '@/components/toast';
import { useServices } from '@/services/AppServices';
import { haptics } from '@/services/haptics';
import { useMe, useReadRecords, useSave } from '@/sync/hooks';
import { formatDayAndTime } from '@/utils/dates';
import { requiredId } from '@domain/fields';
import {
  appointmentFields,
  DEFAULT_LENGTH,
  END_BEFORE_START,
  type Appointment,
} from '@domain/records/appointment';
import { Refusal } from '@domain/Refusal';
import type { RecordSource } from '@domain/store/RecordSource';
import { edits } from '@domain/sync/edits';
import { toInstant } from '@domain/time';
import pickBy from 'lodash/pickBy.js';
import { useState } from 'react';
import { z } from 'zod';
import { suggestedStart } from '../times';

export interface Booking {
  requestId?: string;
  listingId?: string | null;
  startAt?: string;
}

const { startAt, endAt, place, listingId, syncToCalendar } = appointmentFields;
const schema = z
  .object({
    requestId: requiredId('Choose a request'),
    startAt,
    endAt,
    place,
    listingId,
    syncToCalendar,
  })
  .refine((times) => times.endAt > times.startAt, { path: ['endAt'], message: END_BEFORE_START });
type Values = z.output<typeof schema>;

export type AppointmentFormState = ReturnType<typeof useAppointmentForm>;

export function useAppointmentForm(
  booking: Booking,
  opened: Appointment | undefined,
  onSaved: () => void,
) {
  const { newId, clock } = useServices();
  const { googleLinked } = useMe();
  const readRecords = useReadRecords();
  const save = useSave();
  const [initial] = useState(
    () => opened ?? { ...suggest(booking, readRecords()), syncToCalendar: googleLinked },
  );

  return useZodForm(
    schema,
    {
      requestId: initial.requestId,
      startAt: initial.startAt,
      endAt: initial.endAt,
      place: initial.place ?? '',
      listingId: initial.listingId,
      syncToCalendar: initial.syncToCalendar,
    },
    async (values) => {
      // It would be kept for a restore, but nobody would see it or be reminded.
      if (readRecords().get('request', values.requestId)?.deletedAt)
        throw new Refusal('conflict', 'This request was deleted. Restore it first', 'requestId');
      await save(
        ...(opened
          ? changesTo(opened, values, toInstant(clock()))
          : [edits.create('appointment', newId(), values)]),
      );
      haptics.success();
      toast.success(opened ? 'Appointment saved' : 'Appointment booked', {
        detail: formatDayAndTime(values.startAt),
      });
      onSaved();
    },
  );
}

function suggest({ requestId = '', ...booking }: Booking, records: RecordSource) {
  const start = booking.startAt ?? suggestedStart();
  const named = records.get(
    'listing',
    booking.listingId ?? records.get('request', requestId)?.listingId ?? '',
  );
  const listing = named?.deletedAt ? undefined : named;
  return {
    requestId,
    startAt: start,
    endAt: toInstant(Date.parse(start) + DEFAULT_LENGTH),
    place: listing?.addressText,
    listingId: listing?.id ?? null,
  };
}

function changesTo(opened: Appointment, values: Values, now: string) {
  const changed: Partial<Appointment> = pickBy(
    values,
    (value, field) => value !== opened[field as keyof Values],
  );
  if (changed.startAt || changed.endAt) {
    Object.assign(changed, { startAt: values.startAt, endAt: values.endAt });
    // Moved into the future, one that was missed or called off is on again.
    if (opened.outcome !== 'planned' && values.startAt > now) changed.outcome = 'planned';
  }
  return Object.keys(changed).length > 0 ? [edits.update('appointment', opened.id, changed)] : [];
}
