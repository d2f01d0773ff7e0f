import { edits } from '@domain/sync/edits';
import { DAY, HOUR, toInstant } from '@domain/time';
import type { Story } from './Story';

export function tellFollowUps(story: Story) {
  const { dice, now, leadId, teamId } = story;
  story.tell(leadId, story.start, edits.update('team', teamId, { intakeEnabled: true }));

  const noon = now - (now % DAY) + 12 * HOUR;
  for (const { id, assigneeId, status, reached } of story.requests) {
    if (['new', 'won', 'lost'].includes(status) || dice.chance(0.25)) continue;
    const at = story.between(reached[status] ?? now, now);
    const call = {
      parentType: 'request',
      parentId: id,
      callOutcome: 'call_back',
      text: 'Call: call back',
    } as const;
    if (dice.chance(0.4)) story.tell(assigneeId, at, edits.create('note', dice.id(), call));
    story.tell(
      assigneeId,
      at,
      edits.update('request', id, {
        followUpAt: toInstant(noon + dice.pick([-3, -1, 0, 0, 0, 1, 2, 4, 7]) * DAY),
      }),
    );
  }

  for (const { id, ownerId, at } of story.customers) {
    if (dice.chance(0.02))
      story.tell(
        ownerId,
        story.between(at, now),
        edits.update('customer', id, { doNotContact: true }),
      );
  }
}
