import { isInAudience, type Audience } from '@domain/access';
import type { RecordType } from '@domain/records';
import type { Fields } from '@domain/records/RecordRules';
import { MAX_DETAIL_BYTES } from '@server/db/signals';
import type { KeyFor } from '@server/keys';
import { sealerFor } from '@server/sealing';
import groupBy from 'lodash/groupBy.js';
import uniqBy from 'lodash/uniqBy.js';
import { cursorAtEnd, type Standing } from './cursor';
import type { SavePlan } from './planSave';
import type { StoredPage } from './readPage';
import { fieldsOf } from './recordTables';

/** What one save did to a team, so that a reader who was up to date need not ask PostgreSQL. */
export interface News {
  teamId: string;
  /** The team's version before and after. */
  from: number;
  to: number;
  concerned: Audience;
  /** Absent where only a read can tell what each member is owed. */
  rows?: { type: RecordType; audience: Audience; record: Fields }[];
}

// Past this many people a save is taken to concern the whole team, so that a signal holds it.
const MAX_NAMED = 100;

export function newsOf(
  { teamId, from }: Pick<News, 'teamId' | 'from'>,
  { rows, removals }: SavePlan,
  withRecords: boolean,
): News {
  const audiences = [...rows, ...removals].map(({ audience }) => audience);
  const named = audiences.every((audience) => audience !== null) && [...new Set(audiences.flat())];
  // A member's record holds their role, and the team's has fields that agents must not see.
  const isPlain =
    removals.length === 0 && rows.every(({ type }) => type !== 'user' && type !== 'team');
  return {
    teamId,
    from,
    to: from + audiences.length,
    concerned: named && named.length <= MAX_NAMED ? named : null,
    rows: withRecords && isPlain ? rows.map(asStored) : undefined,
  };
}

function asStored({ type, audience, record: written }: SavePlan['rows'][number]) {
  const record: Fields = {};
  for (const field of fieldsOf(type)) record[field] = written[field] ?? null;
  return { type, audience, record };
}

// Any role that may connect to the database can hear a signal, and send one.
const sealer = sealerFor<News>('news');

export const openNews = sealer.open;

// More never fit in a signal, and are not worth sealing to find that out.
const MAX_SIGNALLED_ROWS = 20;

export function sealNews(keys: { keyFor: KeyFor }, { rows, ...headline }: News) {
  const whole =
    rows && rows.length <= MAX_SIGNALLED_ROWS && sealer.seal(keys, { ...headline, rows });
  return whole && whole.length <= MAX_DETAIL_BYTES ? whole : sealer.seal(keys, headline);
}

export const follows = (news: News, { teamId, version }: Pick<Standing, 'teamId' | 'version'>) =>
  news.teamId === teamId && news.from === version;

/** The page that a read would give a member who has had all up to `standing`, if the news tells. */
export function pageFromNews(standing: Standing, heard: readonly News[]): StoredPage | undefined {
  let { version } = standing;
  const rows: NonNullable<News['rows']>[] = [];
  for (const news of heard) {
    if (news.to <= version) continue;
    const told = isInAudience(standing, news.concerned) ? news.rows : [];
    if (!told || !follows(news, { teamId: standing.teamId, version })) return undefined;
    rows.push(told.filter(({ audience }) => isInAudience(standing, audience)));
    version = news.to;
  }

  const records = Object.entries(groupBy(rows.flat().reverse(), 'type')).map(([type, group]) => {
    const newest = uniqBy(
      group.map(({ record }) => record),
      'id',
    );
    return { type, items: JSON.stringify(newest.reverse()).slice(1, -1) };
  });
  const reached = { ...standing, version };
  return { cursor: cursorAtEnd(reached), more: false, records, removed: [], standing: reached };
}
