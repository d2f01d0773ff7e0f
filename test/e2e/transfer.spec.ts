import { readFile } from 'node:fs/promises';
import { openOffice } from '../support/Person';
import {
  button,
  card,
  chooseFile,
  chooseFromMenu,
  expect,
  field,
  goOffline,
  goOnline,
  openTab,
  test,
  text,
} from './fixtures';

async function downloadedBy(page, action) {
  const [download] = await Promise.all([page.waitForEvent('download'), action()]);
  return readFile(await download.path(), 'utf8');
}

test('a lead maps a column, imports, takes the problem rows and undoes it all @both', async ({
  openAs,
  server,
}) => {
  const { lead } = await openOffice(server);
  const page = await openAs(lead, '/customers');
  await button(page, 'Import from a file').click();

  await chooseFile(page, 'brochure.pdf', '%PDF-1.7');
  await expect(text(page, 'This is not a CSV, Excel (.xlsx) or vCard file')).toBeVisible();
  await button(page, 'Start again').click();

  await chooseFile(
    page,
    'book.csv',
    'Name;Ring on;Notes\nAnn Lee;07700 900123\nBob Ray;12\n;;Who was this?',
  );
  await button(page, 'Ring on: Keep in a note').click();
  await button(page.getByRole('dialog'), 'Phones').click();
  await openTab(page, 'Problems');
  await expect(text(page, '“12” is not a usable phone number')).toBeVisible();
  await button(page, 'Import 2 customers').click();

  const problems = await downloadedBy(page, () => button(page, 'Download problem rows').click());
  expect(problems).toContain('Who was this?,Name required');
  await button(page, 'See customers').click();
  await expect(card(page, 'Ann Lee')).toContainText('+44 7700 900123');

  await chooseFromMenu(page, button(page, 'More actions'), 'Import');
  await button(page, 'Undo: book.csv').click();
  await button(page, 'Undo import').click();
  await expect(text(page, '2 removed')).toBeVisible();
  await page.goBack();
  await expect(text(page, 'No customers yet')).toBeVisible();
});

test('what a file of requests leaves open is asked before importing', async ({
  openAs,
  server,
}) => {
  const { lead } = await openOffice(server);
  const page = await openAs(lead, '/import?kind=request');
  await chooseFile(page, 'leads.csv', 'Client,Date,Budget\nAnn Lee,03/02/2024,900');
  await expect(button(page, 'Import')).toBeDisabled();
  await page.getByRole('radio', { name: 'Rental' }).click();
  await page.getByRole('radio', { name: '3 February 2024' }).click();
  await expect(button(page, 'Import 1 request')).toBeEnabled();
  await button(page, 'Import 1 request').click();
  await expect(text(page, '1 request imported')).toBeVisible();
  expect(await lead.list('request')).toMatchObject([
    { transactionType: 'rental', createdAt: '2024-02-03T09:00:00.000Z' },
  ]);
});

test('an agent exports their own part of a searched list, and a vCard', async ({
  openAs,
  server,
}) => {
  const {
    lead,
    agents: [tom],
  } = await openOffice(server, ['Tom Agent']);
  await lead.create('customer', { name: 'Cy Lee' });
  await tom.create('customer', { name: 'Bob Ray' });
  await tom.create('customer', { name: 'Ann Lee', phones: ['+447700900123'] });
  const page = await openAs(tom, '/customers');

  await button(page, 'Search customers').click();
  await field(page, 'Search customers').fill('lee');
  await expect(page.getByRole('article')).toHaveCount(2);
  await chooseFromMenu(page, button(page, 'More actions'), 'Export');
  const csv = await downloadedBy(page, () => button(page, /^CSV/).click());
  expect(csv.match(/Ann|Bob|Cy/g)).toEqual(['Ann']);

  await button(page, 'Ann Lee').click();
  const card = await downloadedBy(page, () =>
    chooseFromMenu(page, button(page, 'Customer actions'), 'Export as vCard'),
  );
  expect(card).toContain('TEL;TYPE=VOICE:+447700900123');
});

test('duplicates are told apart and merged offline', async ({ openAs, server }) => {
  const { lead } = await openOffice(server);
  const phones = ['+447700900123'];
  const requestId = await lead.logRequest({
    customer: { name: 'A. Lee', phones, tags: ['Investor'] },
  });
  const survivorId = await lead.create('customer', { name: 'Ann Lee', phones });
  for (const name of ['Bob Ray', 'Sue Ray'])
    await lead.create('customer', { name, email: 'rays@example.com' });
  const page = await openAs(lead, '/customers');
  await chooseFromMenu(page, button(page, 'More actions'), 'Duplicates');
  await expect(text(page, '2 likely pairs')).toBeVisible();
  await goOffline(page);

  await button(card(page, /Ray and/), 'Compare').click();
  await button(page, 'Different people').click();
  await expect(text(page, '1 likely pair')).toBeVisible();
  await button(page, 'Compare').click();
  await page.getByRole('radio', { name: 'Ann Lee' }).click();
  await button(page, 'Merge').click();
  await expect(text(page, 'No duplicates')).toBeVisible();

  await goOnline(page);
  await expect.poll(async () => (await lead.get('request', requestId)).customerId).toBe(survivorId);
  expect(await lead.get('customer', survivorId)).toMatchObject({ tags: ['Investor'] });
});
