import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { ShowMore } from '@/components/ShowMore';
import { Text } from '@/components/Text';
import { AppointmentRow } from '@/features/appointments/components/AppointmentRow';
import { openAppointmentSheet } from '@/features/appointments/openAppointmentSheet';
import { RequestRow } from '@/features/requests/components/RequestRow';
import { useMe } from '@/sync/hooks';
import { isLead } from '@domain/access';
import type { Appointment } from '@domain/records/appointment';
import type { CustomerRequest } from '@domain/records/request';
import { router } from 'expo-router';
import sortBy from 'lodash/sortBy.js';
import { View } from 'react-native';

interface Props {
  listingId: string;
  requests: readonly CustomerRequest[];
  appointments: readonly Appointment[];
}

export function ListingActivity({ listingId, requests, appointments }: Props) {
  const seesAll = isLead(useMe());
  return (
    <>
      <Card
        title="Linked requests"
        action={
          <Button
            variant="quiet"
            icon="add"
            label="Add"
            aria-label="Add a request"
            onPress={() => router.push(`/requests/new?listingId=${listingId}`)}
          />
        }
      >
        <View>
          {requests.length === 0 && (
            <Text ink="supporting">None yet. Link one from Matches, or log a new inquiry.</Text>
          )}
          <ShowMore items={requests} step={10}>
            {(request) => <RequestRow key={request.id} request={request} />}
          </ShowMore>
        </View>
      </Card>
      <Card
        title="Appointments"
        action={
          <Button
            variant="quiet"
            icon="add"
            label="Book"
            aria-label="Book a viewing"
            onPress={() => openAppointmentSheet({ listingId })}
          />
        }
      >
        <View>
          {appointments.length === 0 && <Text ink="supporting">No viewings booked yet.</Text>}
          <ShowMore items={sortBy(appointments, 'startAt').reverse()} step={10}>
            {(appointment) => <AppointmentRow key={appointment.id} appointment={appointment} />}
          </ShowMore>
        </View>
      </Card>
      {!seesAll && (
        <Text variant="secondary" ink="supporting">
          Colleagues’ requests and viewings show only if they are shared with you.
        </Text>
      )}
    </>
  );
}
