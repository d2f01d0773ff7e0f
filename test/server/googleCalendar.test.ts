import { edits } from '@domain/sync/edits';
import { DAY, HOUR, MINUTE } from '@domain/time';
import { sql } from 'kysely';
import { describe, expect, test } from 'vitest';
import { newAddress, openOffice, Person } from '../support/Person';
import { serverForFile } from '../support/serverForFile';
import { slotIn } from '../support/slotIn';

const server = await serverForFile({ withGoogle: true });
const { google } = server;
const {
  team,
  lead,
  agents: [tom, ann],
} = await openOffice(server, ['Tom', 'Ann']);

const follow = async (url, options = {}) =>
  new URL((await fetch(url, { ...options, redirect: 'manual' })).headers.get('location'));

/** Goes through the consent page, and gives what the app is handed at the end. */
async function consent(person, email, { form = {}, device = 'web', alter = (url) => url } = {}) {
  const { url } = await person.ok('/google/link', { device });
  const body = new URLSearchParams({ email, calendar: 'on', decision: 'allow', ...form });
  const back = await follow(await follow(alter(url), { method: 'POST', body }));
  return {
    url,
    back,
    answer: { state: back.searchParams.get('attempt'), code: back.searchParams.get('code') },
  };
}

async function link(person, email = newAddress('gmail'), options = {}) {
  await person.ok('/google/link/finish', (await consent(person, email, options)).answer);
  return google.account(email);
}

/** Past by default, as linking sends every coming appointment, those of earlier tests too. */
async function book(person, fields = {}) {
  const requestId = fields.requestId ?? (await person.logRequest());
  const id = await person.create('appointment', {
    requestId,
    ...slotIn(-5 * HOUR),
    syncToCalendar: true,
    ...fields,
  });
  const read = () => lead.get('appointment', id);
  const change = async (edit) => {
    await person.apply(edit.op ? edit : edits.update('appointment', id, edit));
    await server.runJobs();
  };
  return { id, requestId, read, change };
}

/** Lets a failed job's wait pass. */
async function retryJobs() {
  await sql`select graphile_worker.reschedule_jobs(
    array(select id from graphile_worker.jobs where queue_name like 'google:%'), run_at := now())`.execute(
    server.context.db,
  );
  await server.runJobs();
}

describe('linking', () => {
  test('asks for the narrow scope with PKCE, and stores no token in the clear', async () => {
    const email = newAddress('gmail');
    const { url, back, answer } = await consent(tom, email, { device: 'phone' });
    expect(Object.fromEntries(new URL(url).searchParams)).toMatchObject({
      scope: 'openid email https://www.googleapis.com/auth/calendar.events.owned',
      access_type: 'offline',
      prompt: 'consent',
      code_challenge_method: 'S256',
      redirect_uri: `${server.url}/api/google/callback`,
    });
    expect(back.href).toMatch(/^keyturn:\/\/settings\/calendar\?/);

    expect(await tom.ok('/google/link/finish', answer)).toMatchObject({ googleEmail: email });
    expect((await tom.get('user', tom.id)).googleLinked).toBe(true);
    const stored = JSON.stringify(
      await server.context.db.selectFrom('googleLinks').selectAll().execute(),
    );
    const { accessTokens, refreshTokens } = google.account(email);
    for (const secret of [email, ...accessTokens, ...refreshTokens])
      expect(stored).not.toContain(secret);
  });

  test('is finished once, soon, and only by the sign-in that began it', async () => {
    const finish = async (person, answer) =>
      (await person.call('/google/link/finish', answer)).status;
    const { answer } = await consent(tom, newAddress('gmail'));
    expect(await finish(ann, answer)).toBe(400);
    expect(await finish(await Person.signIn(server, tom), answer)).toBe(400);
    expect(await finish(tom, answer)).toBe(200);
    expect(await finish(tom, answer)).toBe(400);

    const late = await consent(tom, newAddress('gmail'));
    server.skipAhead(11 * MINUTE);
    await tom.refresh();
    expect(await finish(tom, late.answer)).toBe(400);
  });

  test('fails with the reason when the calendar box is unticked or Google is down', async () => {
    const unticked = await consent(ann, newAddress('gmail'), { form: { calendar: '' } });
    expect((await ann.call('/google/link/finish', unticked.answer)).body.message).toMatch(
      /leave that box ticked/,
    );

    const account = google.account(newAddress('gmail'));
    account.mishaps.push({ on: 'token', status: 503 });
    await expect(link(ann, account.email)).rejects.toThrow('Google is not answering');
    expect((await ann.get('user', ann.id)).googleLinked).toBe(false);
  });

  test('keeps the old refresh token when Google sends none, and refreshes on a 401', async () => {
    const account = await link(tom);
    await link(tom, account.email, { alter: (url) => url.replace('prompt=consent', '') });
    expect(account.refreshTokens.size).toBe(1);

    account.accessTokens.clear();
    const { read, change } = await book(tom);
    await server.runJobs();
    await change({ place: 'The office' });
    expect((await read()).syncState).toBe('synced');
    expect(account.accessTokens.size).toBe(1);
  });

  test('a Google account is revoked with its last link, even if Google is down at first', async () => {
    const account = await link(tom);
    await link(ann, account.email);
    await tom.ok('/google/unlink', {});
    await server.runJobs();
    expect(account.refreshTokens.size).toBe(2);

    account.mishaps.push({ on: 'revoke', status: 503 });
    expect(await ann.ok('/google/unlink', {})).toMatchObject({ googleEmail: null });
    await server.runJobs();
    await retryJobs();
    expect(account.refreshTokens.size).toBe(0);
  });
});

describe('events', () => {
  test('booking, editing, deleting, restoring, cancelling and the toggle all reach the calendar', async () => {
    const account = await link(tom);
    const listingId = await tom.create('listing', {
      title: '<b>Loft</b> & yard',
      transactionType: 'sale',
      price: 1,
    });
    const times = slotIn(-9 * HOUR);
    const { id, read, change } = await book(tom, { ...times, listingId, place: '1 Hill Street' });
    expect((await read()).syncState).toBe('pending');

    await server.runJobs();
    expect(await read()).toMatchObject({
      syncState: 'synced',
      externalEventId: account.liveEvents[0].id,
    });
    expect(account.liveEvents).toMatchObject([
      {
        summary: 'Viewing with Maya Collins',
        location: '1 Hill Street',
        description: expect.stringContaining('&lt;b&gt;Loft&lt;/b&gt; &amp; yard'),
        start: { dateTime: times.startAt, timeZone: 'Europe/London' },
        extendedProperties: { private: { keyturnAppointmentId: id } },
        reminders: { overrides: [{ method: 'popup', minutes: 30 }] },
      },
    ]);
    expect(account.liveEvents[0].attendees).toBeUndefined();

    for (const [edit, places] of [
      [{ place: '2 Alma Road' }, ['2 Alma Road']],
      [edits.delete('appointment', id), []],
      [edits.restore('appointment', id), ['2 Alma Road']],
      [{ outcome: 'cancelled' }, []],
      [{ outcome: 'planned', place: null }, ['']],
      [{ syncToCalendar: false }, []],
    ]) {
      await change(edit);
      expect(account.liveEvents.map(({ location }) => location)).toEqual(places);
      expect(await read()).toMatchObject({
        syncState: places.length > 0 ? 'synced' : 'none',
        externalEventId: account.liveEvents[0]?.id ?? null,
      });
    }
  });

  test.each([
    { on: 'POST', reply: 'lost' },
    { on: 'POST', status: 503 },
    { on: 'GET', status: 429, reason: 'rateLimitExceeded' },
    { on: 'POST', status: 403, reason: 'userRateLimitExceeded' },
    { on: 'POST', status: 403, reason: 'quotaExceeded' },
  ])('%j is tried again, and makes one event', async (mishap) => {
    const account = await link(tom);
    // The client meets a 403 by refreshing its token and asking once more.
    account.mishaps.push(...Array(mishap.status === 403 ? 2 : 1).fill(mishap));
    const { read } = await book(tom);
    await server.runJobs();
    expect((await read()).syncState).toBe('pending');
    await retryJobs();
    expect((await read()).syncState).toBe('synced');
    expect(account.events.size).toBe(1);
  });

  test('a long silence shows as failed, and mends by itself', async () => {
    const account = await link(tom);
    await server.runJobs();
    account.mishaps.push(...Array(4).fill({ on: 'GET', reply: 'never' }));
    const { read } = await book(tom);
    server.context.googleEndpoints = { ...google.endpoints, timeout: 30 };
    for (let attempt = 0; attempt < 4; attempt++) await retryJobs();
    server.context.googleEndpoints = google.endpoints;
    expect(await read()).toMatchObject({
      syncState: 'failed',
      syncError: 'Google is not answering',
    });

    account.mishaps.length = 0;
    await retryJobs();
    expect(await read()).toMatchObject({ syncState: 'synced', syncError: null });
  });

  test.each([400, 403])('a %i fails at once, and Retry sends it again', async (status) => {
    const account = await link(tom);
    account.mishaps.push(
      ...Array(status === 403 ? 2 : 1).fill({ on: 'POST', status, reason: 'forbidden' }),
    );
    const { read, change } = await book(tom);
    await server.runJobs();
    await retryJobs();
    expect(await read()).toMatchObject({
      syncState: 'failed',
      syncError: expect.stringMatching(/^Google refused/),
    });
    await change({ syncToCalendar: true });
    expect((await read()).syncState).toBe('synced');
  });

  test('a 409 or a 412 leads to another look, and what was added at Google survives', async () => {
    const account = await link(tom);
    const { change } = await book(tom);
    await server.runJobs();
    const [event] = account.liveEvents;
    account.mishaps.push(
      { on: 'GET', status: 404 },
      { on: 'PUT', meanwhile: () => account.store(event.id, { ...event, colorId: '5' }) },
    );
    await change({ place: 'The office' });
    expect(account.liveEvents).toMatchObject([
      { id: event.id, location: 'The office', colorId: '5' },
    ]);
  });

  test('a delete takes 410 as done, and 404 as done the second time', async () => {
    const account = await link(tom);
    const isNoted = async ({ id }) =>
      (
        await server.context.db
          .selectFrom('googleEvents')
          .selectAll()
          .where('appointmentId', '=', id)
          .execute()
      ).length > 0;
    const [gone, unknown] = [await book(tom), await book(tom)];
    await server.runJobs();
    account.store((await gone.read()).externalEventId, { status: 'cancelled' });
    account.events.delete((await unknown.read()).externalEventId);

    await tom.apply(edits.delete('appointment', gone.id), edits.delete('appointment', unknown.id));
    await server.runJobs();
    expect([await isNoted(gone), await isNoted(unknown)]).toEqual([false, true]);
    await retryJobs();
    expect(await isNoted(unknown)).toBe(false);
  });

  test('revoked access fails, and linking again catches up without a second event', async () => {
    const account = await link(tom);
    const [kept, dropped] = [await book(tom), await book(tom)];
    await server.runJobs();

    account.revoke();
    await kept.change({ place: 'The office' });
    expect(await kept.read()).toMatchObject({
      syncState: 'failed',
      syncError: expect.stringMatching(/Link the account again/),
    });
    expect((await tom.get('user', tom.id)).googleLinked).toBe(false);
    await dropped.change(edits.delete('appointment', dropped.id));

    await link(tom, account.email);
    await server.runJobs();
    expect(account.liveEvents).toMatchObject([
      { id: (await kept.read()).externalEventId, location: 'The office' },
    ]);
    expect(account.events.size).toBe(2);
  });

  test('the event follows a renamed customer and a reassigned request, and goes with a purge', async () => {
    const [toms, anns] = [await link(tom), await link(ann)];
    const { id, requestId, change } = await book(tom, slotIn(48 * HOUR));
    await server.runJobs();
    await change(
      edits.update('customer', (await tom.get('request', requestId)).customerId, {
        name: 'Maya Holt',
      }),
    );
    expect(toms.liveEvents).toMatchObject([{ summary: 'Appointment with Maya Holt' }]);

    await change(edits.update('request', requestId, { assigneeId: ann.id }));
    expect([toms.liveEvents.length, anns.liveEvents.length]).toEqual([0, 1]);

    await server.act(team.id, (deed) => deed.purge('appointment', id));
    await server.runJobs();
    expect(anns.liveEvents).toEqual([]);
  });
});

describe('the feed', () => {
  test('holds its owner’s appointments as iCalendar, until it is replaced or revoked', async () => {
    const place = `Flat 2; Çiçek Pasajı, ${'Beyoğlu '.repeat(12)}İstanbul`;
    const start = new Date(Date.now() + DAY).toISOString().slice(0, 10);
    const { id } = await book(lead, {
      place,
      startAt: `${start}T12:00:00+03:00`,
      endAt: `${start}T13:00:00+03:00`,
    });
    await book(lead, { outcome: 'cancelled' });

    const { feedUrl } = await lead.ok('/calendar/feed', {});
    const response = await fetch(feedUrl);
    expect(response.headers.get('content-type')).toMatch(/^text\/calendar/);
    const feed = await response.text();
    for (const line of feed.split('\r\n')) expect(Buffer.byteLength(line)).toBeLessThanOrEqual(75);
    const lines = feed.replaceAll('\r\n ', '').split('\r\n');
    expect(lines.filter((line) => line.startsWith('UID:'))).toEqual([`UID:${id}`]);
    expect(lines).toContain(`DTSTART:${start.replaceAll('-', '')}T090000Z`);
    expect(lines).toContain(`LOCATION:${place.replace(/[;,]/g, '\\$&')}`);

    const replaced = await lead.ok('/calendar/feed', {});
    expect([(await fetch(feedUrl)).status, (await fetch(replaced.feedUrl)).status]).toEqual([
      404, 200,
    ]);
    await lead.ok('/calendar/feed/revoke', {});
    expect((await fetch(replaced.feedUrl)).status).toBe(404);
  });
});

describe('leaving', () => {
  async function expectForgotten(person, leave) {
    const account = await link(person);
    await book(person);
    const { feedUrl } = await person.ok('/calendar/feed', {});
    await server.runJobs();
    expect(account.liveEvents).toHaveLength(1);

    await leave();
    expect((await fetch(feedUrl)).status).toBe(404);
    await server.runJobs();
    expect([account.liveEvents.length, account.refreshTokens.size]).toEqual([0, 0]);
    for (const table of ['googleLinks', 'googleEvents']) {
      expect(
        await server.context.db
          .selectFrom(table)
          .selectAll()
          .where('subject', '=', account.subject)
          .execute(),
      ).toEqual([]);
    }
  }

  test('a member who left loses their feed, events and link', async () => {
    await expectForgotten(ann, () =>
      lead.ok(`/members/${ann.id}/remove`, { successorId: lead.id }),
    );
    const [{ inviteCode }] = await lead.list('team');
    await ann.ok('/teams/join', { inviteCode });
    expect((await ann.get('user', ann.id)).googleLinked).toBe(false);
  });

  test('so does a user whose whole team is erased', async () => {
    const solo = await openOffice(server);
    await expectForgotten(solo.lead, () =>
      solo.lead.ok('/me/delete', { password: solo.lead.password }),
    );
  });
});
