import { isInAudience, type Actor } from '@domain/access';
import { oneAtATime } from '@domain/oneAtATime';
import type { WebSocket } from '@fastify/websocket';
import type { Context } from '@server/Context';
import { cursorAtEnd, readStanding, unlessExpired, type Standing } from './cursor';
import { follows, openNews, pageFromNews, type News } from './news';
import { pageJson, readPage } from './readPage';

// More than this goes by a pull, which is compressed and can be resumed.
const MAX_RECORDS = 100;
const MAX_BUFFERED_BYTES = 1024 * 1024;

/** Stands for a signal that tells nothing, after which anything may have changed. */
const UNKNOWN: News = { teamId: '', from: 0, to: Infinity, concerned: null };

// All of a team's sockets hear the same signal, one after the other.
let lastOpened = { detail: '', news: UNKNOWN };

/** Keeps one socket up to date: from the signals alone where they tell enough, or else by reading. */
export class NewsFeed {
  private readonly heard: News[] = [];
  /** Up to its version, the device has been told of all that is its own. */
  private standing: Standing | undefined;

  constructor(
    private readonly context: Context,
    private readonly socket: WebSocket,
    private readonly member: Actor,
    private cursor: string | null | undefined,
  ) {}

  hear(detail: string) {
    if (detail !== lastOpened.detail)
      lastOpened = { detail, news: openNews(this.context, detail) ?? UNKNOWN };
    const { news } = lastOpened;
    const { standing, heard } = this;
    // Most news is other people's, and costs this socket no more than this.
    if (standing && follows(news, standing) && !isInAudience(standing, news.concerned))
      return void (standing.version = news.to);
    heard.push(news);
    return this.send();
  }

  /** Whether nothing after `cursor`, up to this version of the team, is for its member. */
  knowsOfNothing(cursor: string, version: number) {
    return cursor === this.cursor && version <= (this.standing?.version ?? -1);
  }

  readonly send = oneAtATime(async () => {
    const { context, socket, member, standing, cursor: from } = this;
    const told = standing && pageFromNews(standing, this.heard);
    this.heard.length = 0;
    const fits = from && socket.bufferedAmount < MAX_BUFFERED_BYTES;
    const request = { cursor: from, limit: MAX_RECORDS };
    const page = fits && (told ?? (await readPage(context, member, request).catch(unlessExpired)));
    this.standing = page ? page.standing : await readStanding(context.db, member);
    if (page && page.records.length + page.removed.length === 0) return;

    this.cursor = cursorAtEnd(this.standing);
    const contents =
      page && !page.more
        ? `,"from":${JSON.stringify(from)},"page":${pageJson(page, context.clock())}`
        : '';
    socket.send(`{"type":"changed"${contents}}`);
  });
}
