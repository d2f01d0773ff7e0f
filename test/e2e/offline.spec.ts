import { appendFile, cp } from 'node:fs/promises';
import { join } from 'node:path';
import { writeServiceWorker } from '../../scripts/writeServiceWorker';
import { signIn } from '../support/browser';
import { openOffice, Person } from '../support/Person';
import { startServer } from '../support/server';
import {
  button,
  card,
  expect,
  field,
  goOffline,
  OFFLINE_BANNER,
  test,
  text,
  untilInstalled,
  WEB_ROOT,
} from './fixtures';

const notesOn = (page) => card(page, /^Note by/);

async function addNote(page, words) {
  await field(page, 'New note').fill(words);
  await button(page, 'Add note').click();
  await expect(notesOn(page).filter({ hasText: words })).toBeVisible();
}

const expectOnServer = (person, notes) =>
  expect
    .poll(async () => (await person.list('note')).map(({ text }) => text).sort())
    .toEqual(notes);

async function leadWithRequest(server) {
  const { lead } = await openOffice(server);
  return { lead, notesPath: `/requests/${await lead.logRequest()}?tab=notes` };
}

test('the app reloads offline on a deep address, and takes a new version with its queue', async ({
  page,
}, { outputDir: webRoot }) => {
  await cp(WEB_ROOT, webRoot, { recursive: true });
  const server = await startServer({ webRoot });
  try {
    const { lead, notesPath } = await leadWithRequest(server);
    await signIn(page, server.url, lead, notesPath);
    await untilInstalled(page);
    const devtools = await page.context().newCDPSession(page);
    expect((await devtools.send('Page.getAppManifest')).errors).toEqual([]);

    await goOffline(page);
    await addNote(page, 'Written in the lift');
    await page.reload();
    await expect(text(page, 'Written in the lift')).toBeVisible();
    await page.evaluate(() => document.fonts.load('16px ionicons'));

    // Back online, but the queue cannot leave until the new version has taken over.
    await page.route('**/api/sync*', (route) => route.abort());
    await page.context().setOffline(false);
    await appendFile(join(webRoot, 'index.html'), '<meta name="version" content="next">');
    await writeServiceWorker(webRoot);
    await page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));
    await button(page, 'Reload').click();
    await expect(page.locator('meta[name=version]')).toBeAttached();
    await expect(notesOn(page).getByRole('img', { name: 'Waiting to sync' })).toBeVisible();

    await page.unrouteAll();
    await page.reload();
    await expectOnServer(lead, ['Written in the lift']);

    for (const path of ['/api/health', '/inquiry/unknown', '/delete-account']) {
      expect(
        (await page.goto(server.url + path, { waitUntil: 'commit' })).fromServiceWorker(),
      ).toBe(false);
    }
  } finally {
    await server.stop();
  }
});

test('two tabs edit offline, and the one left sends for both', async ({ openAs, server }) => {
  const { lead, notesPath } = await leadWithRequest(server);
  const leading = await openAs(lead, notesPath);
  await untilInstalled(leading);
  await goOffline(leading);
  const other = await leading.context().newPage();
  await other.goto(server.url + notesPath);
  await expect(text(other, OFFLINE_BANNER)).toBeVisible();

  await addNote(leading, 'From the first tab');
  await addNote(other, 'From the second tab');
  for (const tab of [leading, other]) await expect(notesOn(tab)).toHaveCount(2);

  await leading.close();
  await addNote(other, 'Once it had closed');
  await other.context().setOffline(false);
  await expectOnServer(lead, ['From the first tab', 'From the second tab', 'Once it had closed']);
});

test('a refused refresh keeps the queue for the next sign-in', async ({ openAs, server }) => {
  const { lead, notesPath } = await leadWithRequest(server);
  const page = await openAs(lead, notesPath);
  await goOffline(page);
  const notes = ['Call on Monday', 'Needs parking', 'Sent two flats'];
  for (const words of notes) await addNote(page, words);

  await server.context.db.deleteFrom('sessions').where('accountId', '=', lead.id).execute();
  await page.context().setOffline(false);
  await expect(page.getByRole('heading', { name: 'Sign in' })).toBeVisible();
  const elsewhere = await Person.signIn(server, lead);
  await expectOnServer(elsewhere, []);

  await signIn(page, server.url, lead, notesPath);
  await expectOnServer(elsewhere, notes);
  await expect(notesOn(page)).toHaveCount(notes.length);
});
