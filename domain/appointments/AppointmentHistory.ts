import type { Outcome } from '../records/appointment';

export type AppointmentAction =
  Outcome | 'booked' | 'moved' | 'edited' | 'handed_over' | 'deleted' | 'restored';

/** What was typed stays in the appointment alone, so that deleting it hides that everywhere. */
export interface AppointmentHistory {
  appointmentId: string;
  action: AppointmentAction;
  ownerId: string;
  startAt: string;
  endAt: string;
  movedFrom?: string;
}
