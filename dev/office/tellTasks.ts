import { edits } from '@domain/sync/edits';
import { DAY, toInstant } from '@domain/time';
import moment from 'moment';
import type { Story } from './Story';

const ON_REQUESTS = [
  'Send the floor plan and brochure',
  'Chase the mortgage agreement',
  'Confirm the second viewing',
  'Ask for proof of funds',
  'Send three more options',
  'Collect references',
  'Call the solicitor about the searches',
];

const FOR_THE_OFFICE = ['Refresh the window display', 'Order new boards', 'Return the spare keys'];

/** A third are from the last few days, and most of those are still open. */
export function tellTasks(story: Story) {
  const { dice, size, requests, leadId, now } = story;
  const open = requests.filter(({ status }) => status !== 'won' && status !== 'lost');
  for (let count = 0; count < size.tasks; count++) {
    const isCurrent = count % 3 === 0 && open.length > 0;
    const { id: requestId, assigneeId, reached } = dice.pick(isCurrent ? open : requests);
    const at = isCurrent
      ? story.between(Math.max(reached.new, now - 4 * DAY), now)
      : story.between(reached.new, Math.min(now, reached.new + 15 * DAY));
    const due = moment(at).add(dice.int(1, 5), 'days').endOf('day').valueOf();

    const id = dice.id();
    story.tell(
      dice.chance(0.4) ? leadId : assigneeId,
      at,
      edits.create('task', id, {
        ...(dice.chance(0.85)
          ? { requestId, title: dice.pick(ON_REQUESTS) }
          : { title: dice.pick(FOR_THE_OFFICE) }),
        assigneeId,
        dueAt: dice.chance(0.9) ? toInstant(due) : null,
      }),
    );
    const doneAt = story.between(at, due + DAY);
    if (doneAt < now && (!isCurrent || dice.chance(0.3))) {
      story.tell(assigneeId, doneAt, edits.update('task', id, { done: true }));
    }
  }
}
