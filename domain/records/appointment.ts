import { z } from 'zod';
import { anyone, audienceOfItsRequest, isInAudience, leadOr, requestAudience } from '../access';
import { calendarStateOf } from '../appointments/calendarState';
import { id, instant, optional, optionalText, trackedFields } from '../fields';
import { LIMITS } from '../limits';
import { parseOrRefuse, Refusal } from '../Refusal';
import type { Change } from '../sync/change';
import type { Deed } from '../sync/Deed';
import { HOUR, toInstant } from '../time';
import { fieldNames, type RecordRules } from './RecordRules';

export const DEFAULT_LENGTH = HOUR;
export const END_BEFORE_START = 'The end must be after the start';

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
export type Outcome = Appointment['outcome'];

/** Outcomes that cannot be known before the start. */
export const needsStart = (outcome: Outcome) => outcome === 'held' || outcome === 'no_show';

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
    prepare: pairTimes,
    settle(appointment, { before, deed }) {
      if (appointment.endAt <= appointment.startAt) {
        throw new Refusal('invalid', END_BEFORE_START, 'endAt');
      }
      checkOutcome(appointment, before, deed);
      const owned = { ...appointment, ownerId: ownerOf(appointment, before, deed) };
      return { ...owned, ...calendarStateOf(owned, before, deed) };
    },
  },
};

/** Sent apart, one person's start could merge with another's end. */
function pairTimes(change: Change): Change {
  const { startAt, endAt } = change.set ?? {};
  if (change.op === 'create' && endAt === undefined) {
    const start = Date.parse(parseOrRefuse(instant, startAt, 'startAt'));
    return { ...change, set: { ...change.set, endAt: toInstant(start + DEFAULT_LENGTH) } };
  }
  if (change.op === 'update' && (startAt === undefined) !== (endAt === undefined)) {
    throw new Refusal('invalid', 'Change the start and the end together', 'endAt');
  }
  return change;
}

/** A past appointment stays with someone who lost its request, until it is given a new time. */
function ownerOf(
  { ownerId, requestId, startAt }: Appointment,
  before: Appointment | undefined,
  { records, now }: Deed,
) {
  if (!before || before.startAt === startAt || startAt <= now) return ownerId;
  const owner = records.get('user', ownerId);
  const request = records.get('request', requestId);
  if (!owner || !request) return ownerId;
  return !owner.deletedAt && isInAudience(owner, requestAudience(request))
    ? ownerId
    : request.assigneeId;
}

function checkOutcome(
  { outcome, startAt }: Appointment,
  before: Appointment | undefined,
  deed: Deed,
) {
  const isMarkedNow = outcome !== before?.outcome;
  if (!needsStart(outcome) || (!isMarkedNow && startAt === before?.startAt)) return;
  if (startAt > (isMarkedNow ? deed.at : deed.now)) {
    throw new Refusal(
      'invalid',
      'An appointment is held or missed only once it has started',
      'outcome',
    );
  }
}
