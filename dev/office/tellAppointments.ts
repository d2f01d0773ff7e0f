import type { Outcome } from '@domain/records/appointment';
import { edits } from '@domain/sync/edits';
import { DAY, HOUR, MINUTE, toInstant } from '@domain/time';
import type { Story, StoryRequest } from './Story';
import { AREAS } from './words';

const STREETS = [
  'Alma Road',
  'Canynge Square',
  'Elgin Park',
  'Hill Street',
  'Upton Road',
  'York Gardens',
];

const OUTCOMES: { outcome: Outcome; feedback: string | null }[] = [
  { outcome: 'held', feedback: 'Loved the kitchen. Wants a second look at the weekend.' },
  { outcome: 'held', feedback: 'Good size, but the second bedroom is too dark.' },
  { outcome: 'held', feedback: 'Keen, and will speak to their lender this week.' },
  { outcome: 'held', feedback: 'Thinks the price is high for the street.' },
  { outcome: 'held', feedback: null },
  { outcome: 'held', feedback: null },
  { outcome: 'no_show', feedback: 'Waited twenty minutes. No answer on the phone.' },
  { outcome: 'cancelled', feedback: 'Called off the evening before.' },
];

/** A quarter fall in the days around today, so that the calendar and Home have something to show. */
export function tellAppointments(story: Story) {
  const { dice, size, memberIds, now } = story;
  const booked = story.requests.filter(({ reached }) => reached.appointment_set);
  const open = booked.filter(({ status }) => status === 'appointment_set' || status === 'offer');
  const book = bookingsFor(story);
  const current = open.length > 0 ? Math.ceil(size.appointments / 4) : 0;

  for (let count = 0; count < current; count++) {
    // Each member's first is today.
    const own = memberIds[count] && open.find(({ assigneeId }) => assigneeId === memberIds[count]);
    const days = dice.chance(0.3) ? -dice.int(1, 3) : dice.int(1, 10);
    book(own || dice.pick(open), own ? now : now + days * DAY);
  }
  for (let count = current; count < size.appointments && booked.length > 0; count++) {
    const request = dice.pick(booked);
    book(request, (request.reached.appointment_set ?? now) + dice.int(1, 6) * DAY);
  }
}

function bookingsFor(story: Story) {
  const { dice, listings, now } = story;

  function placeFor({ side, transactionType }: StoryRequest, bookedAt: number) {
    const listing = listings.length > 0 && side === 'seeking' ? dice.pick(listings) : undefined;
    return listing?.transactionType === transactionType && listing.at < bookedAt
      ? { listingId: listing.id, place: listing.addressText }
      : { place: `${dice.int(1, 90)} ${dice.pick(STREETS)}, ${dice.pick(AREAS)}` };
  }

  return (request: StoryRequest, day: number) => {
    const id = dice.id();
    const start = day - (day % DAY) + 9 * HOUR + dice.int(0, 16) * 30 * MINUTE;
    const end = start + dice.pick([30, 45, 60, 60, 90]) * MINUTE;
    const bookedAt = Math.max(
      (request.reached.appointment_set ?? 0) + 1,
      Math.min(start, now) - 3 * DAY,
    );
    story.tell(
      request.assigneeId,
      bookedAt,
      edits.create('appointment', id, {
        requestId: request.id,
        startAt: toInstant(start),
        endAt: toInstant(end),
        ...placeFor(request, bookedAt),
      }),
    );
    const markedAt = Math.max(end, bookedAt) + HOUR;
    if (markedAt < now - 3 * DAY) {
      story.tell(
        request.assigneeId,
        markedAt,
        edits.update('appointment', id, dice.pick(OUTCOMES)),
      );
    }
  };
}
