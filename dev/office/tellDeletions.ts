import { edits } from '@domain/sync/edits';
import { DAY, HOUR } from '@domain/time';
import type { Story } from './Story';

/** A few slips, made and deleted, so that Recently deleted has something to show. */
export function tellDeletions(story: Story) {
  const { dice, leadId, requests, now } = story;
  const slips = [
    [1, edits.create('task', dice.id(), { title: 'Order more window cards' })],
    [
      6,
      edits.create('note', dice.id(), {
        parentType: 'customer',
        parentId: requests[0]?.customerId,
        text: 'Meant for another customer.',
      }),
    ],
    [27, edits.create('customer', dice.id(), { name: 'Wrong number' })],
  ] as const;
  for (const [daysAgo, slip] of slips) {
    const at = now - daysAgo * DAY;
    story.tell(leadId, at - HOUR, slip);
    story.tell(leadId, at, edits.delete(slip.type, slip.recordId));
  }
}
