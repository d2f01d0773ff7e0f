import { LIVE_HEARTBEAT, LIVE_REFUSED, type LiveMessage } from '@domain/sync/wire';
import { SECOND } from '@domain/time';
import type { WebSocket } from '@fastify/websocket';
import type { Context } from '@server/Context';
import type { Signals } from '@server/db/signals';
import { HttpError } from '@server/http/errors';
import type { FastifyBaseLogger } from 'fastify';
import { z } from 'zod';
import { asMember, callerFromToken, findCaller, removedFromTeam } from '../accounts/caller';
import { NewsFeed } from './NewsFeed';
import { enlist } from './openFeeds';

const HELLO_DEADLINE = 10 * SECOND;

const helloSchema = z.object({ token: z.string(), cursor: z.string().nullish() });

export function serveLiveSocket(
  context: Context,
  signals: Signals,
  socket: WebSocket,
  log: FastifyBaseLogger,
) {
  function fail(error: unknown) {
    if (error instanceof HttpError) return socket.close(LIVE_REFUSED, error.code);
    if (error instanceof SyntaxError || error instanceof z.ZodError)
      return socket.close(1008, 'invalid');
    log.error(error);
    socket.close(1011);
  }

  const deadline = setTimeout(() => socket.close(1008, 'no token'), HELLO_DEADLINE);
  socket.once('close', () => clearTimeout(deadline));
  socket.once('message', async (data) => {
    clearTimeout(deadline);
    try {
      await follow(context, signals, socket, helloSchema.parse(JSON.parse(String(data))), fail);
    } catch (error) {
      fail(error);
    }
  });
}

async function follow(
  context: Context,
  signals: Signals,
  socket: WebSocket,
  hello: z.infer<typeof helloSchema>,
  fail: (error: unknown) => void,
) {
  const caller = await callerFromToken(context, hello.token);
  const member = asMember(caller);
  if (socket.readyState !== socket.OPEN) return;

  const feed = new NewsFeed(context, socket, member, hello.cursor);
  const send = (message: LiveMessage) => socket.send(JSON.stringify(message));

  async function checkAccess() {
    if (asMember(await findCaller(context, caller)).teamId !== member.teamId)
      throw removedFromTeam();
  }

  let answeredPing = true;
  socket.on('pong', () => (answeredPing = true));
  const heartbeat = setInterval(() => {
    if (!answeredPing) return socket.terminate();
    answeredPing = false;
    socket.ping();
    // Browsers hide pings from the page, which needs its own sign of life.
    send({ type: 'heartbeat' });
    checkAccess().catch(fail);
  }, LIVE_HEARTBEAT);

  const stops = [
    enlist(context, member, feed),
    () => clearInterval(heartbeat),
    signals.on(member.id, () => checkAccess().catch(fail)),
    signals.on(member.teamId, (detail) => feed.hear(detail)?.catch(fail)),
  ];
  socket.once('close', () => stops.forEach((stop) => stop()));

  send({ type: 'ready' });
  await feed.send();
}
