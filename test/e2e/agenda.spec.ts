import { edits } from '@domain/sync/edits';
import { HOUR, toInstant } from '@domain/time';
import { newAddress, openOffice } from '../support/Person';
import {
  button,
  card,
  chooseFromMenu,
  expect,
  field,
  goOffline,
  goOnline,
  goTo,
  openTab,
  region,
  test,
  text,
} from './fixtures';

test('an appointment reaches Google Calendar, and offers Retry when Google refuses or is unlinked', async ({
  openAs,
  server,
}) => {
  const { lead } = await openOffice(server);
  await lead.logRequest();
  const account = server.google.account(newAddress('gmail'));
  const page = await openAs(lead, '/settings');
  async function bookOnceSettingsSay(linkState) {
    await goTo(page, 'Settings');
    await expect(text(page, linkState)).toBeVisible();
    await goTo(page, 'Requests');
    await button(page, /^Maya Collins/)
      .first()
      .click();
    await openTab(page, 'Appointments');
    await button(page, 'Add appointment').click();
  }

  await button(page, /^Google Calendar/).click();
  await button(page, 'Link Google account').click();
  await field(page, 'Google account').fill(account.email);
  await button(page, 'Allow').click();
  await expect(region(page, 'Google Calendar')).toContainText(account.email);

  await bookOnceSettingsSay('Google account linked');
  await expect(page.getByRole('switch', { name: 'Sync to Google Calendar' })).toBeChecked();
  await button(page, 'Save appointment').click();
  await expect(text(page, 'Synced to Google')).toBeVisible();
  expect(account.liveEvents).toMatchObject([{ summary: 'Appointment with Maya Collins' }]);

  account.mishaps.push({ on: 'PUT', status: 400, reason: 'invalid' });
  await chooseFromMenu(page, button(page, 'Appointment actions'), 'Edit');
  await field(page, 'Place').fill('12 Alma Road');
  await button(page, 'Save appointment').click();
  await expect(text(page, 'Google refused')).toBeVisible();
  await button(page, 'Retry').click();
  await expect(text(page, 'Synced to Google')).toBeVisible();
  expect(account.liveEvents).toMatchObject([{ location: '12 Alma Road' }]);

  await goTo(page, 'Settings');
  await button(page, /^Google Calendar/).click();
  await button(page, 'Unlink Google').click();
  await button(page.getByRole('dialog'), 'Unlink').click();
  await expect(button(page, 'Link Google account')).toBeVisible();

  await bookOnceSettingsSay('Link Google, or subscribe');
  await field(page, 'Place').fill('The office');
  await page.getByRole('switch', { name: 'Sync to Google Calendar' }).click();
  await button(page, 'Save appointment').click();
  const unsynced = page.getByRole('article').filter({ hasText: 'The office' });
  await expect(unsynced).toContainText('Sync failed');
  await expect(button(unsynced, 'Retry')).toBeVisible();
});

test('offline, an agent books round a clash and records how a viewing went', async ({
  openAs,
  server,
}) => {
  const { lead } = await openOffice(server);
  const requestId = await lead.logRequest({ customer: { name: 'Omar Haddad' } });
  const past = await lead.create('appointment', {
    requestId,
    startAt: toInstant(Date.now() - 30 * HOUR),
  });
  await lead.create('appointment', { requestId, startAt: '2040-01-10T10:00:00Z' });
  const page = await openAs(lead, `/requests/${await lead.logRequest()}`);
  await goOffline(page);

  await openTab(page, 'Appointments');
  await button(page, 'Add appointment').click();
  await field(page, 'Start date').fill('2040-01-10');
  await field(page, 'Start time').fill('10:30');
  await expect(field(page, 'End time')).toHaveValue('11:30');
  await expect(text(page, 'Omar Haddad, 10:00 – 11:00')).toBeVisible();
  await field(page, 'End time').fill('10:00');
  await button(page, 'Save appointment').click();
  await expect(text(page, 'The end must be after the start')).toBeVisible();
  await field(page, 'Start time').fill('11:00');
  await expect(text(page, 'Overlaps')).toBeHidden();
  await button(page, 'Save appointment').click();
  await expect(card(page, '10 Jan 2040, 11:00 – 12:00')).toBeVisible();
  await expect(text(page, 'Appointment set')).toBeVisible();

  await goTo(page, 'Home');
  await button(page, 'Record outcome with Omar Haddad').click();
  await field(page, 'Feedback').fill('Wants a second look');
  await button(page, 'Save outcome').click();
  await expect(region(page, 'Awaiting an outcome')).toContainText('All caught up');

  await goOnline(page);
  await expect
    .poll(() => lead.get('appointment', past))
    .toMatchObject({ outcome: 'held', feedback: 'Wants a second look' });
});

test('a lead reads the week the clocks change, books an empty slot and opens a request @both', async ({
  openAs,
  server,
  hasTouch,
}) => {
  const {
    lead,
    agents: [tom],
  } = await openOffice(server, ['Tom Agent']);
  const book = async (person, name, startAt) =>
    person.create('appointment', {
      requestId: await person.logRequest({ customer: { name } }),
      startAt,
    });
  await book(lead, 'Ingrid Holt', '2040-03-24T10:00:00Z');
  await book(lead, 'Omar Haddad', '2040-03-25T10:00:00+01:00');
  const mayas = await book(tom, 'Maya Collins', '2040-03-25T15:00:00+01:00');
  const page = await openAs(lead, '/calendar?view=month&day=2040-02-25');

  await button(page, 'Next month').click();
  await expect(button(page, /^Sunday 25 March, 2 appointments/)).toBeVisible();
  await openTab(page, 'Week');
  const boxesOf = (names) =>
    button(page, names).evaluateAll((blocks) =>
      blocks.map((block) => block.getBoundingClientRect().toJSON()),
    );
  const sunday = page.getByRole('group', { name: 'Sunday 25 March' });
  await expect(button(sunday, /^Omar/)).toBeInViewport({ ratio: 1 });
  const [ingrid, omar] = await boxesOf(/^(Ingrid|Omar)/);
  expect(omar.top).toBe(ingrid.top);

  await button(sunday, 'Book on Sunday 25 March').click({
    position: { x: 10, y: 12.6 * omar.height },
  });
  await expect(field(page, 'Start time')).toHaveValue('12:30');
  await button(page, 'Request: Choose').click();
  await button(page.getByRole('dialog', { name: 'Choose a request' }), /^Ingrid Holt/).click();
  await button(page, 'Save appointment').click();
  await expect(button(sunday, /^Ingrid Holt, 12:30 – 13:30/)).toBeVisible();

  const overOmars = { startAt: '2040-03-25T10:30:00+01:00', endAt: '2040-03-25T11:30:00+01:00' };
  await tom.apply(edits.update('appointment', mayas, overOmars));
  // A phone's week has no room for two abreast, and leads to their day.
  if (hasTouch) await button(sunday, '2 appointments').click();
  await expect(button(sunday, /^Maya Collins, 10:30/)).toBeVisible();
  const [left, right] = await boxesOf(/^(Omar|Maya)/);
  expect(right.left).toBeCloseTo(left.right, 0);

  await openTab(page, 'Day');
  await button(page, 'Filter by member').click();
  await button(page, 'Tom Agent').click();
  await expect(button(page, /^Omar/)).toBeHidden();
  await button(page, /^Maya Collins/).click();
  await expect(card(page, '25 Mar 2040, 10:30 – 11:30')).toBeVisible();
});

test('a lead assigns a task and shares its request, and the agent ticks it off offline', async ({
  openAs,
  server,
}) => {
  const {
    lead,
    agents: [tom],
  } = await openOffice(server, ['Tom Agent']);
  await lead.logRequest();
  await lead.create('task', {
    title: 'Return the keys',
    assigneeId: tom.id,
    dueAt: toInstant(Date.now() - HOUR),
  });
  const desk = await openAs(lead, '/tasks');

  await button(desk, 'New task').click();
  await button(desk, 'Save task').click();
  await expect(text(desk, 'Title required')).toBeVisible();
  await field(desk, 'Title').fill('Send the floor plan');
  await desk.getByRole('radio', { name: 'In a week' }).click();
  await button(desk, 'Request: No request').click();
  await button(desk, /^Maya Collins/).click();
  await button(desk, 'Assignee: Lena Lead').click();
  await button(desk, 'Tom Agent').click();
  await expect(
    desk.getByRole('switch', { name: 'Share the request with Tom Agent' }),
  ).toBeChecked();
  await button(desk, 'Save task').click();
  await openTab(desk, 'Assigned by me');
  const groups = desk.getByRole('heading', { level: 2 });
  await expect(groups).toHaveText(['Overdue · 1', 'Later · 1']);

  const phone = await openAs(tom);
  await button(region(phone, 'Open tasks'), /^Open request: Maya Collins/).click();
  await goOffline(phone);
  const tick = phone.getByRole('checkbox', { name: 'Send the floor plan' });
  await tick.click();
  await goOnline(phone);
  await expect(groups).toHaveText(['Overdue · 1', 'Done · 1']);
  await tick.click();
  await expect(groups).toHaveText(['Overdue · 1', 'Later · 1']);
});
