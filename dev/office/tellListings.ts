import type { Listing } from '@domain/records/listing';
import type { PropertyType } from '@domain/records/property';
import { edits } from '@domain/sync/edits';
import { DAY } from '@domain/time';
import clamp from 'lodash/clamp.js';
import type { Dice } from '../Dice';
import { KINDS, PROJECTS, STREETS } from './listingWords';
import type { Story, StoryRequest } from './Story';
import { AREAS } from './words';

const LISTINGS_PER_PROJECT = 8;

// Each project takes the first three of its eight.
const MIX = ['flat', 'flat', 'flat', 'house', 'house', 'flat', null, 'house'] as const;
const IN_PROJECT = 3;

export function tellListings(story: Story) {
  const { dice, size, start, now } = story;
  const projectCount = Math.ceil(size.listings / LISTINGS_PER_PROJECT);
  const projects = Array.from({ length: projectCount }, (_, index) => tellProject(story, index));
  const looking = story.requests.filter(
    ({ side, reached }) => side === 'seeking' && !reached.won && !reached.lost,
  );
  const told = { flat: 0, house: 0, commercial: 0, land: 0 };

  for (let index = 0; index < size.listings; index++) {
    const place = index % LISTINGS_PER_PROJECT;
    const group = Math.floor(index / LISTINGS_PER_PROJECT);
    const project = place < IN_PROJECT ? projects[group] : undefined;
    const propertyType = MIX[place] ?? (group % 2 ? 'land' : 'commercial');
    const wishes = looking.filter(
      (wish) =>
        wish.propertyType === propertyType && wish.targetArea?.includes(project?.area ?? ''),
    );
    const wish = wishes.length > 0 && dice.chance(0.85) ? dice.pick(wishes) : undefined;
    const fields = describeProperty(dice, told[propertyType]++, propertyType, project, wish);
    const at = story.between(start + DAY, now - DAY);
    const seller = dice.pick(
      story.customers.slice(0, 1 + ((at - start) / (now - start)) * size.customers),
    );
    const listing = { ...fields, id: dice.id(), ownerId: dice.pick(story.memberIds), at };
    story.listings.push(listing);
    story.tell(
      listing.ownerId,
      at,
      edits.create('listing', listing.id, {
        ...fields,
        projectId: project?.id,
        customerId: !project && seller.at < at ? seller.id : null,
      }),
    );
    if (now - at > 30 * DAY && dice.chance(0.35)) {
      const taken = fields.transactionType === 'sale' ? 'sold' : 'rented';
      const status = dice.pick(['reserved', taken, taken] as const);
      story.tell(
        listing.ownerId,
        story.between(at + 14 * DAY, now),
        edits.update('listing', listing.id, { status }),
      );
    }
  }
  tellLinks(story);
}

function tellProject(story: Story, index: number) {
  const { name, area, description } = PROJECTS[index % PROJECTS.length] ?? PROJECTS[0];
  const phase = Math.floor(index / PROJECTS.length);
  const project = { id: story.dice.id(), name: phase ? `${name} ${phase + 1}` : name, area };
  story.projects.push({ id: project.id, ownerId: story.leadId, at: story.start });
  story.tell(
    story.leadId,
    story.start,
    edits.create('project', project.id, {
      name: project.name,
      location: `${area}, Bristol`,
      description,
    }),
  );
  return project;
}

/** Given a `wish`, the property is in or near its budget, so that the office has matches. */
function describeProperty(
  dice: Dice,
  index: number,
  propertyType: Exclude<PropertyType, 'other'>,
  project: { name: string; area: string } | undefined,
  wish: StoryRequest | undefined,
) {
  const { titles, descriptions, rooms: roomRange, squareMetres } = KINDS[propertyType];
  const transactionType =
    wish?.transactionType ?? (propertyType === 'land' || dice.chance(0.6) ? 'sale' : 'rental');
  const step = transactionType === 'sale' ? 5000 : 25;
  const steps = wish?.budgetMax ? wish.budgetMax / step + dice.int(-7, 2) : dice.int(45, 130);
  const rooms = roomRange && clamp(Math.round(steps / 32), ...roomRange);
  const area = project?.area ?? dice.pick(wish?.targetArea?.split(', ') ?? AREAS);
  const title = titles[index % titles.length];
  return {
    title: project ? `${project.name}, flat ${dice.int(2, 38)}` : title,
    propertyType,
    transactionType,
    price: steps * step,
    rooms: rooms ? String(rooms) : null,
    areaM2: (rooms ?? 1) * squareMetres + dice.int(12, 30),
    addressText: `${project?.name ?? `${dice.int(1, 90)} ${dice.pick(STREETS)}`}, ${area}, Bristol`,
    description: dice.pick(descriptions),
  } as const satisfies Partial<Listing>;
}

/** Those who got as far as a viewing have often settled on a property. */
function tellLinks(story: Story) {
  for (const { id, assigneeId, side, transactionType, reached } of story.requests) {
    const listing = story.dice.pick(story.listings);
    const at = reached.appointment_set;
    if (at && at > listing.at && side === 'seeking' && transactionType === listing.transactionType)
      story.tell(assigneeId, at, edits.update('request', id, { listingId: listing.id }));
  }
}
