import type { CustomerRequest, RequestStatus } from '@domain/records/request';
import { edits } from '@domain/sync/edits';
import { DAY, HOUR } from '@domain/time';
import type { Dice } from '../Dice';
import type { Story, StoryRequest } from './Story';
import { AREAS } from './words';

const WISHES = [
  'Needs outside space, and a room to work from.',
  'Would take on a renovation at the right price.',
  'Must be within walking distance of a good primary school.',
  'Moving for work and wants to be in within three months.',
  'Parking matters more than a garden.',
  '',
];

const LOST_REASONS = [
  'Went with another agent',
  'No response',
  'Over budget',
  'Nothing suitable',
  'Plans changed',
];

const FUNNEL: { status: RequestStatus; odds: number; within: number }[] = [
  { status: 'contacted', odds: 0.94, within: 9 * HOUR },
  { status: 'appointment_set', odds: 0.72, within: 12 * DAY },
  { status: 'offer', odds: 0.55, within: 24 * DAY },
  { status: 'won', odds: 0.7, within: 24 * DAY },
];

export function tellRequests(story: Story) {
  const { dice, size, customers, memberIds, now } = story;
  for (let index = 0; index < size.requests; index++) {
    const { customer, at } =
      index < customers.length ? firstVisit(story, index) : returnVisit(story);
    const fields = { ...describeNeed(dice), customerId: customer.id, assigneeId: customer.ownerId };
    const colleague = dice.pick(memberIds);
    const sharedWith = dice.chance(0.1) && colleague !== customer.ownerId ? [colleague] : [];

    const request: StoryRequest = { ...fields, id: dice.id(), status: 'new', reached: { new: at } };
    story.requests.push(request);
    story.tell(
      dice.chance(0.15) ? story.leadId : request.assigneeId,
      at,
      edits.create('request', request.id, { ...fields, sharedWith }),
    );
    if (now - at > 4 * DAY) tellProgress(story, request);
  }
}

function firstVisit({ customers }: Story, index: number) {
  const customer = customers[index] as Story['customers'][number];
  return { customer, at: customer.at + 1 };
}

function returnVisit(story: Story) {
  const latest = story.dice.int(0, story.customers.length - 1);
  const { at } = firstVisit(story, latest);
  const { customer } = firstVisit(story, story.dice.int(0, latest));
  return { customer, at: story.between(at, Math.min(story.now, at + DAY)) };
}

function describeNeed(dice: Dice) {
  const transactionType = dice.chance(0.6) ? 'sale' : 'rental';
  const side = dice.chance(0.85) ? 'seeking' : 'offering';
  const step = transactionType === 'sale' ? 25_000 : 100;
  const budgetMax = step * dice.int(10, 28);
  return {
    transactionType,
    side,
    propertyType: dice.chance(0.9)
      ? dice.pick(['flat', 'house'] as const)
      : dice.pick(['commercial', 'land'] as const),
    budgetMin: dice.chance(0.6) ? budgetMax - step * dice.int(2, 5) : null,
    budgetMax,
    targetArea: [
      ...new Set([
        dice.pick(AREAS),
        ...(side === 'seeking' && dice.chance(0.35) ? [dice.pick(AREAS)] : []),
      ]),
    ].join(', '),
    source: dice.pick([
      'portal',
      'portal',
      'portal',
      'phone',
      'phone',
      'walk_in',
      'referral',
      'social',
    ] as const),
    description: side === 'seeking' ? dice.pick(WISHES) : 'Would like a valuation first.',
  } as const satisfies Partial<CustomerRequest>;
}

function tellProgress(story: Story, request: StoryRequest) {
  const { dice, now } = story;
  let at = request.reached.new;
  for (const step of FUNNEL) {
    const status = dice.chance(step.odds) ? step.status : 'lost';
    at = story.between(at, at + step.within * (status === 'lost' ? 3 : 1));
    if (at >= now) return;
    request.status = status;
    request.reached[status] = at;
    story.tell(
      request.assigneeId,
      at,
      edits.update('request', request.id, {
        status,
        lostReason: status === 'lost' ? dice.pick(LOST_REASONS) : null,
      }),
    );
    if (status === 'lost') return;
  }
}
