import { DAY } from '@domain/time';
import { openOffice } from '../support/Person';
import {
  button,
  card,
  expect,
  field,
  goOffline,
  goOnline,
  openTab,
  region,
  test,
  text,
} from './fixtures';

/** Chromium would ask which app to open, in a window that no test can answer. */
const interceptDialling = (page) =>
  page.evaluate(() => {
    const note = (event) => {
      event.preventDefault();
      window.dialled = event.destination.url;
    };
    navigation.addEventListener('navigate', note, { once: true });
  });

test('a web inquiry reaches the next agent, whose call puts it on tomorrow’s list', async ({
  page: visitor,
  openAs,
  server,
}) => {
  const {
    lead,
    agents: [agent],
  } = await openOffice(server, ['Tom Agent']);
  const office = await openAs(lead, '/team/intake');
  await office.getByRole('switch', { name: 'Take inquiries from the web' }).click();
  const link = await text(office, /\/inquiry\//).innerText();
  await Promise.all([
    office.waitForResponse('**/api/sync'),
    office.getByRole('switch', { name: 'Lena Lead' }).click(),
  ]);
  const home = await openAs(agent);

  const name = '<b>Ana</b> "Visitor"';
  await visitor.goto(link);
  await field(visitor, 'Your name').fill(name);
  await field(visitor, 'Phone').fill('12');
  await button(visitor, 'Send inquiry').click();
  await expect(field(visitor, 'Phone')).toHaveAccessibleDescription('Enter a valid phone number');
  await expect(field(visitor, 'Your name')).toHaveValue(name);
  await field(visitor, 'Phone').fill('07700 900123');
  await button(visitor, 'Send inquiry').click();
  await expect(text(visitor, 'Thank you')).toBeVisible();

  await expect(home.getByRole('group', { name: 'New requests' })).toContainText(name);
  // Far from midnight, so that tomorrow is the same day for the call and for the check.
  const noon = new Date().setUTCHours(12, 0, 0, 0);
  await home.clock.setFixedTime(noon);
  await goOffline(home);
  await interceptDialling(home);
  await button(home, `Call ${name}`).click();
  await expect.poll(() => home.evaluate('dialled')).toBe('tel:+447700900123');
  await home.getByRole('radio', { name: 'No answer' }).click();
  await button(home, 'Log call').click();
  await expect(text(home, 'nobody to call')).toBeVisible();

  await goOnline(home);
  await home.clock.setFixedTime(noon + DAY);
  await home.reload();
  await home.getByRole('group', { name: 'Due today' }).getByText(name).click();
  await openTab(home, 'History');
  await expect(card(home, 'Call logged')).toContainText('no answer');

  await button(home, 'Customer').click();
  await button(home, 'Edit customer').click();
  await home.getByRole('switch', { name: 'Do not contact' }).click();
  await button(home, 'Save customer').click();
  await expect(region(home, 'Summary')).toContainText('Do not contact');
  await home.getByRole('link', { name: 'Home' }).click();
  await expect(text(home, 'nobody to call')).toBeVisible();
});
