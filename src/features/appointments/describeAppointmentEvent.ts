import type { Describer } from '@/features/history/describeEvent';
import { memberName } from '@/sync/hooks';
import { formatDayAndTime } from '@/utils/dates';
import type { AppointmentAction } from '@domain/appointments/AppointmentHistory';
import { OUTCOME_LOOK } from './outcomeLook';
import { formatDayAndTimes } from './times';

const TITLES: Record<AppointmentAction, string> = {
  booked: 'Appointment booked',
  moved: 'Appointment moved',
  edited: 'Appointment edited',
  handed_over: 'Appointment handed over',
  deleted: 'Appointment deleted',
  restored: 'Appointment restored',
  planned: 'Appointment planned again',
  held: 'Appointment held',
  no_show: 'Customer did not show',
  cancelled: 'Appointment cancelled',
};

export const describeAppointmentEvent: Describer<'appointment'> = (payload, records) => {
  const { action, appointmentId, ownerId, movedFrom } = payload;
  const appointment = records.get('appointment', appointmentId);
  const isOutcome = action === 'held' || action === 'no_show' || action === 'cancelled';
  const { icon, tone } = OUTCOME_LOOK[isOutcome ? action : 'planned'];
  return {
    icon,
    tone,
    title: TITLES[action],
    lines: [
      formatDayAndTimes(payload),
      movedFrom !== undefined &&
        movedFrom !== payload.startAt &&
        `Was ${formatDayAndTime(movedFrom)}`,
      action === 'handed_over' && `Now with ${memberName(records, ownerId)}`,
      isOutcome &&
        appointment?.outcome === action &&
        !appointment.deletedAt &&
        appointment.feedback,
    ],
  };
};
