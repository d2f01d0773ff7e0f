import type { Actor } from '@domain/access';
import { SECOND } from '@domain/time';
import type { Context } from '@server/Context';
import { cursorAtEnd, readStanding } from './cursor';
import { readPage, type PageRequest, type StoredPage } from './readPage';

const MAX_HELD = 8;
const HELD_FOR = 10 * SECOND;

/**
 * As `readPage`, but reads each page of a long run while the one before is on its way. Such a page
 * is used only if the team has not changed since, so it is just what a fresh read would give.
 */
export function readingAhead(context: Context) {
  const held = new Map<string, Promise<StoredPage | undefined>>();
  const keyOf = ({ id }: Actor, { cursor, limit }: PageRequest) => [id, cursor, limit].join();

  function hold(member: Actor, request: PageRequest) {
    const key = keyOf(member, request);
    held.set(
      key,
      readPage(context, member, request).catch(() => undefined),
    );
    setTimeout(() => held.delete(key), HELD_FOR).unref();
  }

  async function take(member: Actor, request: PageRequest) {
    const key = keyOf(member, request);
    const page = await held.get(key);
    held.delete(key);
    if (!page) return undefined;
    const standing = await readStanding(context.db, member);
    return cursorAtEnd(standing) === cursorAtEnd(page.standing) ? page : undefined;
  }

  return async (member: Actor, request: PageRequest) => {
    const page = (await take(member, request)) ?? (await readPage(context, member, request));
    if (page.more && held.size < MAX_HELD) hold(member, { ...request, cursor: page.cursor });
    return page;
  };
}
