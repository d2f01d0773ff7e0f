import { randomUUID } from 'node:crypto';
import { edits } from '@domain/sync/edits';
import { MINUTE, toInstant } from '@domain/time';
import { describe, expect, test } from 'vitest';
import { openOffice } from '../support/Person';
import { serverForFile } from '../support/serverForFile';
import { slotIn } from '../support/slotIn';

const server = await serverForFile();
const {
  lead,
  agents: [tom, ann],
} = await openOffice(server, ['Tom', 'Ann']);

const book = (person, requestId, minutes, fields = {}) =>
  person.create('appointment', { requestId, ...slotIn(minutes * MINUTE), ...fields });
const refusalOf = async (person, edit) => (await person.push(edit))[0].message;
const alertsOn = async (person, id, kind) =>
  (await person.list('notification')).filter(
    (alert) => alert.subjectId === id && alert.kind === kind,
  );

describe('appointments', () => {
  test('last an hour by default, end after they start, and change both times together', async () => {
    const requestId = await tom.logRequest();
    const id = await tom.create('appointment', { requestId, startAt: '2031-03-01T23:30:00+01:00' });
    expect(await tom.get('appointment', id)).toMatchObject({
      endAt: '2031-03-01T23:30:00.000Z',
      ownerId: tom.id,
      syncState: 'none',
    });

    const { startAt, endAt } = slotIn(60 * MINUTE);
    const update = (set) => refusalOf(tom, edits.update('appointment', id, set));
    expect(await update({ startAt: endAt, endAt: startAt })).toBe(
      'The end must be after the start',
    );
    expect(await update({ startAt })).toBe('Change the start and the end together');
    expect(
      await refusalOf(
        tom,
        edits.create('appointment', randomUUID(), { requestId, startAt: 'soon' }),
      ),
    ).toBe('Enter a valid date and time');
  });

  test('are held only once they have started', async () => {
    const requestId = await tom.logRequest();
    const [coming, past] = [await book(tom, requestId, 60), await book(tom, requestId, -10)];
    expect(await refusalOf(tom, edits.update('appointment', coming, { outcome: 'held' }))).toMatch(
      /once it has started/,
    );
    await tom.apply(edits.update('appointment', past, { outcome: 'held' }));
    expect(await refusalOf(tom, edits.update('appointment', past, slotIn(60 * MINUTE)))).toMatch(
      /once it has started/,
    );
  });

  test('fail to sync with no Google link, whatever state a device claims', async () => {
    const id = await book(tom, await tom.logRequest(), 600, {
      syncToCalendar: true,
      syncState: 'synced',
    });
    expect(await tom.get('appointment', id)).toMatchObject({
      syncState: 'failed',
      syncError: 'No Google account is linked',
    });
  });

  test('booking moves a new request on, but never outranks a status that someone set', async () => {
    const requestId = await tom.logRequest();
    const wonOffline = {
      ...edits.update('request', requestId, { status: 'won' }),
      at: toInstant(Date.now()),
    };
    await book(tom, requestId, 600);
    expect((await tom.get('request', requestId)).status).toBe('appointment_set');

    await lead.apply(wonOffline);
    await book(tom, requestId, 700);
    expect((await tom.get('request', requestId)).status).toBe('won');
  });

  test('booking alerts the others, a colleague’s change alerts the owner, and history quotes no text', async () => {
    const requestId = await tom.logRequest({ sharedWith: [ann.id] });
    const id = await tom.create('appointment', {
      requestId,
      startAt: '2031-07-01T13:00:00Z',
      place: 'Alma Road',
    });
    expect(await alertsOn(ann, id, 'appointment')).toMatchObject([
      {
        title: 'Appointment with Maya Collins booked',
        body: expect.stringMatching(/1 Jul.* 14:00 BST · Alma Road/),
      },
    ]);
    expect(await alertsOn(tom, id, 'appointment')).toEqual([]);

    await tom.apply(edits.update('appointment', id, slotIn(900 * MINUTE)));
    await ann.apply(edits.update('appointment', id, { outcome: 'cancelled', feedback: 'Has flu' }));
    expect(await alertsOn(tom, id, 'appointment')).toMatchObject([
      { title: expect.stringMatching(/cancelled$/) },
    ]);

    const history = (await tom.list('historyEvent')).filter(
      ({ payload }) => payload.appointmentId === id,
    );
    expect(history.map(({ payload }) => payload.action).sort()).toEqual([
      'booked',
      'cancelled',
      'moved',
    ]);
    expect(JSON.stringify(history)).not.toMatch(/Alma|flu/);
  });

  test('future ones follow the request, and leave someone who no longer sees it', async () => {
    const requestId = await tom.logRequest();
    const ids = [
      await book(tom, requestId, -600),
      await book(tom, requestId, 600),
      await book(lead, requestId, 600),
    ];
    const owners = () =>
      Promise.all(ids.map(async (id) => (await lead.get('appointment', id)).ownerId));
    await lead.apply(
      edits.update('request', requestId, { assigneeId: ann.id, sharedWith: [tom.id] }),
    );
    ids.push(await book(tom, requestId, 700));
    expect(await owners()).toEqual([tom.id, ann.id, lead.id, tom.id]);

    await lead.apply(edits.remove('request', requestId, { sharedWith: [tom.id] }));
    expect(await owners()).toEqual([tom.id, ann.id, lead.id, ann.id]);
  });
});

describe('the reminder', () => {
  /** Runs what is due so many minutes from now, and counts each person's reminders. */
  async function remindersAt(minutes, id, people = [tom]) {
    server.skipAhead(minutes * MINUTE);
    await server.runJobs();
    server.resetClock();
    return Promise.all(
      people.map(async (person) => (await alertsOn(person, id, 'reminder')).length),
    );
  }

  test('comes once, 30 minutes before, to the owner and the request’s people', async () => {
    const id = await book(tom, await tom.logRequest({ sharedWith: [ann.id] }), 60);
    const people = [tom, ann, lead];
    expect(await remindersAt(28, id, people)).toEqual([0, 0, 0]);
    expect(await remindersAt(31, id, people)).toEqual([1, 1, 0]);

    await tom.apply(edits.delete('appointment', id));
    await tom.apply(edits.restore('appointment', id));
    expect(await remindersAt(35, id, people)).toEqual([1, 1, 0]);
  });

  test('follows a reschedule, before it is sent and after', async () => {
    const id = await book(tom, await tom.logRequest(), 60);
    await tom.apply(edits.update('appointment', id, slotIn(120 * MINUTE)));
    expect(await remindersAt(31, id)).toEqual([0]);
    expect(await remindersAt(91, id)).toEqual([1]);
    await tom.apply(edits.update('appointment', id, slotIn(240 * MINUTE)));
    expect(await remindersAt(211, id)).toEqual([2]);
  });

  test('does not come for one that is cancelled, deleted or over', async () => {
    const requestId = await tom.logRequest();
    const ids = [
      await book(tom, requestId, 60),
      await book(tom, requestId, 60),
      await book(tom, requestId, 40),
    ];
    await tom.apply(
      edits.update('appointment', ids[0], { outcome: 'cancelled' }),
      edits.delete('appointment', ids[1]),
    );
    for (const id of ids) expect(await remindersAt(45, id)).toEqual([0]);
  });
});

test('a task alerts whoever it is assigned to, who sees it without its request', async () => {
  const requestId = await lead.logRequest();
  const id = await lead.create('task', { title: 'Return the keys', assigneeId: tom.id, requestId });
  expect(await alertsOn(tom, id, 'task')).toMatchObject([
    { body: 'Return the keys', requestId: null },
  ]);
  expect(await tom.get('request', requestId)).toBeUndefined();

  await tom.apply(edits.update('task', id, { done: true }));
  expect((await lead.get('task', id)).doneAt).not.toBeNull();
  await lead.apply(edits.update('task', id, { done: false, assigneeId: ann.id }));
  expect(await ann.get('task', id)).toMatchObject({ done: false, doneAt: null });
  expect(await alertsOn(ann, id, 'task')).toHaveLength(1);
  expect(await tom.get('task', id)).toBeUndefined();
});
