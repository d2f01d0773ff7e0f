import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { LIMITS } from '@domain/limits';
import { RECORD_TYPES, rulesFor } from '@domain/records';
import { edits } from '@domain/sync/edits';
import fc from 'fast-check';
import chunk from 'lodash/chunk.js';
import { describe, expect, test } from 'vitest';
import { WebSocket } from 'ws';
import { fileForm } from '../support/fileForm';
import { CALLS } from './access/callTable';
import { assembleCast } from './access/cast';
import { RECORDS } from './access/recordTable';
import { callRoute, serverWithRoutes } from './access/routes';

const { server } = await serverWithRoutes();
const cast = await assembleCast(server);
const { lead, ids } = cast;

/** What PostgreSQL cannot store. Every field gets these. */
const UNSTORABLE = ['a\0b', 'a\ud800b', 'a\0@b.example', 'a\udc00@b.example'];

const AWKWARD = [
  ...[
    null,
    true,
    '',
    ' ',
    'x'.repeat(6000),
    '__proto__',
    'constructor',
    '%',
    "'\\",
    '😀'.repeat(100),
  ],
  ...[-1, 0.001, 2 ** 31, 2 ** 53, 1e308, 5e-324],
  ...[[], [null], [[]], ['a\0b'], {}, { 'a\0b': 'a\ud800' }, { toString: 1 }, { length: 1e9 }],
  ...['0000-01-01T00:00:00Z', '2999-12-31T23:59:59-23:59', '2030-02-30T00:00:00Z', randomUUID()],
];

let seed = Number(process.env.FUZZ_SEED ?? 1);
const anything = fc.oneof(
  fc.constantFrom(...AWKWARD),
  fc.jsonValue(),
  fc.string({ unit: 'binary' }),
);
const some = (numRuns) => fc.sample(anything, { seed: seed++, numRuns });

const raw = (text, type) => new Blob([text], { type });
const BROKEN_BODIES = [
  undefined,
  raw('{"a":', 'application/json'),
  raw('{"__proto__":{"a":1}}', 'application/json'),
  raw('name=%00&email=%ed%a0%80', 'application/x-www-form-urlencoded'),
  raw('--a\r\nbroken', 'multipart/form-data; boundary=a'),
  raw('a', 'text/plain'),
];

/** A well-formed request with one part at a time replaced. */
function* spoil(request, hasBody) {
  for (const [part, fields = {}] of Object.entries(request)) {
    for (const field of Object.keys(fields)) {
      for (const value of [...UNSTORABLE, ...some(4)])
        yield { ...request, [part]: { ...fields, [field]: value } };
    }
  }
  if (hasBody) for (const body of [...BROKEN_BODIES, ...some(3)]) yield { ...request, body };
  if (!(request.body instanceof FormData)) return;
  for (const value of [...UNSTORABLE, ...some(4)]) {
    yield {
      ...request,
      body: fileForm(`Name\n${typeof value === 'string' ? value : JSON.stringify(value)}`),
    };
    yield { ...request, body: fileForm('Name\nAna', value) };
  }
}

test.each(Object.entries(CALLS))(
  'bad input to %s is never a 5xx',
  async (route, [, request, usesUp]) => {
    let players = usesUp ? await assembleCast(server) : cast;
    for (const input of spoil((await request?.(players)) ?? {}, route.startsWith('POST'))) {
      const caller = /^POST \/api\/teams(\/join)?$/.test(route) ? players.removed : players.lead;
      const { status } = await callRoute(caller, route, input);
      expect(status, JSON.stringify(input).slice(0, 500)).toBeLessThan(500);
      // Or the rest would be turned away unread.
      if (status === 429) await server.context.db.deleteFrom('rateLimits').execute();
      if (status === 200 && route === 'POST /api/teams') players = await assembleCast(server);
    }
  },
);

test.each(RECORD_TYPES)(
  'any value in any field of a %s is applied or refused by itself',
  async (type) => {
    const { schema, writes } = rulesFor(type);
    const valid = RECORDS[type].fields(ids);
    const changes = Object.keys(schema.shape).flatMap((field) => {
      const isRead = writes?.editable.includes(field) || writes?.fixed?.includes(field);
      return [...UNSTORABLE, ...(isRead ? [...AWKWARD, ...some(3)] : [])].flatMap((value) => [
        edits.create(type, randomUUID(), { ...valid, [field]: value }),
        edits.update(type, ids[type], { [field]: value }),
        edits.add(type, ids[type], { [field]: [value] }),
      ]);
    });
    const sender =
      type === 'notification' || type === 'note' || type === 'user' ? cast.assignee : lead;
    for (const batch of chunk(changes, LIMITS.changesPerPush))
      expect(await sender.push(...batch)).toHaveLength(batch.length);
  },
);

test('a change with any value in any part is refused alone, and what got in can be read', async () => {
  const good = () => edits.create('customer', randomUUID(), { name: 'Ana' });
  const parts = ['id', 'type', 'recordId', 'op', 'at', 'set', 'add', 'remove', 'resent'];
  const bad = parts.flatMap((part) =>
    [...UNSTORABLE, ...AWKWARD].map((value) => ({ ...good(), [part]: value })),
  );
  expect((await lead.push(...bad, good())).at(-1).status).toBe('applied');
  expect((await lead.ok('/sync', { changes: AWKWARD })).results).toHaveLength(AWKWARD.length);

  await Promise.all([lead.pull(), lead.ok('/me/data')]);
  for (const kind of ['customer', 'listing', 'request'])
    await lead.ok('/exports', { kind, format: 'xlsx' });
  expect((await fetch((await lead.ok('/calendar/feed', {})).feedUrl)).status).toBe(200);
});

describe('limits', () => {
  const customers = (length, name = 'Ana') =>
    Array.from({ length }, () => ({
      id: randomUUID(),
      at: server.clock(),
      ...edits.create('customer', randomUUID(), { name }),
    }));

  test('a push holds 1,000 changes and 16 MB, and one that is larger changes nothing', async () => {
    const before = await cast.readTeam();
    expect(await lead.call('/sync', { changes: customers(1001) })).toMatchObject({
      status: 400,
      body: { message: 'Send at most 1000 changes at a time' },
    });
    // Injected, as a server that hangs up on an upload may cut off its own answer.
    const oversized = await server.site.inject({
      method: 'POST',
      url: '/api/sync',
      headers: { authorization: `Bearer ${lead.session.accessToken}` },
      payload: { changes: customers(1, 'x'.repeat(16 * 1024 * 1024)) },
    });
    expect([oversized.statusCode, oversized.json().code]).toEqual([413, 'too_large']);
    expect(await cast.readTeam()).toEqual(before);
    await lead.apply(...customers(1000));
  });

  test.each([
    ['over 4 kB', JSON.stringify({ token: 'x'.repeat(4096) }), 1009],
    ['not JSON', '{"token":', 1008],
    ['of the wrong shape', '{"token":1}', 1008],
    ['with a forged token', '{"token":"a\\u0000.b.c"}', 4401],
  ])('a socket message %s closes the socket', async (_kind, message, code) => {
    const socket = new WebSocket(`${server.url}/api/live`);
    socket.on('open', () => socket.send(message));
    expect((await once(socket, 'close'))[0]).toBe(code);
  });

  test('a socket with a senseless cursor is told to pull', async () => {
    const socket = await lead.listen('a\0b.1e99');
    expect(await socket.next()).toEqual({ type: 'changed' });
    socket.close();
  });
});
