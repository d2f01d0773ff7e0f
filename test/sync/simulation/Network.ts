import { once } from 'node:events';
import { AxiosError } from 'axios';
import pull from 'lodash/pull.js';
import { WebSocket } from 'ws';

/**
 * Calls and socket messages wait here until the simulation moves them on, drops them or repeats
 * them. `witness` sees all that the server says, whether or not it arrives.
 */
export class Network {
  calls = [];
  lines = [];
  /** Pushes that reached the server, any of which may turn up again. */
  pushes = [];

  constructor(
    private readonly server,
    private readonly witness,
    /** The most records that a page may hold, since a small team never fills a real one. */
    private readonly pageSize,
  ) {}

  /** An axios adapter for one tab. */
  send(tab, config) {
    return new Promise((resolve, reject) => {
      const { device } = tab;
      const call = { device, config, resolve, reject, cookies: { ...device.cookies } };
      if (!device.isOnline) this.fail(call);
      else if (tab.isRunning) this.calls.push(call);
    });
  }

  async serve(call, process = 0) {
    const { method, url, data, params, headers } = call.config;
    const input = data ? JSON.parse(data) : { ...params };
    if (input.limit) input.limit = Math.min(input.limit, this.pageSize);
    const reply = await this.server.sites[process].inject({
      method,
      url: `/api${url}`,
      headers: headers.toJSON(),
      cookies: call.cookies,
      [data ? 'payload' : 'query']: JSON.parse(JSON.stringify(input)),
    });
    await call.after;
    if (input.changes) this.pushes.push({ ...call });
    await this.witness.sawCall({ url, input, token: headers.get('authorization') }, reply);
    call.reply = reply;
  }

  deliver(call) {
    const { config, reply, device } = call;
    pull(this.calls, call);
    for (const { name, value } of reply.cookies) device.cookies[name] = value;
    const response = { status: reply.statusCode, data: reply.body, headers: reply.headers, config };
    if (response.status === 200) call.resolve(response);
    else call.reject(new AxiosError('Refused', 'ERR_BAD_RESPONSE', config, undefined, response));
  }

  /** `how` is `lost`, `timeout`, or `gateway` for a proxy's own error page. */
  fail(call, how = 'lost') {
    pull(this.calls, call);
    const code = how === 'timeout' ? 'ECONNABORTED' : 'ERR_NETWORK';
    const response = how === 'gateway' ? { status: 502, data: 'Bad', headers: {} } : undefined;
    call.reject(new AxiosError(how, code, call.config, undefined, response));
  }

  /** The device's end of a socket. `events` is what is on its way there. */
  openSocket(tab) {
    const line = { tab, events: [], isDead: false };
    line.socket = {
      send: (hello) => line.events.push(() => this.connect(line, hello)),
      close: () => this.hangUp(line),
    };
    line.events.push(() => void (tab.device.isOnline ? line.socket.onopen?.() : this.cut(line)));
    if (tab.isRunning) this.lines.push(line);
    return line.socket;
  }

  cut(line, code = 1006) {
    this.hangUp(line);
    line.socket.onclose?.({ code });
  }

  hangUp(line) {
    pull(this.lines, line);
    line.wire?.removeAllListeners('message').terminate();
  }

  /** Resolves once all that the server has to say by socket is waiting here. */
  async untilIdle(heldCommits = 0) {
    await this.server.untilIdle(heldCommits);
    const echoes = this.lines.map(({ wire, closed }) => {
      if (wire?.readyState !== WebSocket.OPEN) return closed;
      wire.ping();
      return Promise.race([once(wire, 'pong'), closed]);
    });
    await Promise.all(echoes);
  }

  private async connect(line, hello) {
    const wire = (line.wire = new WebSocket(`${this.server.url}/api/live`));
    line.closed = once(wire, 'close').then(([code]) =>
      line.events.push(() => this.cut(line, code)),
    );
    wire.on('message', (data) => {
      this.witness.sawMessage(JSON.parse(hello).token, JSON.parse(data));
      line.events.push(() => line.socket.onmessage?.({ data: String(data) }));
    });
    await once(wire, 'open');
    wire.send(hello);
    await Promise.race([once(wire, 'message'), line.closed]);
    await this.untilIdle();
  }
}
