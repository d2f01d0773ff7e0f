import sumBy from 'lodash/sumBy.js';

export const AWARD_KINDS = ['request', 'appointment', 'offer', 'won', 'task'] as const;
export type AwardKind = (typeof AWARD_KINDS)[number];

export const POINTS: Record<AwardKind, number> = {
  request: 2,
  appointment: 5,
  offer: 10,
  won: 30,
  task: 3,
};

/** How many awards of each kind. */
export type Breakdown = Partial<Record<AwardKind, number>>;

export const pointsFor = (breakdown: Breakdown) =>
  sumBy(AWARD_KINDS, (kind) => POINTS[kind] * (breakdown[kind] ?? 0));

export const TIERS = ['bronze', 'silver', 'gold', 'platinum'] as const;
export type Tier = (typeof TIERS)[number];

export const TIER_STARTS: Record<Tier, number> = {
  bronze: 0,
  silver: 100,
  gold: 250,
  platinum: 500,
};

export const tierFor = (points: number) =>
  TIERS.findLast((tier) => points >= TIER_STARTS[tier]) ?? 'bronze';

export const nextTierFor = (points: number) => TIERS.find((tier) => points < TIER_STARTS[tier]);
