import type { SourceKind } from '@domain/records/source';
import { edits } from '@domain/sync/edits';
import { SECOND } from '@domain/time';
import type { Story } from './Story';

const SOURCES: [name: string, kind: SourceKind][] = [
  ['HomeFinder', 'portal'],
  ['MoveLocal', 'portal'],
  ['Neighbourhood group', 'social'],
  ['Past client', 'referral'],
  ['Mortgage broker', 'referral'],
  ['For-sale board', 'phone'],
];

const CAMPAIGNS = [
  { name: 'Featured listings', kinds: ['portal'], costPerRequest: 16, active: true },
  { name: 'First-time buyer videos', kinds: ['social'], costPerRequest: 5, active: true },
  {
    name: 'Free valuation leaflets',
    kinds: ['phone', 'walk_in'],
    costPerRequest: 8,
    active: false,
  },
];

/** Names where requests came from, as their agents would have when logging them. */
export function tellMarketing(story: Story) {
  const { dice, leadId, size, start, now } = story;
  const logged = story.deeds.filter(
    ({ change }) => change.type === 'request' && change.op === 'create',
  );
  const sources = SOURCES.map(([name, kind]) => ({ id: dice.id(), name, kind }));
  const campaigns = CAMPAIGNS.map((campaign) => ({ ...campaign, id: dice.id() }));
  const retiredAt = now - (now - start) / 4;

  for (const source of sources)
    story.tell(leadId, start - SECOND, edits.create('source', source.id, source));
  for (const { id, name, costPerRequest, active } of campaigns) {
    story.tell(
      leadId,
      start - SECOND,
      edits.create('campaign', id, { name, cost: costPerRequest * size.requests }),
    );
    if (!active) story.tell(leadId, retiredAt, edits.update('campaign', id, { active }));
  }

  for (const { change } of logged) {
    const kind = String(change.set?.source);
    const named = sources.filter((source) => source.kind === kind);
    const campaign = campaigns.find(
      ({ kinds, active }) => kinds.includes(kind) && (active || Date.parse(change.at) < retiredAt),
    );
    change.set = {
      ...change.set,
      sourceId: named.length > 0 ? dice.pick(named).id : null,
      campaignId: campaign && dice.chance(0.6) ? campaign.id : null,
    };
  }
}
