import type { Actor } from '@domain/access';
import type { Context } from '@server/Context';
import memoize from 'lodash/memoize.js';
import { cursorAtEnd, type Standing } from './cursor';
import type { NewsFeed } from './NewsFeed';

const feedsByMember = memoize((_context: Context) => new Map<string, NewsFeed[]>());

/** Notes a socket's feed as open on this process. Returns the function that strikes it off. */
export function enlist(context: Context, { id }: Actor, feed: NewsFeed) {
  const feeds = feedsByMember(context);
  feeds.set(id, [...(feeds.get(id) ?? []), feed]);
  return () => {
    const others = feeds.get(id)?.filter((other) => other !== feed) ?? [];
    if (others.length > 0) feeds.set(id, others);
    else feeds.delete(id);
  };
}

/** A cursor falls behind while colleagues work on their own records, which its socket can tell. */
export const isKnownUpToDate = (context: Context, standing: Standing, cursor: string) =>
  cursor === cursorAtEnd(standing) ||
  (feedsByMember(context).get(standing.id) ?? []).some((feed) =>
    feed.knowsOfNothing(cursor, standing.version),
  );
