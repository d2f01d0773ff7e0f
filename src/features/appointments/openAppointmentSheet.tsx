import { openSheet } from '@/components/overlays';
import type { Appointment } from '@domain/records/appointment';
import { AppointmentSheet } from './form/AppointmentSheet';
import type { Booking } from './form/useAppointmentForm';

/** Books an appointment, and asks for whatever `booking` leaves open. */
export const openAppointmentSheet = (booking: Booking = {}) =>
  openSheet((close) => <AppointmentSheet booking={booking} onClose={close} />);

export const editAppointment = (appointment: Appointment) =>
  openSheet((close) => (
    <AppointmentSheet booking={appointment} opened={appointment} onClose={close} />
  ));
