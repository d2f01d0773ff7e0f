import { z } from 'zod';
import { anyone, audienceOfItsRequest, leadOr } from '../access';
import { id, instant, optional, optionalText, trackedFields } from '../fields';
import { LIMITS } from '../limits';
import { Refusal } from '../Refusal';
import { fieldNames, type RecordRules } from './RecordRules';

export const appointmentFields = {
  startAt: instant,
  endAt: instant,
  place: optionalText(LIMITS.line),
  listingId: optional(id),
  syncToCalendar: z.boolean().default(false),
  outcome: z.enum(['planned', 'held', 'no_show', 'cancelled']).default('planned'),
  feedback: optionalText(LIMITS.line),
};

const schema = z.object({
  ...trackedFields,
  ...appointmentFields,
  requestId: id,
  ownerId: id,
  externalEventId: optional(z.string()),
  syncState: z.enum(['none', 'pending', 'synced', 'failed']).default('none'),
  syncError: optional(z.string()),
});
export type Appointment = z.infer<typeof schema>;

export const appointmentRules: RecordRules<Appointment> = {
  noun: 'appointment',
  schema,
  links: [
    { field: 'requestId', to: 'request', parent: true },
    { field: 'listingId', to: 'listing' },
  ],
  audience: audienceOfItsRequest,
  writes: {
    editable: fieldNames(appointmentFields),
    fixed: ['requestId'],
    mayCreate: anyone,
    mayEdit: anyone,
    mayDelete: leadOr('ownerId'),
    imposed: (actor) => ({ ownerId: actor.id }),
    settle(appointment) {
      if (appointment.endAt <= appointment.startAt) {
        throw new Refusal('invalid', 'The end must be after the start', 'endAt');
      }
      return appointment;
    },
  },
};
