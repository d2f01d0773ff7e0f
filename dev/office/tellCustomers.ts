import { edits } from '@domain/sync/edits';
import { fold } from '@domain/text/search';
import type { Story } from './Story';
import { FIRST_NAMES, LAST_NAMES } from './words';

const TAGS = [
  'First-time buyer',
  'Investor',
  'Cash buyer',
  'Relocating',
  'Chain-free',
  'Repeat client',
];

// Ranges that Ofcom keeps for drama, so that no sample number rings anyone.
const DRAMA_PREFIXES = [
  '7700900',
  '1174960',
  '2079460',
  '1134960',
  '1144960',
  '1154960',
  '1164960',
  '1184960',
  '1214960',
  '1314960',
];

const phoneAt = (index: number) =>
  DRAMA_PREFIXES.slice(index / 1000, index / 1000 + 1).map(
    (prefix) => `+44${prefix}${String((index * 37 + 11) % 1000).padStart(3, '0')}`,
  );

export function tellCustomers(story: Story) {
  const { dice, size, start, now } = story;
  const interval = (now - start) / size.customers;
  for (let index = 0; index < size.customers; index++) {
    const name = `${dice.pick(FIRST_NAMES)} ${dice.pick(LAST_NAMES)}`;
    const customer = {
      id: dice.id(),
      ownerId: dice.pick(story.memberIds),
      at: story.between(start + index * interval, start + (index + 1) * interval - 1000),
    };
    story.customers.push(customer);
    story.tell(
      customer.ownerId,
      customer.at,
      edits.create('customer', customer.id, {
        name,
        phones: phoneAt(index),
        email: dice.chance(0.8) ? `${fold(name).replace(/\W+/g, '.')}${index}@example.com` : null,
        tags: dice.chance(0.45) ? [dice.pick(TAGS)] : [],
      }),
    );
  }
}
