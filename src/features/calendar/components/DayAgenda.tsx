import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Column } from '@/components/layout';
import { Row } from '@/components/Row';
import { ShowMore } from '@/components/ShowMore';
import { AppointmentRow } from '@/features/appointments/components/AppointmentRow';
import { openAppointmentSheet } from '@/features/appointments/openAppointmentSheet';
import { onDay } from '@/features/appointments/schedule';
import { suggestedStart } from '@/features/appointments/times';
import type { Appointment } from '@domain/records/appointment';
import { nameDay } from '../days';

export function DayAgenda({
  day,
  appointments,
}: {
  day: string;
  appointments: readonly Appointment[];
}) {
  const listed = onDay(appointments, day);
  const book = (
    <Button
      variant="quiet"
      icon="add"
      label="Book"
      aria-label={`Book on ${nameDay(day)}`}
      onPress={() => openAppointmentSheet({ startAt: suggestedStart(day) })}
    />
  );
  return (
    <Card title={nameDay(day)} action={book}>
      <Column gap={0}>
        <ShowMore items={listed} step={10}>
          {(appointment) => (
            <AppointmentRow key={appointment.id} appointment={appointment} timeOnly />
          )}
        </ShowMore>
        {listed.length === 0 && (
          <Row
            icon="calendar-clear"
            title="Nothing booked"
            detail="Book a viewing, or choose another day."
          />
        )}
      </Column>
    </Card>
  );
}
