import { edits } from '@domain/sync/edits';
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
  statusChip,
  test,
  text,
} from './fixtures';

test('a win adds 30 points on every device, and reverting it removes them @both', async ({
  openAs,
  server,
}) => {
  const {
    team,
    lead,
    agents: [tom],
  } = await openOffice(server, ['Tom Agent']);
  const desk = await openAs(lead, `/requests/${await tom.logRequest()}`);
  const page = await openAs(tom);
  const rank = region(page, 'League rank');
  await expect(rank).toContainText('1st of 2');
  await button(rank, 'See table').click();

  await chooseFromMenu(desk, statusChip(desk), 'Won');
  await button(page, '1 Tom Agent (you) Bronze 32 points').click();
  await expect(page.getByRole('dialog')).toContainText(/68 points to Silver.*Won1 × 30 points/);
  await button(page, 'Close').click();

  await chooseFromMenu(desk, statusChip(desk), 'Contacted');
  await expect(button(page, '1 Tom Agent (you) Bronze 2 points')).toBeVisible();

  await goOffline(page);
  await goTo(page, 'Home');
  await expect(rank).toContainText('98 points to Silver');
  await goOnline(page);
  await lead.apply(edits.update('team', team.id, { leagueEnabled: false }));
  await expect(text(page, 'League')).toHaveCount(0);
});

test('a campaign’s win is closed, sells its listing and shows what it cost', async ({
  openAs,
  server,
}) => {
  const { lead } = await openOffice(server);
  const page = await openAs(lead, '/campaigns');
  await button(page, 'Add a campaign').click();
  await field(page, 'Name').fill('Spring leaflets');
  await field(page, 'Cost').fill('1.2k');
  await button(page, 'Save').click();
  await openTab(page, 'Sources');
  await button(page, 'New source').click();
  await field(page, 'Name').fill('HomeFinder');
  await button(page, 'Save').click();

  await expect.poll(() => lead.list('source')).toHaveLength(1);
  const { campaign, source } = (await lead.pull()).records;
  const listingId = await lead.create('listing', {
    title: 'Quay flat',
    transactionType: 'sale',
    price: 300_000,
  });
  await lead.logRequest({
    listingId,
    campaignId: campaign[0].id,
    source: 'portal',
    sourceId: source[0].id,
  });
  await chooseFromMenu(page, button(page, 'Actions for HomeFinder'), 'Retire');

  await goTo(page, 'Requests');
  await button(page, 'Maya Collins').click();
  await chooseFromMenu(page, statusChip(page), 'Won');
  await button(page, 'Record').click();
  await button(page, 'Charge 1.5%').click();
  await button(page, 'Save').click();
  await expect(region(page, 'Closing')).toContainText(/£300,000.*£4,500/);
  await expect.poll(async () => (await lead.get('listing', listingId)).status).toBe('sold');

  await goTo(page, 'Performance');
  await openTab(page, 'Campaigns');
  await expect(
    button(page.getByRole('row', { name: 'Spring leaflets' }), '£1,200 Cost per win'),
  ).toBeVisible();
  await openTab(page, 'Sources');
  await expect(
    button(page.getByRole('row', { name: 'HomeFinder' }), '£4,500 Commission'),
  ).toBeVisible();
});

test('a lead compares members and opens what lies behind a figure; an agent sees their own', async ({
  openAs,
  server,
}) => {
  const {
    lead,
    agents: [tom],
  } = await openOffice(server, ['Tom Agent']);
  await tom.logRequest({ status: 'won', customer: { name: 'Ana Silva' } });
  await lead.logRequest({ sharedWith: [tom.id] });
  await lead.logRequest({ status: 'lost', lostReason: 'Over budget' });

  const own = await openAs(tom, `/performance?member=${lead.id}`);
  await expect(button(own, /^100% Conversion/)).toBeVisible();
  await expect(own.getByRole('tab', { name: 'Members' })).toBeHidden();

  const page = await openAs(lead, '/performance');
  await expect(button(page, '3 Requests Up from 0')).toBeVisible();
  await expect(button(page, /^Over budget: 1/)).toBeVisible();
  await openTab(page, 'Members');
  await expect(page.getByRole('rowheader')).toContainText(['Tom Agent', 'Lena Lead']);
  await button(page, 'Sort by: Wins').click();
  await button(page, 'Requests').click();
  await expect(page.getByRole('rowheader')).toContainText(['Lena Lead', 'Tom Agent']);
  await button(page, '1 Wins').click();
  await button(page.getByRole('dialog'), /^Ana Silva/).click();
  await expect(statusChip(page)).toHaveAccessibleName('Status: Won');

  await page.goBack();
  await openTab(page, 'Overview');
  await page.getByRole('radio', { name: 'Custom' }).click();
  await field(page, 'Last day').fill('2020-01-31');
  await expect(text(page, 'This cannot be before the first day')).toBeVisible();
  await field(page, 'First day').fill('2020-01-01');
  await button(page, 'Show this period').click();
  await expect(text(page, 'Nothing happened in this period')).toBeVisible();
});
