import type { ApiClient } from '@/api/ApiClient';
import { ApiError } from '@/api/ApiError';
import { LiveSocket } from '@/api/LiveSocket';
import { syncCalls } from '@/api/syncCalls';
import type { AppServices } from '@/services/AppServices';
import { SECOND } from '@domain/time';
import { Exchange } from './Exchange';
import type { LocalStore } from './LocalStore';

const FALLBACK_PULL = 10 * SECOND;

/** Decides when to exchange: on the socket's word, when the network returns, or else by the clock. */
export function stayConnected(services: AppServices, api: ApiClient, local: LocalStore) {
  const exchange = new Exchange(local, syncCalls(api), services.clock);
  let cancelRetry: (() => void) | undefined;
  let failures = 0;
  let stopped = false;

  async function send() {
    if (stopped) return;
    try {
      await exchange.run();
      failures = 0;
      // Opened only now, it starts from a cursor that is up to date.
      if (!stopped) socket.start();
    } catch (error) {
      if (!(error instanceof ApiError)) console.error(error);
      const backoff = SECOND * 2 ** failures++;
      cancelRetry?.();
      if (!stopped && backoff < FALLBACK_PULL) cancelRetry = services.setTimer(backoff, send);
    }
  }

  function pull() {
    exchange.expectNews();
    return send();
  }

  const socket = new LiveSocket(services, api, {
    cursor: () => local.cursor,
    // A call finds out why, and either refreshes the token or ends the sign-in.
    onRefused: pull,
    onMessage(message) {
      if (message.type !== 'changed') return;
      if (message.from && message.page) exchange.offer(message.from, message.page);
      else exchange.expectNews();
      void send();
    },
  });

  let cancelFallback = services.setTimer(FALLBACK_PULL, function fallBack() {
    cancelFallback = services.setTimer(FALLBACK_PULL, fallBack);
    const { unreachable, storageFailed } = local.state.getState();
    if (!socket.isLive || unreachable || storageFailed) void pull();
  });

  const stopWatching = services.watchConnectivity((isConnected) => {
    failures = 0;
    if (!isConnected) socket.stop();
    void pull();
  });
  void pull();

  return {
    send,
    pull,
    stop() {
      stopped = true;
      cancelFallback();
      cancelRetry?.();
      stopWatching();
      socket.stop();
    },
  };
}
