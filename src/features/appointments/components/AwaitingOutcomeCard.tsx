import { Card } from '@/components/Card';
import { IconButton } from '@/components/IconButton';
import { Column, Inline } from '@/components/layout';
import { Row } from '@/components/Row';
import { ShowMore } from '@/components/ShowMore';
import { useNow } from '@/hooks/useNow';
import { useList, useMe, useSelect } from '@/sync/hooks';
import { customerNameOn } from '@domain/appointments/describeAppointment';
import type { Appointment } from '@domain/records/appointment';
import { toInstant } from '@domain/time';
import sortBy from 'lodash/sortBy.js';
import { useMemo } from 'react';
import { awaitsOutcome } from '../schedule';
import { AppointmentRow } from './AppointmentRow';
import { askOutcome } from './OutcomeSheet';

/** Left out for someone who has never had an appointment, to whom it would mean nothing. */
export function AwaitingOutcomeCard() {
  const { id: myId } = useMe();
  const now = toInstant(useNow());
  const appointments = useList('appointment');
  const mine = useMemo(
    () => appointments.filter(({ ownerId }) => ownerId === myId),
    [appointments, myId],
  );
  if (mine.length === 0) return null;

  const waiting = sortBy(
    mine.filter((appointment) => awaitsOutcome(appointment, now)),
    'startAt',
  ).reverse();
  return (
    <Card title="Awaiting an outcome">
      <Column gap={0}>
        <ShowMore items={waiting} step={3}>
          {(appointment) => <WaitingRow key={appointment.id} appointment={appointment} />}
        </ShowMore>
        {waiting.length === 0 && (
          <Row
            icon="checkmark-done"
            title="All caught up"
            detail="After an appointment, say here how it went."
          />
        )}
      </Column>
    </Card>
  );
}

function WaitingRow({ appointment }: { appointment: Appointment }) {
  const customer = useSelect((records) => customerNameOn(records, appointment));
  return (
    <Inline>
      <Column grow>
        <AppointmentRow appointment={appointment} trailing={null} />
      </Column>
      <IconButton
        icon="checkmark"
        variant="tinted"
        label={`Record outcome with ${customer}`}
        onPress={() => askOutcome(appointment)}
      />
    </Inline>
  );
}
