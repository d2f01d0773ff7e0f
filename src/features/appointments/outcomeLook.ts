import type { LabelledLook } from '@/components/Look';
import type { Appointment, Outcome } from '@domain/records/appointment';
import { toInstant } from '@domain/time';
import { awaitsOutcome } from './schedule';

export const OUTCOME_LOOK: Record<Outcome, LabelledLook> = {
  planned: { label: 'Planned', icon: 'calendar', tone: 'blue' },
  held: { label: 'Held', icon: 'checkmark-circle', tone: 'green' },
  no_show: { label: 'No-show', icon: 'person-remove', tone: 'red' },
  cancelled: { label: 'Cancelled', icon: 'close-circle', tone: 'grey' },
};

const UNDER_WAY: LabelledLook = { label: 'Now', icon: 'time', tone: 'purple' };
const UNMARKED: LabelledLook = { label: 'No outcome', icon: 'help-circle', tone: 'orange' };

/** Its outcome or, while it has none, where it stands in time. */
export function lookOf(appointment: Appointment, time: number) {
  const now = toInstant(time);
  if (awaitsOutcome(appointment, now)) return UNMARKED;
  const isUnderWay = appointment.outcome === 'planned' && appointment.startAt <= now;
  return isUnderWay ? UNDER_WAY : OUTCOME_LOOK[appointment.outcome];
}
