import { edits } from '@domain/sync/edits';
import { MINUTE } from '@domain/time';
import type { Story } from './Story';

/** Most wins get their price and commission: a rate on a sale, a month's rent on a letting. */
export function tellClosings(story: Story) {
  const { dice } = story;
  for (const { id, assigneeId, transactionType, reached } of story.requests) {
    if (!reached.won || !dice.chance(0.9)) continue;
    const isSale = transactionType === 'sale';
    const closingPrice = (isSale ? 5000 : 25) * dice.int(45, 110);
    const commission = isSale ? (closingPrice * dice.pick([10, 12, 15])) / 1000 : closingPrice;
    story.tell(
      assigneeId,
      reached.won + MINUTE,
      edits.update('request', id, { closingPrice, commission }),
    );
  }
}
