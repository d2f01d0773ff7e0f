import type { Customer } from '@domain/records/customer';
import { edits } from '@domain/sync/edits';
import { DAY } from '@domain/time';
import type { Story } from './Story';

const DUPLICATES = 2;

/** Callers whom a colleague, with no signal, added a second time. */
export function tellDuplicates(story: Story) {
  const { dice, now } = story;
  const originals = story.deeds.filter(({ change }) => change.type === 'customer');
  for (const { change } of originals.slice(0, DUPLICATES)) {
    const { name, phones } = change.set as Customer;
    story.tell(
      dice.pick(story.memberIds),
      story.between(now - 7 * DAY, now),
      edits.create('customer', dice.id(), { name: name.replace(/^(.)\S+/, '$1.'), phones }),
    );
  }
}
