import { openOffice } from '../support/Person';
import {
  button,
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

const entry = (page, name) => page.getByRole('article', { name, exact: true });
const choose = (scope, name) => scope.getByRole('radio', { name, exact: true }).click();

test('a set is answered during a call with no signal, and sums up the customer @both', async ({
  openAs,
  server,
}) => {
  const {
    lead,
    agents: [tom],
  } = await openOffice(server, ['Tom Agent']);
  const id = await tom.logRequest({ propertyType: 'flat', budgetMax: 300_000 });
  const page = await openAs(tom, `/requests/${id}`);
  await openTab(page, 'Q&A');
  await button(page, /^Buyer questions/).click();
  await goOffline(page);

  const finance = entry(page, 'Is your financing in place?');
  await choose(finance, 'Yes');
  await expect(finance.getByRole('radio', { name: 'Yes' })).toBeChecked();
  await expect(finance).toContainText(/Tom Agent · \w+, \d\d:\d\d/);

  const deposit = page.getByRole('textbox', { name: 'How much can you put down?' });
  await deposit.fill('plenty');
  await deposit.press('Enter');
  await expect(text(page, 'Enter a number')).toBeVisible();
  await deposit.fill('40k');
  await page.getByRole('textbox', { name: 'What can you not do without?' }).fill('A garden');
  await expect(deposit).toHaveValue('40,000');
  await openTab(page, 'History');
  await expect(entry(page, 'Question answered')).toHaveCount(3);

  await goOnline(page);
  await expect
    .poll(async () => (await lead.list('answer')).map(({ value }) => value).sort())
    .toEqual(['40000', 'A garden', 'yes']);

  await goTo(page, 'Customers');
  await button(page, 'Maya Collins').click();
  await openTab(page, 'Needs');
  await expect(region(page, 'Flat to buy')).toContainText('Up to £300,000');
  await expect(region(page, 'What they told us')).toContainText('A garden');
});

test('a lead builds and reorders a set, and duplicates it', async ({ openAs, server }) => {
  const { lead } = await openOffice(server);
  const page = await openAs(lead, '/question-sets');
  await button(page, 'New question set').click();
  await field(page, 'Name').fill('Viewing');
  await field(page, 'Question').fill('What stood out?');
  await button(page, 'Add a question').click();

  const second = page.getByRole('group', { name: 'Question 2' });
  await field(second, 'Question').fill('How was the price?');
  await choose(second, 'Choice');
  await field(second, 'Options').fill('Fair');
  await button(page, 'Save set').click();
  await expect(text(second, 'Give at least two options')).toBeVisible();
  await field(second, 'Options').fill('Fair\nToo high');
  await button(second, 'Move up').click();
  await button(page, 'Save set').click();

  await chooseFromMenu(page, button(entry(page, 'Viewing'), 'Set actions'), 'Duplicate');
  await button(page, 'Save set').click();
  await expect(entry(page, 'Viewing (copy)')).toContainText(
    '1. How was the price?2. What stood out?',
  );
});

test('answers are charted, lead to their requests, and outlive their question', async ({
  openAs,
  server,
}) => {
  const { lead } = await openOffice(server);
  const questions = [
    { id: 'rooms', text: 'How many rooms?', type: 'number' },
    { id: 'pets', text: 'Any pets?', type: 'yes_no' },
  ];
  const questionSetId = await lead.create('questionSet', { name: 'First call', questions });
  for (const [name, transactionType, given] of [
    ['Ana', 'rental', { rooms: '1', pets: 'yes' }],
    ['Ben', 'rental', { rooms: '2', pets: 'no' }],
    ['Cem', 'sale', { rooms: '6', pets: 'no' }],
  ]) {
    const requestId = await lead.logRequest({ customer: { name }, transactionType });
    for (const [questionId, value] of Object.entries(given))
      await lead.create('answer', { requestId, questionSetId, questionId, value });
  }

  const page = await openAs(lead, `/question-sets/${questionSetId}`);
  await expect(region(page, 'How many rooms?')).toContainText('Median2Range1 – 6');
  await button(page, 'Edit set').click();
  await field(page, 'Question').first().fill('How many bedrooms?');
  await chooseFromMenu(page, button(page, 'Question actions').last(), 'Remove');
  await button(page, 'Save set').click();

  await choose(page, 'Other');
  await expect(text(page, 'No answers in this period')).toBeVisible();
  await choose(page, 'Rental');
  await button(page, /^Yes: 1\s·\s50%/).click();
  await button(page.getByRole('dialog'), /^Ana/).click();
  await openTab(page, 'Q&A');
  await expect(entry(page, 'Any pets?')).toContainText(/Yes.*no longer asked/);
  await expect(entry(page, 'How many bedrooms?')).toContainText('asked as “How many rooms?”');
});
