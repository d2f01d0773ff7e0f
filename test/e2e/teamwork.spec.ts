import { edits } from '@domain/sync/edits';
import { openOffice } from '../support/Person';
import {
  button,
  card,
  chooseFromMenu,
  dialog,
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

async function middleOf(locator) {
  const { x, y, width } = await locator.boundingBox();
  return { x: x + width / 2, y: y + 40 };
}

/** Picks a card up, by a held finger or by the mouse, and gives the means to move and drop it. */
async function pickUp(page, locator, hasTouch) {
  await locator.hover();
  const from = await middleOf(locator);
  if (!hasTouch) {
    await page.mouse.move(from.x, from.y);
    await page.mouse.down();
    return {
      moveTo: ({ x, y }) => page.mouse.move(x, y, { steps: 8 }),
      drop: () => page.mouse.up(),
    };
  }
  const devtools = await page.context().newCDPSession(page);
  const touch = (type, ...touchPoints) =>
    devtools.send('Input.dispatchTouchEvent', { type, touchPoints });
  await touch('touchStart', from);
  await page.locator('[aria-hidden] article').filter({ visible: true }).waitFor();
  async function moveTo({ x, y }) {
    await touch('touchMove', { x: (from.x + x) / 2, y });
    await touch('touchMove', { x, y });
  }
  return { moveTo, drop: () => touch('touchEnd') };
}

test('a card is dragged across the board, and Lost asks why @both', async ({
  openAs,
  server,
  hasTouch,
}) => {
  const { lead } = await openOffice(server);
  const id = await lead.logRequest({ budgetMax: 300_000 });
  await lead.logRequest({ customer: { name: 'Sara Lind' }, budgetMax: 200_000, currency: 'EUR' });
  const page = await openAs(lead, '/requests/board');
  const column = (name) => region(page, name);
  await expect(column('New')).toContainText('2 requests · €200k · £300k');

  await chooseFromMenu(page, button(card(page, 'Sara Lind'), 'Status: New'), 'Offer');
  await expect(column('Offer')).toContainText('1 request · €200k');

  const hand = await pickUp(page, card(page, 'Maya Collins'), hasTouch);
  if (hasTouch) await hand.moveTo({ x: page.viewportSize().width - 10, y: 400 });
  else await hand.moveTo(await middleOf(column('Lost')));
  await expect(column('Lost')).toContainText('Drop here');
  await hand.drop();
  await page.getByRole('radio', { name: 'Over budget' }).click();
  await button(page, 'Mark as lost').click();
  await expect
    .poll(() => lead.get('request', id))
    .toMatchObject({ status: 'lost', lostReason: 'Over budget' });

  await button(column('Lost'), 'Maya Collins').click();
  await expect(page).toHaveURL(new RegExp(id));
});

test('a selection is assigned and shared, and a removed agent’s work passes on', async ({
  openAs,
  server,
}) => {
  const {
    team,
    lead,
    agents: [tom, eve],
  } = await openOffice(server, ['Tom Agent', 'Eve Agent']);
  for (const name of ['Ann Ash', 'Bob Birch', 'Cy Cedar'])
    await lead.logRequest({ customer: { name } });
  const [page, toms] = await Promise.all([openAs(lead, '/requests'), openAs(tom, '/requests')]);

  await button(page, 'Ann Ash').click({ delay: 700 });
  await page.getByRole('checkbox', { name: 'Bob Birch' }).click();
  await button(page, 'Assign').click();
  await page.getByRole('radio', { name: 'Tom Agent' }).click();
  await button(dialog(page), 'Assign').click();
  await expect(toms.getByRole('article')).toHaveText([/Bob/, /Ann/]);

  await chooseFromMenu(page, button(page, 'More actions'), 'Select');
  await button(page, 'Select all').click();
  await button(page, 'Share').click();
  await page.getByRole('checkbox', { name: 'Tom Agent' }).click();
  await button(page, 'Save').click();
  await expect(card(toms, 'Cy Cedar')).toBeVisible();

  await button(page, 'Cy Cedar').click();
  await chooseFromMenu(page, button(page, 'Request actions'), 'Share');
  await page.getByRole('checkbox', { name: 'Tom Agent', checked: true }).click();
  await button(page, 'Save').click();
  await expect(card(toms, 'Cy Cedar')).toBeHidden();

  // His sheet is still open when he loses the team.
  await button(toms, 'Filters').click();
  await goTo(page, 'Team');
  await expect(text(page, team.inviteCode)).toBeVisible();
  await button(page, /^Tom Agent 2 open requests/).click();
  await button(page, 'Remove from team').click();
  await expect(dialog(page)).toContainText('2 requests');
  await button(page, /^Who takes over/).click();
  await button(dialog(page), /^Eve Agent/).click();
  await button(page, 'Hand over and remove').click();

  await expect(text(toms, 'You are no longer in your team')).toBeVisible();
  await expect
    .poll(async () => JSON.stringify(await toms.context().storageState({ indexedDB: true })))
    .not.toContain('Ann Ash');
  await expect(button(page, /^Eve Agent 2 open requests/)).toBeVisible();
  await expect(text(page, team.inviteCode)).toBeHidden();
  expect(await eve.list('request')).toHaveLength(2);
});

test('edits from two open forms both stand, and refused ones are discarded or mended', async ({
  openAs,
  server,
}) => {
  const {
    lead,
    agents: [tom],
  } = await openOffice(server, ['Tom Agent']);
  const id = await tom.logRequest({ budgetMax: 500_000 });
  const [leads, page] = await Promise.all(
    [lead, tom].map((person) => openAs(person, `/requests/${id}/edit`)),
  );

  await field(page, 'Description').fill('Needs a garden');
  await field(leads, 'Target area').fill('Clifton');
  await button(leads, 'Save request').click();
  await expect.poll(() => tom.get('request', id)).toMatchObject({ targetArea: 'Clifton' });
  await button(page, 'Save request').click();
  for (const each of [leads, page])
    await expect(region(each, 'Looking for')).toContainText(/Clifton.*Needs a garden/);

  await goOffline(page);
  for (const amount of ['450k', '400k']) {
    await button(page, 'Edit request').click();
    await field(page, 'Minimum budget').fill(amount);
    await button(page, 'Save request').click();
  }
  await lead.apply(edits.update('request', id, { budgetMax: 300_000 }));
  await goOnline(page);
  await button(page, /^2 changes not saved/).click();
  await button(page, 'Discard').first().click();
  await button(dialog(page), 'Discard').click();
  await expect(card(page, 'Minimum budget cannot be above')).toHaveText([/£400,000/]);

  await button(page, 'Fix').click();
  await field(page, 'Minimum budget').fill('250k');
  await button(page, 'Save and resend').click();
  await expect(text(page, 'All changes sent')).toBeVisible();
  await expect(text(leads, '£250k – £300k')).toBeVisible();
});

test('a request for a customer deleted meanwhile is kept, with its note, until they are restored', async ({
  openAs,
  server,
}) => {
  const { lead } = await openOffice(server);
  const customerId = await lead.create('customer', { name: 'Maya Collins' });
  const page = await openAs(lead, `/requests/new?customerId=${customerId}`);

  await goOffline(page);
  await page.getByRole('radio', { name: 'Rental' }).click();
  await button(page, 'Save request').click();
  await openTab(page, 'Notes');
  await field(page, 'New note').fill('Has a dog');
  await button(page, 'Add note').click();
  await goTo(page, 'Settings');
  await button(page, /^Sign out/).click();
  await expect(dialog(page)).toContainText('2 changes not sent');
  await button(page, 'Stay signed in').click();

  await lead.apply(edits.delete('customer', customerId));
  await button(page, 'Sync 2 changes waiting').click();
  await goOnline(page);
  await expect(card(page, 'This customer was deleted')).toContainText(
    /1 change depends on it.*Has a dog/,
  );

  await button(page, 'Back').click();
  await button(page, /^Recently deleted/).click();
  await expect(card(page, 'Maya Collins')).toContainText('30 days left');
  await button(page, 'Restore').click();
  await button(page, /^2 changes not saved/).click();
  await button(page, 'Retry').click();
  await expect(text(page, 'All changes sent')).toBeVisible();
  expect(await lead.list('note')).toMatchObject([{ text: 'Has a dog', deletedAt: null }]);
});
