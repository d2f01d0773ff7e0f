import type { AppServices } from '@/services/AppServices';
import { LIVE_HEARTBEAT, LIVE_REFUSED, type LiveMessage } from '@domain/sync/wire';
import { SECOND } from '@domain/time';
import type { ApiClient } from './ApiClient';

const CONNECT_DEADLINE = 10 * SECOND;
const LONGEST_BACKOFF = 30 * SECOND;

interface Listener {
  cursor(): string | undefined;
  onMessage(message: LiveMessage): void;
  onRefused(): void;
}

/** Keeps a socket to the server open, reconnecting with backoff until it is stopped. */
export class LiveSocket {
  isLive = false;
  private socket: WebSocket | undefined;
  private cancelTimer: (() => void) | undefined;
  private failures = 0;

  constructor(
    private readonly services: AppServices,
    private readonly api: ApiClient,
    private readonly listener: Listener,
  ) {}

  start() {
    if (this.socket) return;
    const socket = this.services.openSocket(`${this.services.apiUrl.replace(/^http/, 'ws')}/live`);
    this.socket = socket;
    this.after(CONNECT_DEADLINE, () => this.reconnect());

    socket.onopen = async () => {
      const token = await this.api.accessToken().catch(() => undefined);
      if (this.socket !== socket) return;
      if (token) socket.send(JSON.stringify({ token, cursor: this.listener.cursor() }));
      else this.reconnect();
    };
    socket.onmessage = ({ data }) => {
      this.isLive = true;
      this.failures = 0;
      // A dead line often closes nothing: it only goes quiet.
      this.after(LIVE_HEARTBEAT + CONNECT_DEADLINE, () => this.reconnect());
      this.listener.onMessage(JSON.parse(String(data)) as LiveMessage);
    };
    socket.onerror = () => {};
    socket.onclose = ({ code }) => {
      this.reconnect();
      if (code === LIVE_REFUSED) this.listener.onRefused();
    };
  }

  stop() {
    this.cancelTimer?.();
    if (this.socket) this.socket.onopen = this.socket.onmessage = this.socket.onclose = null;
    this.socket?.close();
    this.socket = undefined;
    this.isLive = false;
  }

  private reconnect() {
    this.stop();
    // Spread out, so that an office does not storm a server that has just come back.
    const backoff = Math.min(LONGEST_BACKOFF, SECOND * 2 ** this.failures++);
    this.after(backoff * (0.5 + Math.random() / 2), () => this.start());
  }

  private after(delay: number, action: () => void) {
    this.cancelTimer?.();
    this.cancelTimer = this.services.setTimer(delay, action);
  }
}
