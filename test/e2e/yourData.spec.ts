import { readFile } from 'node:fs/promises';
import { restoreBackup } from '@server/features/backups/restoreBackup';
import { writeBackup } from '@server/features/backups/writeBackup';
import { realServices } from '@server/realServices';
import { readSettings } from '@server/settings';
import { signIn } from '../support/browser';
import { openOffice, PASSWORD, Person, takeCode } from '../support/Person';
import { prepareHost, startServer } from '../support/server';
import {
  button,
  chooseFromMenu,
  expect,
  field,
  openTab,
  region,
  test,
  text,
  WEB_ROOT,
} from './fixtures';

const row = (page, name) => page.getByRole('button', { name: new RegExp(name) });

test('a lead shuts out a lost device and changes their password', async ({ server, openAs }) => {
  const { lead } = await openOffice(server);
  const page = await openAs(lead, '/settings');
  await expect(text(page, 'Last backup')).toBeVisible();

  await row(page, 'Signed-in devices').click();
  await button(page, 'Sign out Unknown device').click();
  await expect(button(page, 'Sign out Unknown device')).toBeHidden();
  expect((await lead.call('/me')).status).toBe(401);

  await page.goBack();
  await row(page, 'Change password').click();
  await field(page, 'Current password').fill(PASSWORD);
  await field(page, 'New password').fill('password123');
  await button(page, 'Save password').click();
  await expect(text(page, 'This password is too common')).toBeVisible();
  await field(page, 'New password').fill('lantern over the quay');
  await button(page, 'Save password').click();
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await Person.signIn(server, { email: lead.email, password: 'lantern over the quay' });
});

test('a last lead downloads their data, names a successor and deletes it', async ({
  server,
  openAs,
}) => {
  const { lead, agents } = await openOffice(server, ['Tom Agent']);
  await lead.logRequest({ description: 'Wants a garden' });
  await lead.logRequest({ status: 'won' });
  await takeCode(server, lead.email);
  const page = await openAs(lead);

  await page.goto(`${server.url}/delete-account`);
  await page.getByRole('link', { name: 'Sign in to delete my data' }).click();
  for (const name of ['Erased for good', 'Passed to a lead'])
    await expect(region(page, name)).toContainText('1 request');

  const saved = page.waitForEvent('download');
  await button(page, 'Download my data first').click();
  expect(await readFile(await (await saved).path(), 'utf8')).toContain('Wants a garden');

  await button(page, 'Delete my data').click();
  await button(page, 'E-mail me a code instead').click();
  await field(page, 'Code').fill(await takeCode(server, lead.email));
  await button(page, 'Delete for good').click();
  await expect(text(page, 'Choose who will lead the team')).toBeVisible();
  await row(page, 'New lead').click();
  await text(page, 'Tom Agent').click();
  await button(page, 'Delete for good').click();
  await expect(text(page, 'Your account was deleted')).toBeVisible();
  expect(await agents[0].list('request')).toMatchObject([{ status: 'won' }]);
});

test('an erased customer leaves a colleague’s screen @desktop', async ({ server, openAs }) => {
  const { lead, agents } = await openOffice(server, ['Tom Agent']);
  const id = await agents[0].create('customer', { name: 'Maya Collins' });
  const colleague = await openAs(agents[0], '/customers');
  await expect(text(colleague, 'Maya Collins')).toBeVisible();

  const page = await openAs(lead, `/customers/${id}`);
  await chooseFromMenu(page, button(page, 'Customer actions'), 'Erase for good');
  await button(page, 'Erase for good').click();
  await expect(text(colleague, 'Maya Collins')).toBeHidden();
  await expect(page).toHaveURL(/customers$/);
});

test('a note written after the backup comes back from its device', async ({ page }) => {
  const lost = await startServer({ webRoot: WEB_ROOT });
  const spare = await prepareHost();
  const variables = { ...spare.variables, PUBLIC_URL: lost.url, PORT: new URL(lost.url).port };
  const { lead } = await openOffice(lost);
  const requestId = await lead.logRequest();
  const file = await writeBackup(lost.context.settings, new Date());

  await signIn(page, lost.url, lead, `/requests/${requestId}`);
  await openTab(page, 'Notes');
  await field(page, 'New note').fill('Can move in May');
  await button(page, 'Add note').click();
  await expect.poll(() => lead.list('note')).toHaveLength(1);
  await expect(field(page, 'Waiting to sync')).toBeHidden();

  await restoreBackup(realServices(readSettings(variables)), file);
  await lost.stop();
  const restored = await startServer({ webRoot: WEB_ROOT, variables });
  try {
    const lena = await Person.signIn(restored, lead);
    expect(await lena.list('note')).toEqual([]);
    await signIn(page, restored.url, lead);
    await expect.poll(() => lena.list('note')).toMatchObject([{ text: 'Can move in May' }]);
  } finally {
    await restored.stop();
    await spare.dispose();
  }
});
