import { openOffice } from '../support/Person';
import { button, card, expect, goOffline, test, text } from './fixtures';

test('everything an agent may see is found offline, by keyboard @desktop', async ({
  openAs,
  server,
}) => {
  const { lead, agents } = await openOffice(server, ['Ben Agent']);
  const [ben] = agents;
  const noteOn = (parentId, words) => ({ parentType: 'request', parentId, text: words });
  const customer = { name: 'José Weiß', phones: ['+447700900123'] };
  const requestId = await ben.logRequest({ customer, targetArea: 'Kadıköy' });
  await ben.create(
    'note',
    noteOn(requestId, 'Spoke for an hour, and he would rather be in Kadıköy itself'),
  );
  await ben.create('project', { name: 'Kadıköy Wharf' });
  await ben.create('listing', {
    title: 'Loft',
    addressText: 'Kadıköy',
    price: 250_000,
    propertyType: 'flat',
    transactionType: 'sale',
  });
  await lead.create(
    'note',
    noteOn(await lead.logRequest({ targetArea: 'Kadıköy' }), 'Kadıköy, in secret'),
  );
  const page = await openAs(ben, '/customers');
  await goOffline(page);
  const options = page.getByRole('option');

  await page.keyboard.press('ControlOrMeta+k');
  await page.getByRole('searchbox').pressSequentially('kadikoy');
  await expect(options).toHaveText([
    /José Weiß/,
    /Loft/,
    /Kadıköy Wharf/,
    /…would rather be in Kadıköy/,
  ]);
  await page.keyboard.press('ArrowUp');
  await page.keyboard.press('Enter');
  await expect(card(page, 'Note by Ben Agent')).toBeVisible();

  await button(page.getByRole('navigation'), /^Search/).click();
  await expect(options).toHaveText([/Spoke for an hour/]);
  await expect(page.getByRole('searchbox')).toBeFocused();
  await page.keyboard.type('secret');
  await expect(text(page, 'Nothing matches')).toBeVisible();
  await page.getByRole('searchbox').fill('(07700) 900-1');
  await page.keyboard.press('Enter');
  await expect(page).toHaveURL(/\/customers\/./);
});
