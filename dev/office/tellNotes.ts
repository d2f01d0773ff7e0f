import { edits } from '@domain/sync/edits';
import { DAY } from '@domain/time';
import type { Story } from './Story';

const ON_REQUESTS = [
  'Called and left a message. Will try again after five.',
  'Mortgage agreed in principle, so they can move quickly.',
  'Liked the light and the layout, but the road was too busy.',
  'Sent three options by e-mail. The second is the favourite so far.',
  'Can only view on Saturdays until the end of the month.',
  'Would stretch the budget a little for a south-facing garden.',
  'Asked about the service charge and how long is left on the lease.',
  'Bringing their partner to the second viewing.',
];

const ON_CUSTOMERS = [
  'Prefers a text message during working hours.',
  'Came to us through a neighbour we sold for last spring.',
  'Away for the first week of every month.',
];

export function tellNotes(story: Story) {
  const { dice, size, requests, now } = story;
  for (let count = 0; count < size.notes; count++) {
    const { id, customerId, assigneeId, reached } = dice.pick(requests);
    const note = dice.chance(0.85)
      ? ({ parentType: 'request', parentId: id, text: dice.pick(ON_REQUESTS) } as const)
      : ({ parentType: 'customer', parentId: customerId, text: dice.pick(ON_CUSTOMERS) } as const);
    story.tell(
      assigneeId,
      story.between(reached.new, Math.min(now, reached.new + 20 * DAY)),
      edits.create('note', dice.id(), note),
    );
  }
}
