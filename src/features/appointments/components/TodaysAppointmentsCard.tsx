import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Row, Rows } from '@/components/Row';
import { Skeleton } from '@/components/Skeleton';
import { useNow } from '@/hooks/useNow';
import { useIsHomeFilled, useList, useMe, useSelect } from '@/sync/hooks';
import { remindedOf } from '@domain/appointments/reminders';
import { countOf } from '@domain/text/plural';
import { router } from 'expo-router';
import { useMemo } from 'react';
import { openAppointmentSheet } from '../openAppointmentSheet';
import { onDay } from '../schedule';
import { AppointmentRow } from './AppointmentRow';

export function TodaysAppointmentsCard() {
  const me = useMe();
  const now = useNow();
  const appointments = useList('appointment');
  const isFilled = useIsHomeFilled();
  const today = useMemo(
    () => onDay(appointments, now).filter(({ outcome }) => outcome !== 'cancelled'),
    [appointments, now],
  );
  const mine = useSelect((records) =>
    today.filter((appointment) => {
      const request = records.get('request', appointment.requestId);
      return request && remindedOf(appointment, request).includes(me.id);
    }),
  );
  if (!isFilled && mine.length === 0) return <Skeleton cards={1} />;

  const others = today.length - mine.length;
  const book = (
    <Button
      variant="quiet"
      icon="add"
      label="Book"
      aria-label="Book an appointment"
      onPress={() => openAppointmentSheet()}
    />
  );
  return (
    <Card title="Today’s appointments" action={book}>
      <Rows>
        {mine.map((appointment) => (
          <AppointmentRow key={appointment.id} appointment={appointment} timeOnly />
        ))}
        {mine.length === 0 && (
          <Row
            icon="calendar"
            title={others > 0 ? 'None of your own today' : 'No appointments today'}
            detail="Viewings and meetings show here on their day."
          />
        )}
        {others > 0 && (
          <Row
            icon="people"
            tone="teal"
            title={`Colleagues have ${countOf(others, 'appointment')}`}
            onPress={() => router.push('/calendar?view=day')}
          />
        )}
      </Rows>
    </Card>
  );
}
