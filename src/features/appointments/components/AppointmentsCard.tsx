import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Row, Rows } from '@/components/Row';
import { useLinked } from '@/sync/hooks';
import partition from 'lodash/partition.js';
import sortBy from 'lodash/sortBy.js';
import { openAppointmentSheet } from '../openAppointmentSheet';
import { AppointmentEntry } from './AppointmentEntry';

/** A request's appointments: those still planned, soonest first, and then the past, latest first. */
export function AppointmentsCard({ requestId }: { requestId: string }) {
  const appointments = sortBy(useLinked('appointment', 'requestId', requestId), 'startAt');
  const [planned, marked] = partition(appointments, ({ outcome }) => outcome === 'planned');
  const add = (
    <Button
      variant="quiet"
      icon="add"
      label="Add"
      aria-label="Add appointment"
      onPress={() => openAppointmentSheet({ requestId })}
    />
  );
  return (
    <Card title="Appointments" action={add}>
      <Rows>
        {[...planned, ...marked.reverse()].map((appointment) => (
          <AppointmentEntry key={appointment.id} appointment={appointment} />
        ))}
        {appointments.length === 0 && (
          <Row
            icon="calendar"
            title="No appointments yet"
            detail="Add a viewing or a meeting, and you are reminded 30 minutes before."
          />
        )}
      </Rows>
    </Card>
  );
}
