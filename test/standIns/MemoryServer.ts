import { randomUUID } from 'node:crypto';
import { Draft } from '@domain/store/Draft';
import { RecordSet } from '@domain/store/RecordSet';
import { applyBatch, readBatch } from '@domain/sync/applyBatch';
import { Deed } from '@domain/sync/Deed';
import { maySee } from '@domain/sync/permissions';
import { SHARED_EFFECTS } from '@domain/sync/sharedEffects';
import { AxiosError } from 'axios';
import { httpError, MemoryAccounts } from './MemoryAccounts';

/** One team's server in memory, on the real rules. It can be told to delay, fail or answer 409. */
export class MemoryServer {
  accounts = new MemoryAccounts();
  teamId = randomUUID();
  records = new Draft(new RecordSet());
  receipts = new Map();
  /** What each cursor's holder has been sent. */
  cursors = new Map();
  sockets = new Set();
  /** Every call heard, as `POST /sync`, with its input. */
  calls = [];
  isReachable = true;
  /** Runs around each call: it may wait, throw, or drop the reply. */
  intercept = (_name, answer, _input) => answer();

  routes = {
    'POST /auth/sign-up': (body) => this.accounts.signUp(body),
    'POST /auth/sign-in': (body) => this.accounts.signIn(body),
    'POST /auth/refresh': (body) => this.accounts.refresh(body),
    'POST /auth/sign-out': ({ refreshToken }) => this.accounts.refreshTokens.delete(refreshToken),
    'GET /me': (_input, caller) => ({ user: caller() }),
    'POST /teams': (basics, caller) => this.enterTeam(caller(), basics),
    'POST /teams/join': (_body, caller) => this.enterTeam(caller()),
    'GET /sync': ({ cursor }, caller) => this.pageFor(caller(), cursor),
    'POST /sync': ({ changes, cursor }, caller) => {
      this.heldAt(cursor);
      return { results: this.apply(caller(), changes) };
    },
  };

  /** What a `memoryDevice` needs to reach this server. */
  link = {
    apiUrl: 'http://keyturn.test/api',
    httpAdapter: (config) => this.answer(config),
    openSocket: () => this.openSocket(),
  };

  /** Signs someone up and into the team. The first becomes its lead. */
  addMember(name) {
    const signedIn = this.accounts.signUp({
      name,
      email: `${name.split(' ')[0].toLowerCase()}@office.example`,
      password: 'a long enough phrase',
    });
    const isFirst = !this.records.get('team', this.teamId);
    this.enterTeam(
      signedIn.user,
      isFirst && {
        name: 'Test Estates',
        country: 'GB',
        currency: 'GBP',
        timeZone: 'Europe/London',
      },
    );
    return signedIn;
  }

  /** Applies edits as if another of this user's devices had sent them. */
  apply(user, changes) {
    const batch = readBatch(
      changes.map((change) => ({ id: randomUUID(), at: new Date().toISOString(), ...change })),
    );
    const { results, receipts } = applyBatch(
      this.workspace(),
      this.records.get('user', user.id),
      batch,
      this.receipts,
    );
    this.receipts = new Map([...this.receipts, ...receipts]);
    for (const socket of this.sockets) socket.onmessage?.({ data: '{"type":"changed"}' });
    return results;
  }

  /** Writes as the server itself would. */
  deed(actorId = null) {
    return new Deed(this.workspace(), { id: randomUUID(), actorId, at: new Date().toISOString() });
  }

  all(type) {
    return this.records.where(type, 'teamId', this.teamId);
  }

  expireCursors() {
    this.cursors.clear();
  }

  workspace() {
    return {
      records: this.records,
      teamId: this.teamId,
      now: new Date().toISOString(),
      effects: SHARED_EFFECTS,
    };
  }

  enterTeam(user, basics = undefined) {
    Object.assign(user, { teamId: this.teamId, role: basics ? 'lead' : 'agent' });
    const deed = this.deed(user.id);
    deed.create('user', user);
    if (basics) deed.create('team', { ...basics, id: this.teamId });
    return { user, team: this.records.get('team', this.teamId) };
  }

  heldAt(cursor) {
    if (cursor && !this.cursors.has(cursor)) throw httpError(409, 'cursor_expired');
    return this.cursors.get(cursor) ?? new Map();
  }

  pageFor(user, cursor) {
    const held = this.heldAt(cursor);
    const member = this.records.get('user', user.id);
    const visible = new Map(
      [...this.records.writes].filter(
        ([, { type, after }]) => after && maySee(this.records, member, type, after),
      ),
    );
    const page = {
      cursor: randomUUID(),
      more: false,
      now: new Date().toISOString(),
      records: {},
      removed: {},
    };
    for (const [key, write] of visible)
      if (held.get(key) !== write) (page.records[write.type] ??= []).push(write.after);
    for (const [key, { type, id }] of held)
      if (!visible.has(key)) (page.removed[type] ??= []).push(id);
    this.cursors.set(page.cursor, visible);
    return page;
  }

  async answer(config) {
    if (!this.isReachable) throw new AxiosError('Network Error', 'ERR_NETWORK', config);
    const name = `${config.method.toUpperCase()} ${config.url}`;
    const input =
      typeof config.data === 'string'
        ? JSON.parse(config.data)
        : (config.data ?? config.params ?? {});
    const caller = () =>
      this.accounts.userOf(config.headers.get('authorization')?.replace('Bearer ', ''));
    const route = this.routes[name] ?? (() => Promise.reject(httpError(404, 'not_found')));
    this.calls.push({ name, input });
    try {
      const body = await this.intercept(name, () => route(input, caller), input);
      return { status: 200, data: JSON.stringify(body), headers: {}, config };
    } catch (error) {
      if (!error.code) throw error;
      const { status, code, message } = error;
      throw new AxiosError(
        message,
        code,
        config,
        undefined,
        status && { status, data: { code, message }, headers: {} },
      );
    }
  }

  openSocket() {
    const socket = {
      send: () => {
        this.sockets.add(socket);
        socket.onmessage?.({ data: '{"type":"changed"}' });
      },
      close: () => this.sockets.delete(socket),
    };
    void Promise.resolve().then(() =>
      this.isReachable ? socket.onopen?.() : socket.onclose?.({ code: 1006 }),
    );
    return socket;
  }
}
