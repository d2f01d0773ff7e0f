import memoize from 'lodash/memoize.js';
import { PROPERTY_LABELS } from '../labels';
import type { Listing } from '../records/listing';
import { isOpen, type CustomerRequest } from '../records/request';
import { fold } from '../text/search';
import { describeRooms, describeSize } from './describeListing';
import { OFFER_LABELS } from './labels';

const NEAR_PERCENT = 10;

/** Whatever is in budget outranks whatever is only near it. */
const POINTS = { met: 1, unknown: 0, near: -10 };

interface Reason {
  text: string;
  /** `unknown`: the request asks for something that the listing does not state. */
  verdict: keyof typeof POINTS;
}

export interface Match {
  request: CustomerRequest;
  listing: Listing;
  reasons: Reason[];
  isNear: boolean;
  score: number;
}

/** `false` rules the listing out. With `null`, the request has no such wish. */
type Criterion = (request: CustomerRequest, listing: Listing) => Reason | false | null;

export const isOnOffer = (listing: Listing) => listing.status === 'active' && !listing.deletedAt;

export const isLooking = (request: CustomerRequest) =>
  request.side === 'seeking' && isOpen(request) && !request.deletedAt;

/** Whether, how well and why a listing fits a request. */
export function matchOf(request: CustomerRequest, listing: Listing): Match | undefined {
  if (request.transactionType !== listing.transactionType) return undefined;
  if (!isOnOffer(listing) || !isLooking(request) || listing.customerId === request.customerId)
    return undefined;

  const reasons = [met(OFFER_LABELS[listing.transactionType])];
  let score = -shareOverBudget(request, listing);
  for (const criterion of CRITERIA) {
    const reason = criterion(request, listing);
    if (reason === false) return undefined;
    if (reason === null) continue;
    reasons.push(reason);
    score += POINTS[reason.verdict];
  }
  const isNear = reasons.some(({ verdict }) => verdict === 'near');
  return { request, listing, reasons, isNear, score };
}

/** Equals keep the order that they came in. */
const bestFirst = (matches: (Match | undefined)[]) =>
  matches.filter((match) => match !== undefined).sort((a, b) => b.score - a.score);

export const listingsFor = (request: CustomerRequest, listings: readonly Listing[]) =>
  bestFirst(listings.map((listing) => matchOf(request, listing)));

export const requestsFor = (listing: Listing, requests: readonly CustomerRequest[]) =>
  bestFirst(requests.map((request) => matchOf(request, listing)));

const met = (text: string): Reason => ({ text, verdict: 'met' });
const cents = (amount: number) => Math.round(amount * 100);

const shareOverBudget = ({ budgetMax }: CustomerRequest, { price }: Listing) =>
  budgetMax === null || price <= budgetMax
    ? 0
    : (cents(price) - cents(budgetMax)) / cents(budgetMax);

const byKind: Criterion = ({ propertyType }, listing) =>
  propertyType === 'other'
    ? null
    : propertyType === listing.propertyType && met(PROPERTY_LABELS[propertyType]);

const byBudget: Criterion = (request, listing) => {
  const { budgetMin, budgetMax, currency } = request;
  if (budgetMin === null && budgetMax === null) return null;
  if (currency !== listing.currency || listing.price < (budgetMin ?? 0)) return false;
  const share = shareOverBudget(request, listing);
  if (share === 0) return met('Within budget');
  const percent = Math.max(1, Math.round(share * 100));
  return share <= NEAR_PERCENT / 100 && { text: `Near: ${percent}% over budget`, verdict: 'near' };
};

function atLeast(least: number, has: number | null, text: string | null, noun: string) {
  if (has === null || text === null)
    return { text: `${noun} not given`, verdict: 'unknown' } as const;
  return has >= least && met(text);
}

/** `3+1` is three rooms and a living room, and counts as three. */
function roomCount({ rooms }: Listing) {
  const [digits] = /\d+([.,]\d)?/.exec(rooms ?? '') ?? [];
  if (digits) return Number(digits.replace(',', '.'));
  return rooms && fold(rooms).includes('stud') ? 1 : null;
}

const byRooms: Criterion = ({ minRooms }, listing) =>
  minRooms ? atLeast(minRooms, roomCount(listing), describeRooms(listing), 'Rooms') : null;

const bySize: Criterion = ({ minAreaM2 }, listing) =>
  minAreaM2 ? atLeast(minAreaM2, listing.areaM2, describeSize(listing), 'Size') : null;

const BETWEEN_WORDS = /[\s!-/:-@[-`{-~·–—،，]+/;
const wordsOf = (text: string) => fold(text).split(BETWEEN_WORDS).filter(Boolean);

const placeWords = memoize(({ title, addressText }: Listing) => wordsOf(`${title} ${addressText}`));
const areasOf = memoize(({ targetArea }: CustomerRequest) =>
  (targetArea?.split(/[,،，]/) ?? [])
    .map((name) => ({ name: name.trim(), words: wordsOf(name) }))
    .filter(({ words }) => words.length > 0),
);
// An edit makes a new record, and what was known of the old one goes with it.
placeWords.cache = new WeakMap();
areasOf.cache = new WeakMap();

const byArea: Criterion = (request, listing) => {
  const areas = areasOf(request);
  if (areas.length === 0) return null;
  const place = placeWords(listing);
  const found = areas.find(({ words }) => words.every((word) => place.includes(word)));
  return found !== undefined && met(`In ${found.name}`);
};

/** The cheapest tests come first. */
const CRITERIA = [byKind, byBudget, bySize, byRooms, byArea];
