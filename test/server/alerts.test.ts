import { randomUUID } from 'node:crypto';
import { sendAlert } from '@domain/alerts/sendAlert';
import { INBOX_DAYS, INBOX_SIZE } from '@domain/records/notification';
import { edits } from '@domain/sync/edits';
import { DAY, MINUTE } from '@domain/time';
import { trimInboxesJob } from '@server/features/alerts/trimInboxesJob';
import times from 'lodash/times.js';
import { describe, expect, test } from 'vitest';
import { openOffice, takeCode } from '../support/Person';
import { serverForFile } from '../support/serverForFile';

const server = await serverForFile();

async function openTeam() {
  const { team, lead, agents } = await openOffice(server, ['Ben Agent', 'Cleo Agent']);
  return { team, lead, ben: agents[0], cleo: agents[1] };
}

const titlesFor = async (person) =>
  (await person.list('notification'))
    .filter(({ kind, deletedAt }) => kind !== 'member_joined' && !deletedAt)
    .map(({ title }) => title)
    .sort();

const noteOn = (parentId, text) => ({ parentType: 'request', parentId, text });

describe('mail about unread requests', () => {
  const prove = async (person) =>
    person.ok('/me/confirm-email', { code: await takeCode(server, person.email) });

  async function mailAfter(minutes, person) {
    server.skipAhead(minutes * MINUTE);
    await server.runJobs();
    return server.mailbox.unread.filter(
      ({ to, subject }) => to === person.email && /waiting/.test(subject),
    );
  }

  test('those still unread after five minutes go out once, in one message', async () => {
    const { lead, ben } = await openTeam();
    await server.runJobs();
    await prove(ben);
    const log = (name) => lead.logRequest({ customer: { name }, assigneeId: ben.id });
    await log('Seen Already');
    const [seen] = await ben.list('notification');
    await ben.apply(edits.update('notification', seen.id, { readAt: seen.createdAt }));
    const first = await log('Maya Collins');
    expect(await mailAfter(4, ben)).toEqual([]);

    await log('Omar Haddad');
    const [mail] = await mailAfter(1, ben);
    expect(mail.subject).toBe('2 requests are waiting for you in Keyturn');
    expect(mail.text).toContain(`${server.url}/requests/${first}`);
    expect(mail.text).toContain('Omar Haddad');
    expect(mail.text).not.toContain('Seen Already');
    expect(await mailAfter(5, ben)).toEqual([mail]);
  });

  test('none goes to an unproved address, or to someone who turned it off', async () => {
    const { lead, ben, cleo } = await openTeam();
    await server.runJobs();
    await prove(cleo);
    await cleo.apply(edits.update('user', cleo.id, { emailOptIn: false }));
    await lead.logRequest({ assigneeId: ben.id, sharedWith: [cleo.id] });
    expect([await mailAfter(6, ben), await mailAfter(0, cleo)]).toEqual([[], []]);
  });
});

describe('who is alerted', () => {
  test('the people on a request hear of it, and the actor never does', async () => {
    const { lead, ben, cleo } = await openTeam();
    const id = await lead.logRequest({ assigneeId: ben.id, targetArea: 'Clifton' });
    expect(await ben.list('notification')).toMatchObject([
      { body: 'Maya Collins · Property to buy · Clifton', path: `/requests/${id}`, readAt: null },
    ]);
    expect(await titlesFor(cleo)).toEqual([]);

    await ben.apply(edits.add('request', id, { sharedWith: [cleo.id] }));
    await cleo.create('note', noteOn(id, 'Wants a garden'));
    await cleo.apply(edits.update('request', id, { status: 'contacted' }));
    expect(await titlesFor(ben)).toEqual(['New note on Maya Collins', 'New request']);
    expect(await titlesFor(lead)).toEqual([]);

    await ben.apply(edits.update('request', id, { assigneeId: lead.id }));
    expect(await titlesFor(lead)).toEqual(['Request assigned to you']);
    expect(await titlesFor(cleo)).toEqual([
      'Request assigned to Lena Lead',
      'Request shared with you',
    ]);
  });

  test('only leads hear that someone joined', async () => {
    const { lead, ben } = await openTeam();
    expect(await lead.list('notification')).toMatchObject([
      { title: 'Ben Agent joined the team', body: ben.email },
      { title: 'Cleo Agent joined the team' },
    ]);
    expect(await ben.list('notification')).toEqual([]);
  });

  test('an import is silent, and what is done with its records later is not', async () => {
    const { team, lead, ben } = await openTeam();
    const customerId = await lead.create('customer', { name: 'Omar Haddad' });
    const fields = { customerId, transactionType: 'sale', currency: 'GBP', importId: randomUUID() };
    const id = await server.act(
      team.id,
      (deed) => {
        const request = deed.create('request', { ...fields, assigneeId: ben.id });
        return deed.create('note', noteOn(request.id, 'From the old system')).parentId;
      },
      lead.id,
    );
    expect(await titlesFor(ben)).toEqual([]);

    await lead.create('note', noteOn(id, 'Still looking'));
    expect(await titlesFor(ben)).toEqual(['New note on Omar Haddad']);
  });

  test('many at once make one summary, from a selection or a hand-over', async () => {
    const { lead, ben, cleo } = await openTeam();
    const customerId = await lead.create('customer', { name: 'Omar Haddad' });
    const ids = times(40, () => randomUUID());
    await lead.apply(
      ...ids.map((id) => edits.create('request', id, { customerId, transactionType: 'sale' })),
    );

    await lead.apply(...ids.map((id) => edits.update('request', id, { assigneeId: ben.id })));
    expect(await titlesFor(ben)).toEqual(['40 requests assigned to you']);
    await lead.ok(`/members/${ben.id}/remove`, { successorId: cleo.id });
    expect(await titlesFor(cleo)).toEqual(['40 requests assigned to you']);
  });
});

describe('what an inbox keeps', () => {
  test('alerts are withdrawn from whoever loses the request, by unsharing or demotion', async () => {
    const { lead, ben, cleo } = await openTeam();
    await lead.apply(edits.update('user', cleo.id, { role: 'lead' }));
    const id = await lead.logRequest({ sharedWith: [ben.id, cleo.id] });
    const { cursor, records } = await ben.pull();

    await lead.apply(edits.remove('request', id, { sharedWith: [ben.id, cleo.id] }));
    expect((await ben.pull(cursor)).removed.notification).toEqual([records.notification[0].id]);
    expect(await titlesFor(cleo)).toEqual(['New request']);
    const lateMark = edits.update('notification', records.notification[0].id, {
      readAt: server.clock(),
    });
    expect(await ben.push(lateMark)).toMatchObject([{ status: 'applied' }]);

    await lead.apply(edits.update('user', cleo.id, { role: 'agent' }));
    expect(await cleo.list('notification')).toEqual([]);
  });

  test('a note’s alert follows its wording, its request and its deletion', async () => {
    const { lead, ben } = await openTeam();
    const id = await ben.logRequest();
    const noteId = await lead.create('note', noteOn(id, 'Door code 1234'));
    await lead.apply(edits.update('note', noteId, { text: 'Ask for\nthe door code' }));
    await lead.apply(edits.delete('request', id));
    expect(await titlesFor(ben)).toEqual([]);

    await lead.apply(edits.restore('request', id));
    expect(await ben.list('notification')).toMatchObject([
      { body: 'Ask for the door code', deletedAt: null },
    ]);
    await lead.apply(edits.delete('note', noteId));
    expect(await ben.list('notification')).toEqual([]);
  });

  test('an alert goes with a purged note, and with a task given to someone else', async () => {
    const { team, lead, ben, cleo } = await openTeam();
    const noteId = await lead.create('note', noteOn(await ben.logRequest(), 'Door code 1234'));
    const taskId = await lead.create('task', { title: 'Order the board', assigneeId: ben.id });
    expect(await titlesFor(ben)).toHaveLength(2);

    await server.act(team.id, (deed) => deed.purge('note', noteId));
    await lead.apply(edits.update('task', taskId, { assigneeId: cleo.id }));
    expect(await ben.list('notification')).toEqual([]);
    expect(await titlesFor(cleo)).toHaveLength(1);
  });

  test('the nightly trim drops what is too old or too much', async () => {
    const { team, lead, ben } = await openTeam();
    const trim = () => trimInboxesJob.run(server.context);
    await server.act(team.id, (deed) =>
      times(INBOX_SIZE + 5, () =>
        sendAlert(deed, [ben.id], { kind: 'match', title: 'A match', path: '/' }),
      ),
    );
    await lead.logRequest({ assigneeId: ben.id });
    await trim();
    expect(await titlesFor(ben)).toEqual([
      ...times(INBOX_SIZE - 1, () => 'A match'),
      'New request',
    ]);

    server.skipAhead(INBOX_DAYS * DAY + MINUTE);
    await trim();
    server.resetClock();
    expect(await titlesFor(ben)).toEqual([]);
  });
});
