import { readdirSync } from 'node:fs';
import camelCase from 'lodash/camelCase.js';
import maxBy from 'lodash/maxBy.js';
import { seedOffice } from '../../dev/office/seedOffice';
import { SIZES } from '../../dev/office/sizes';
import { loginOf, SAMPLE_PASSWORD } from '../../dev/office/staff';
import { DESKTOP } from '../support/browser';
import { Person } from '../support/Person';
import { audit } from './audit';
import { button, chooseFile, expect, field, goOffline, test, text } from './fixtures';

const LEAD = { email: loginOf(0), password: SAMPLE_PASSWORD };

// Read from the router's folder, so that a new screen cannot be left out.
const ROUTES = readdirSync('src/app', { recursive: true })
  .filter((file) => file.endsWith('.tsx') && !file.includes('_layout'))
  .map((file) => `/${file.replaceAll('\\', '/')}`.replace(/(\/index)?\.tsx$/, ''));
const TEAM = '/(team)';
const TEAM_ROUTES = ROUTES.filter((route) => route.startsWith(TEAM)).map(
  (route) => route.slice(TEAM.length) || '/',
);

/** Those that a wide screen builds of other parts, rather than only spreading out. */
const REBUILT_WHEN_WIDE = ['/requests/[id]', '/calendar', '/performance'];

const SHEETS = {
  '/settings': ['Menu', /^Change password/],
  '/requests': ['Filters'],
  '/requests/[id]': [/^Status:/, 'Assign'],
  '/requests/new': [/^Currency/],
  '/calendar': ['New appointment'],
  '/tasks': ['New task'],
  '/listings/[id]': ['View the cover'],
  '/customers/duplicates': [/^Compare/],
};

let records;

// In one worker, so that the office is seeded once.
test.describe.configure({ mode: 'default', timeout: 240_000 });

test.beforeAll(async ({ server }) => {
  await seedOffice(server.context, { size: SIZES.sample, seed: 1 });
  ({ records } = await (await Person.signIn(server, LEAD)).pull());
});

/** Of a section's records, the one that most others mention has the most to show. */
function fillIn(route) {
  const all = JSON.stringify(records);
  return route.replace(/([\w-]+)s\/\[id]/, (_, noun) => {
    const live = records[camelCase(noun)].filter(({ deletedAt }) => !deletedAt);
    return `${noun}s/${maxBy(live, ({ id }) => all.split(id).length).id}`;
  });
}

/** Moves as the browser's Forward button does, which is far quicker than loading the app again. */
async function visit(page, route) {
  const previous = await page.title();
  await page.evaluate((path) => {
    history.pushState(null, '', path);
    dispatchEvent(new PopStateEvent('popstate'));
  }, fillIn(route));
  await page.waitForFunction((title) => document.title !== title, previous);
  await expect(page).toHaveTitle(/^(?!Something went wrong|No such page).+ · Keyturn$/);
  await expect(page.getByRole('progressbar', { name: 'Loading' })).toHaveCount(0);
}

async function auditEachTab(page, route) {
  await audit(page, route);
  const tabs = page.getByRole('tablist').first();
  // The board's tabs only scroll it.
  if (route === '/requests/board') return;
  for (const words of await tabs.getByRole('tab', { selected: false }).allTextContents()) {
    await tabs.getByRole('tab').filter({ hasText: words }).click();
    await expect(tabs.getByRole('tab', { selected: true })).toHaveText(words);
    await audit(page, `${route}, ${words}`);
  }
}

test('every screen, tab and main sheet of a team meets WCAG 2.2 AA', async ({ openAs }) => {
  const page = await openAs(LEAD, '/team/intake');
  await expect(page).toHaveTitle('Inquiry form · Keyturn');
  for (const route of TEAM_ROUTES.toSorted()) {
    await visit(page, route);
    for (const opener of SHEETS[route] ?? []) {
      await button(page, opener).first().click();
      await page.getByRole('dialog').waitFor();
      await audit(page, `${route}, ${opener}`);
      await page.keyboard.press('Escape');
    }
    await auditEachTab(page, route);
  }

  await visit(page, '/import');
  await chooseFile(page, 'book.csv', 'Name,Phone\nAnn Lee,07700 900123\nBob Ray,12');
  await page.getByRole('tab', { name: 'Problems' }).waitFor();
  await auditEachTab(page, '/import, checking a file');

  await page.setViewportSize(DESKTOP.viewport);
  await goOffline(page);
  for (const route of REBUILT_WHEN_WIDE) {
    await visit(page, route);
    await auditEachTab(page, `${route}, wide`);
  }
});

test('so does every screen outside a team', async ({ page, server }) => {
  const outside = ROUTES.filter((route) => !route.startsWith(TEAM));
  expect(outside.toSorted()).toEqual(['/+not-found', '/sign-in']);

  await page.goto(`${server.url}/nowhere`);
  await expect(page).toHaveTitle('No such page · Keyturn');
  await audit(page, 'not found');

  await button(page, 'Go to Home').click();
  await button(page, 'Sign in').click();
  await expect(field(page, 'E-mail')).toHaveAttribute('aria-invalid', 'true');
  await audit(page, 'sign-in, with errors');

  await button(page, 'New here? Sign up').click();
  await field(page, 'Your name').fill('Nina New');
  await field(page, 'E-mail').fill('nina.new@office.example');
  await field(page, 'Password').fill('a long enough phrase');
  await audit(page, 'sign-up');

  await button(page, 'Create account').click();
  await page.getByRole('tablist').waitFor();
  await auditEachTab(page, 'team setup');
});

test('so does every public page', async ({ page, server }) => {
  const served = server.site.printRoutes({ method: 'GET', commonPrefix: false });
  expect(served.match(/(?<=^.── )\/(?!api)\S+/gm)).toEqual(['/delete-account', '/inquiry/:key']);

  for (const path of ['/delete-account', '/inquiry/old', `/inquiry/${records.team[0].intakeKey}`]) {
    await page.goto(server.url + path);
    await audit(page, path);
  }

  await page.getByLabel(/name/i).fill('Vera Visitor');
  await page.getByRole('button').click();
  await page.getByRole('alert').first().waitFor();
  await audit(page, 'inquiry form, with errors');

  await page.getByLabel(/phone/i).fill('07700 900777');
  await page.getByRole('button').click();
  await text(page, 'Thank you').waitFor();
  await audit(page, 'inquiry received');
});
