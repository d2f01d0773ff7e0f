import { describePrice } from '@domain/listings/describeListing';
import { isOnOffer, matchOf, requestsFor } from '@domain/listings/matching';
import type { Listing } from '@domain/records/listing';
import type { CustomerRequest } from '@domain/records/request';
import { sendAlert } from '@domain/alerts/sendAlert';
import type { Deed } from '@domain/sync/Deed';
import type { Database } from '@server/db/connect';
import type { Job } from '@server/jobs/Job';
import { sql } from 'kysely';
import countBy from 'lodash/countBy.js';
import { recordJson } from '../sync/recordTables';
import { readTeam, writeTeam } from '../sync/writeTeam';

interface News {
  teamId: string;
  listingId: string;
  actorId: string | null;
  /** Absent for a new listing. */
  formerPrice?: number;
}

/** The search runs outside the team's lock, so that it holds up nobody's edits. */
export const alertToMatches: Job<News> = {
  name: 'alertToMatches',
  async run(context, news) {
    const { teamId, listingId, actorId, formerPrice } = news;
    const listing = await readTeam(context.db, teamId, (records) =>
      records.get('listing', listingId),
    );
    if (!listing || !isOnOffer(listing)) return;

    const asItWas = formerPrice === undefined ? undefined : { ...listing, price: formerPrice };
    const matches = requestsFor(listing, await likelyRequests(context.db, listing)).filter(
      ({ request, isNear }) => {
        const earlier = asItWas && matchOf(request, asItWas);
        return !earlier || (earlier.isNear && !isNear);
      },
    );
    if (matches.length === 0) return;
    const countByAgent = countBy(matches, 'request.assigneeId');
    await writeTeam(context, teamId, (transaction) =>
      transaction.act(actorId, (deed) => alertOnce(deed, news, countByAgent)),
    );
  },
};

/** Leaves out what plainly cannot fit. `matchOf` judges the rest. */
async function likelyRequests(db: Database, listing: Listing) {
  const { rows } = await sql<{ record: CustomerRequest }>`
    select ${sql.raw(recordJson('request', ['description']))} as record from requests t
    where team_id = ${listing.teamId} and transaction_type = ${listing.transactionType}
      and property_type in (${listing.propertyType}, 'other')
      and side = 'seeking' and status not in ('won', 'lost') and deleted_at is null
      and (budget_min is null or budget_min <= ${listing.price})
      and (budget_max is null or budget_max * 1.25 >= ${listing.price})`.execute(db);
  return rows.map(({ record }) => record);
}

function alertOnce(deed: Deed, { listingId, formerPrice }: News, counts: Record<string, number>) {
  const listing = deed.records.get('listing', listingId);
  const told = deed.records.where('notification', 'subjectId', listingId);
  for (const [agentId, count] of Object.entries(counts)) {
    if (!listing || told.some(({ recipientId }) => recipientId === agentId)) continue;
    sendAlert(deed, [agentId], {
      kind: 'match',
      title: `${formerPrice === undefined ? 'New listing' : 'Price cut'} fits ${count === 1 ? 'one' : count} of your requests`,
      body: `${listing.title} · ${describePrice(listing)}`,
      path: `/listings/${listingId}?tab=matches`,
      subjectId: listingId,
    });
  }
}
