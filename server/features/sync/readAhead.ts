import type { Actor } from '@domain/access';
import { SECOND } from '@domain/time';
import type { Context } from '@server/Context';
import { cursorAtEnd, readStanding } from './cursor';
import { packPage } from './packPage';
import { readPage, type PageRequest, type StoredPage } from './readPage';

const MAX_HELD = 8;
const HELD_FOR = 10 * SECOND;

/** A first sync starts small, so that a screen shows soon, and doubles its pages from there. */
const FIRST_PAGE = 1500;

interface Prepared {
  page: StoredPage;
  gzipped?: ReturnType<typeof packPage>;
}

/**
 * As `readPage`, but reads each page of a long run while the one before is on its way. Such a page
 * is used only if the team has not changed since, so it is just what a fresh read would give.
 */
export function readingAhead(context: Context) {
  const held = new Map<string, { limit: number; preparing: Promise<Prepared | undefined> }>();
  const keyOf = ({ id }: Actor, { cursor, limit }: PageRequest) => [id, cursor, limit].join();

  function hold(member: Actor, request: PageRequest, limit: number) {
    const key = keyOf(member, request);
    const preparing = readPage(context, member, { ...request, limit }).then(
      (page) => ({ page, gzipped: packPage(page) }),
      () => undefined,
    );
    held.set(key, { limit, preparing });
    setTimeout(() => held.delete(key), HELD_FOR).unref();
  }

  const isCurrent = async (member: Actor, { standing }: StoredPage) =>
    cursorAtEnd(await readStanding(context.db, member)) === cursorAtEnd(standing);

  return async (member: Actor, request: PageRequest) => {
    const key = keyOf(member, request);
    const ahead = held.get(key);
    held.delete(key);
    const early = await ahead?.preparing;

    const limit = ahead?.limit ?? Math.min(request.limit, request.cursor ? Infinity : FIRST_PAGE);
    const prepared: Prepared =
      early && (await isCurrent(member, early.page))
        ? early
        : { page: await readPage(context, member, { ...request, limit }) };
    const { more, cursor } = prepared.page;
    if (more && held.size < MAX_HELD)
      hold(member, { ...request, cursor }, Math.min(request.limit, 2 * limit));
    return prepared;
  };
}
