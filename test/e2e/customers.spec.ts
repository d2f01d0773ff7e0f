import { openOffice } from '../support/Person';
import { button, card, expect, field, goOffline, goTo, openTab, test, text } from './fixtures';

test('a customer and a note added offline reach a second browser on reconnecting @both', async ({
  openAs,
  server,
}) => {
  const {
    lead,
    agents: [agent],
  } = await openOffice(server, ['Tom Agent']);
  const page = await openAs(agent);
  const watcher = await openAs(lead, '/customers');
  await goOffline(page);

  await goTo(page, 'Customers');
  await button(page, 'New customer').click();
  await field(page, 'Name').fill('Ingrid Holt');
  await button(page, 'Save customer').click();
  await openTab(page, 'Notes');
  await field(page, 'New note').fill('Met at the open day');
  await button(page, 'Add note').click();
  const note = card(page, 'Note by Tom Agent');
  await expect(note.getByRole('img', { name: 'Waiting to sync' })).toBeVisible();
  await expect(text(watcher, 'No customers yet')).toBeVisible();

  await page.context().setOffline(false);
  await button(watcher, 'Ingrid Holt').click({ timeout: 10_000 });
  await openTab(watcher, 'Notes');
  await expect(text(watcher, 'Met at the open day')).toBeVisible();
  await expect(note.getByRole('img', { name: 'Waiting to sync' })).toBeHidden();
});

test('a known phone, however it is typed, offers the existing customer @both', async ({
  openAs,
  server,
}) => {
  const { lead } = await openOffice(server);
  await lead.create('customer', { name: 'Omar Haddad', phones: ['+447700900123'] });
  const page = await openAs(lead, '/customers/new');

  await field(page, 'Name').fill('Leila Haddad');
  await field(page, 'Phone').fill('123');
  await button(page, 'Save customer').click();
  await expect(text(page, 'Enter a valid phone number')).toBeVisible();

  await field(page, 'Phone').fill('(07700) 900-123');
  await button(page, 'Save customer').click();
  await button(page.getByRole('dialog', { name: 'Customer exists — open?' }), 'Open').click();
  await expect(page.getByRole('heading', { name: 'Omar Haddad' })).toBeVisible();

  await button(page, 'Back').click();
  await button(page, 'Save customer').click();
  await button(page, 'Different person').click();
  await expect(page.getByRole('heading', { name: 'Leila Haddad' })).toBeVisible();
});

test('a customer’s page shows an agent only their own requests and history', async ({
  openAs,
  server,
}) => {
  const {
    lead,
    agents: [agent],
  } = await openOffice(server, ['Tom Agent']);
  const customerId = await lead.create('customer', { name: 'Omar Haddad' });
  await lead.create('request', { customerId, transactionType: 'sale', targetArea: 'Clifton' });
  const page = await openAs(agent, '/requests/new');

  await field(page, 'Customer name').fill('omar');
  await button(page, /^Omar Haddad/).click();
  await page.getByRole('radio', { name: 'Rental' }).click();
  await field(page, 'Target area').fill('Easton');
  await button(page, 'Save request').click();
  await button(page, 'Customer').click();

  await expect(page.getByRole('article')).toHaveText([/Easton/]);
  await openTab(page, 'History');
  await expect(page.getByRole('article')).toHaveText([/Easton.*Request created/, /Customer added/]);
});
