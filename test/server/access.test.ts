import { randomUUID } from 'node:crypto';
import { RECORD_TYPES, rulesFor } from '@domain/records';
import { edits } from '@domain/sync/edits';
import { describe, expect, test } from 'vitest';
import { CALLS } from './access/callTable';
import { assembleCast } from './access/cast';
import {
  GUARDED_FIELDS,
  INTERNAL,
  ON_THE_REQUEST,
  PRIVATE,
  RECORDS,
  THE_TEAM,
} from './access/recordTable';
import { callRoute, serverWithRoutes } from './access/routes';

const { server, routes } = await serverWithRoutes();
const cast = await assembleCast(server);
const { callers, ids, lead } = cast;

test('the tables name every record type and every route', () => {
  expect(Object.keys(RECORDS).sort()).toEqual(RECORD_TYPES.toSorted());
  expect(Object.keys(CALLS).sort()).toEqual([...routes].sort());
});

async function those(passes) {
  const kinds = [];
  for (const [kind, person] of Object.entries(callers)) if (await passes(person)) kinds.push(kind);
  return kinds;
}

/** Judged by whether anything was written in the team, and not by what the caller was told. */
async function takesEffect(person, edit) {
  const { version } = await cast.readTeam();
  await person.call('/sync', { changes: [{ id: randomUUID(), at: server.clock(), ...edit }] });
  return (await cast.readTeam()).version > version;
}

describe('records', () => {
  test.each(Object.entries(RECORDS))('who may do what to a %s', async (type, row) => {
    const { fields, edit, ...expected } = row;
    const id = ids[type];
    const keeper = type === 'notification' ? cast.assignee : lead;
    const afterKeepers = async (setUp, person, tried) => {
      await keeper.push(setUp(type, id));
      return takesEffect(person, tried(type, id));
    };
    expect({
      sees: await those(async (person) =>
        (await person.call('/sync')).body.records?.[type]?.some((record) => record.id === id),
      ),
      deletes: await those((person) => afterKeepers(edits.restore, person, edits.delete)),
      restores: await those((person) => afterKeepers(edits.delete, person, edits.restore)),
      edits: await those((person) => takesEffect(person, edits.update(type, id, edit))),
      creates: await those((person) =>
        takesEffect(person, edits.create(type, randomUUID(), fields(ids))),
      ),
    }).toEqual({ ...expected, restores: expected.deletes });
  });

  test.each(GUARDED_FIELDS)('who may change a %s’s %s', async (type, field, valueFor, expected) => {
    const edit = edits.update(type, ids[type], { [field]: valueFor(cast) });
    expect(await those((person) => takesEffect(person, edit))).toEqual(expected);
  });

  test.each(RECORD_TYPES)('no link of a %s can point into another team', async (type) => {
    const foreignIds = await cast.foreignIds();
    const [own, foreign] = [ids, foreignIds].map(RECORDS[type].fields);
    for (const [field, value] of Object.entries(foreign)) {
      if (String(value) === String(own[field])) continue;
      const created = edits.create(type, randomUUID(), { ...own, [field]: value });
      expect(await takesEffect(lead, created), field).toBe(false);
    }
    const { links, writes } = rulesFor(type);
    for (const { field, to } of links) {
      const value = writes?.lists?.includes(field) ? [foreignIds[to]] : foreignIds[to];
      await lead.push(edits.update(type, ids[type], { [field]: value }));
      expect(JSON.stringify(await lead.list(type))).not.toContain(foreignIds[to]);
    }
  });
});

describe('calls', async () => {
  // The first cast's outsider has by now tried the marked words out in their own team.
  const unspoiled = await assembleCast(server);

  test.each(Object.entries(CALLS))('who may %s', async (route, [statuses, request, usesUp]) => {
    const players = usesUp ? await assembleCast(server) : unspoiled;
    for (const [kind, person] of Object.entries(players.callers)) {
      const input = await request?.(players);
      const before = await players.readTeam();
      const { status, text } = await callRoute(person, route, input);
      expect(status, `${kind}: ${text.slice(0, 200)}`).toBe(statuses[kind] ?? statuses.others);

      if (!ON_THE_REQUEST.includes(kind)) expect(text, kind).not.toContain(PRIVATE);
      if (!THE_TEAM.includes(kind) && !input?.params?.key)
        expect(text, kind).not.toContain(INTERNAL);
      if (kind !== 'lead')
        expect(text, kind).not.toMatch(new RegExp(`${before.inviteCode}|${before.intakeKey}`));
      if (status >= 400 || (kind === 'outsider' && !input?.params?.key))
        expect(await players.readTeam(), kind).toEqual(before);
    }
  });

  test('nobody can end another’s sign-in by its id', async () => {
    const { devices } = await cast.assignee.ok('/me/devices');
    for (const person of [lead, cast.outsider])
      await person.call(`/me/devices/${devices[0].id}/sign-out`, {});
    expect((await cast.assignee.call('/me')).status).toBe(200);
  });

  test('the socket is refused to nobody and to a removed member, and tells the rest only their own', async () => {
    for (const [person, reason] of [
      [cast.nobody, 'unauthorized'],
      [cast.removed, 'removed'],
    ])
      expect(await (await person.listen()).closed).toEqual({ code: 4401, reason });

    const hearing = await those(async (person) => {
      if (person === cast.nobody || person === cast.removed) return false;
      const socket = await person.listen((await person.pull()).cursor);
      await lead.apply(edits.update('request', ids.request, { description: PRIVATE }));
      await person.create('customer', { name: 'Heard by all' });
      return JSON.stringify(await socket.next().finally(socket.close)).includes(PRIVATE);
    });
    expect(hearing).toEqual(ON_THE_REQUEST);
  });
});
