import type { Listing } from '@domain/records/listing';
import type { Stamps } from '@domain/store/RecordSource';
import type { Effect } from '@domain/sync/Effect';
import type { Feature } from '@server/Context';
import { enqueue } from '@server/jobs/Job';
import maxBy from 'lodash/maxBy.js';
import { alertToMatches } from './alertToMatches';

const OFFERED_BY = 'offeredBy:';

const isNews = (before: Listing | undefined, after: Listing) =>
  before ? after.price < before.price : !after.importId;

/** A save may hold several people's deeds, so the one to leave out of the alert is noted here. */
const rememberWhoOffered: Effect = ({ type, before, after }, deed) => {
  if (type !== 'listing' || !deed.actorId || !isNews(before, after)) return;
  deed.records.put(type, deed.require(type, after.id), { [OFFERED_BY + deed.actorId]: deed.now });
};

function lastOfferedBy(stamps: Stamps) {
  const keys = Object.keys(stamps).filter((key) => key.startsWith(OFFERED_BY));
  return maxBy(keys, (key) => stamps[key])?.slice(OFFERED_BY.length) ?? null;
}

export const matching: Feature = {
  jobs: [alertToMatches],
  effects: [rememberWhoOffered],
  afterSave: ({ db, teamId }, writes) =>
    enqueue(
      db,
      alertToMatches,
      writes.flatMap(({ type, id, before, after, stamps }) => {
        if (type !== 'listing' || !after || !isNews(before, after)) return [];
        const actorId = lastOfferedBy(stamps);
        return { payload: { teamId, listingId: id, actorId, formerPrice: before?.price } };
      }),
    ),
};
