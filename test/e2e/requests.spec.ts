import { openOffice } from '../support/Person';
import {
  button,
  card,
  chooseFromMenu,
  expect,
  field,
  goTo,
  openTab,
  region,
  statusChip,
  test,
  text,
} from './fixtures';

test('an inquiry is logged in four taps and a second browser follows it live @both', async ({
  openAs,
  server,
}) => {
  const {
    lead,
    agents: [agent],
  } = await openOffice(server, ['Tom Agent']);
  const page = await openAs(agent, '/requests');
  const watcher = await openAs(lead, '/requests');

  await button(page, 'New request').click();
  await expect(field(page, 'Customer name')).toBeFocused();
  await page.keyboard.type('José Álvarez');
  await field(page, 'Phone').fill('07700 900123');
  await page.getByRole('radio', { name: 'Rental' }).click();
  await button(page, 'Save request').click();
  await expect(text(page, '+44 7700 900123')).toBeVisible();

  await button(watcher, 'José Álvarez').click();
  await chooseFromMenu(page, statusChip(page), 'Contacted');
  await expect(statusChip(page)).toHaveAccessibleName('Status: Contacted');
  await expect(statusChip(watcher)).toHaveAccessibleName('Status: Contacted');

  await openTab(page, 'Notes');
  await field(page, 'New note').fill('Wants a balcony');
  await button(page, 'Add note').click();

  await openTab(watcher, 'History');
  await expect(card(watcher, 'Status changed from New to Contacted')).toContainText(
    /Tom Agent · \w+, \d\d:\d\d/,
  );
  await expect(card(watcher, 'Note added')).toContainText('Wants a balcony');
});

test('a request cannot be lost without a reason @both', async ({ openAs, server }) => {
  const { lead } = await openOffice(server);
  const page = await openAs(lead, `/requests/${await lead.logRequest()}`);

  await chooseFromMenu(page, statusChip(page), 'Lost');
  await field(page, 'Reason').fill('   ');
  await button(page, 'Mark as lost').click();
  await expect(text(page, 'Reason required')).toBeVisible();
  await expect(statusChip(page)).toHaveAccessibleName('Status: New');

  await page.getByRole('radio', { name: 'Over budget' }).click();
  await button(page, 'Mark as lost').click();
  await expect(statusChip(page)).toHaveAccessibleName('Status: Lost');
  await expect(region(page, 'Handling')).toContainText('Over budget');
});

test('a budget in the wrong order is refused, and leaving the form asks first @both', async ({
  openAs,
  server,
}) => {
  const { lead } = await openOffice(server);
  const page = await openAs(lead, '/requests');
  await button(page, 'New request').click();
  await button(page, 'Save request').click();
  await expect(text(page, 'Customer required')).toBeVisible();
  await expect(text(page, 'Transaction type required')).toBeVisible();

  await field(page, 'Customer name').fill('Sara Lind');
  await page.getByRole('radio', { name: 'Sale' }).click();
  await field(page, 'Minimum budget').fill('500000');
  await field(page, 'Maximum budget').fill('300k');
  await expect(text(page, '£300,000')).toBeVisible();
  await button(page, 'Save request').click();
  await expect(text(page, 'Minimum budget cannot be above the maximum')).toBeVisible();

  await page.evaluate(() => history.back());
  await button(page, 'Keep editing').click();
  await expect(field(page, 'Customer name')).toHaveValue('Sara Lind');
  await expect(page).toHaveURL(/\/requests\/new$/);
  await button(page, 'Back').click();
  await button(page, 'Discard').click();
  await expect(text(page, 'No requests yet — add your first')).toBeVisible();
  await goTo(page, 'Customers');
  await expect(text(page, 'No customers yet')).toBeVisible();
});

test('a corrected note keeps its earlier wording, and a draft outlasts a change of tab', async ({
  openAs,
  server,
}) => {
  const { lead } = await openOffice(server);
  const parentId = await lead.logRequest();
  await lead.create('note', { parentType: 'request', parentId, text: 'Two bedrooms' });
  const page = await openAs(lead, `/requests/${parentId}?tab=notes`);

  await chooseFromMenu(page, button(page, 'Note actions'), 'Correct');
  await field(page, 'Wording').fill('Three bedrooms');
  await button(page, 'Save').click();
  await chooseFromMenu(page, button(page, 'Note actions'), 'Note history');
  await expect(page.getByRole('dialog')).toContainText(/Three bedrooms.*Two bedrooms/);
  await page.keyboard.press('Escape');

  await field(page, 'New note').fill('And a garden');
  await openTab(page, 'Overview');
  await openTab(page, 'Notes');
  await expect(field(page, 'New note')).toHaveValue('And a garden');
  await button(page, 'Add note').click();
  await expect(card(page, 'Note by')).toContainText(['And a garden', 'Three bedrooms']);
});

test('the list narrows by counter, filter and search', async ({ openAs, server }) => {
  const { lead } = await openOffice(server, [], { country: 'TR' });
  await lead.logRequest({
    customer: { name: 'José Weiß', phones: ['+905321234567'] },
    targetArea: 'Kadıköy',
  });
  await lead.logRequest({
    customer: { name: 'Łukasz Nowak' },
    transactionType: 'rental',
    status: 'offer',
  });
  const page = await openAs(lead, '/requests');
  const cards = page.getByRole('article');

  await button(page, '1 Offer').click();
  await expect(cards).toHaveText([/Łukasz/]);
  await button(page, 'Filters, 1 on').click();
  await button(page, 'Reset').click();
  await page.getByRole('checkbox', { name: 'Sale' }).click();
  await expect(cards).toHaveText([/José/]);
  await button(page, 'Reset').click();
  await button(page, 'Show results').click();

  await button(page, 'Search requests').click();
  for (const [query, found] of [
    ['weiss kadikoy', /José/],
    ['lukasz', /Łukasz/],
    ['(0532) 123-45', /José/],
  ]) {
    await page.getByRole('searchbox').fill(query);
    await expect(cards).toHaveText([found]);
  }
  await page.getByRole('searchbox').fill('nobody');
  await expect(text(page, 'No requests match')).toBeVisible();
});
