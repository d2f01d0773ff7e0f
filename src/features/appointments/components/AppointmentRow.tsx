import { Pill } from '@/components/Pill';
import { Row } from '@/components/Row';
import { useNow } from '@/hooks/useNow';
import { useMe, useMemberName, useSelect } from '@/sync/hooks';
import { appointmentPath, customerNameOn } from '@domain/appointments/describeAppointment';
import type { Appointment } from '@domain/records/appointment';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { lookOf, OUTCOME_LOOK } from '../outcomeLook';
import { formatDayAndTimes, isWithinADay } from '../times';
import { DateBadge, TimeBadge } from './DateBadge';

interface Props {
  appointment: Appointment;
  /** For a list that is all of one day. */
  timeOnly?: boolean;
  /** In place of its state. */
  trailing?: ReactNode;
}

/** An appointment as one line in a card of other things. It opens its request. */
export function AppointmentRow({ appointment, timeOnly, ...row }: Props) {
  const { startAt, place, ownerId, feedback, syncState } = appointment;
  const customer = useSelect((records) => customerNameOn(records, appointment));
  const owner = useMemberName(ownerId);
  const isMine = useMe().id === ownerId;
  const look = lookOf(appointment, useNow());

  const needsDay = !timeOnly || !isWithinADay(appointment);
  const lines = [needsDay && formatDayAndTimes(appointment), feedback ?? place, !isMine && owner];
  const state =
    look === OUTCOME_LOOK.planned ? (
      syncState === 'failed' && <Pill label="Sync failed" tone="red" />
    ) : (
      <Pill label={look.label} tone={look.tone} />
    );
  return (
    <Row
      leading={
        needsDay ? (
          <DateBadge at={startAt} tone={look.tone} />
        ) : (
          <TimeBadge span={appointment} tone={look.tone} />
        )
      }
      title={customer}
      detail={lines.filter(Boolean).join('\n')}
      {...(state && { trailing: state })}
      {...row}
      onPress={() => router.push(appointmentPath(appointment))}
    />
  );
}
