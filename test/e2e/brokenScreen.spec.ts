import { openOffice } from '../support/Person';
import { audit } from './audit';
import { button, expect, field, goOffline, goTo, test, text } from './fixtures';

test('a screen that fails leaves the way open, and unsent changes still sync @both', async ({
  openAs,
  server,
}) => {
  const { lead } = await openOffice(server);
  const page = await openAs(lead, '/customers/new');
  await goOffline(page);
  await field(page, 'Name').fill('Quentin Queued');
  await button(page, 'Save customer').click();
  await expect(page).toHaveTitle(/^Quentin Queued/);

  // Every list writes its count with this. On a wide screen a list is part of the app's frame.
  const mend = await page.evaluateHandle(() => {
    const { toLocaleString } = Number.prototype;
    Object.assign(Number.prototype, { toLocaleString: null });
    return () => Object.assign(Number.prototype, { toLocaleString });
  });
  await goTo(page, 'Requests');
  await expect(page).toHaveTitle('Something went wrong · Keyturn');
  await mend.evaluate((restore) => void restore());
  await audit(page, 'error');

  await page.context().setOffline(false);
  await expect.poll(() => lead.list('customer')).toMatchObject([{ name: 'Quentin Queued' }]);

  await button(page, 'Try again').click();
  await goTo(page, 'Customers');
  await expect(text(page, 'Quentin Queued').first()).toBeVisible();
});
