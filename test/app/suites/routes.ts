import { readdirSync } from 'node:fs';
import { router } from 'expo-router';
import { screen } from 'expo-router/testing-library';
import { fire, happen, see } from '../actions';
import { openOfficeAt } from '../office';
import { resizeWindow } from '../openApp';

/** An address for each route, and something that it must show. */
const SHOWN = {
  '/': 'Order the survey',
  '/calendar': 'Calendar',
  '/campaigns': 'Spring leaflets',
  '/customers': '+44 7700 900123',
  '/customers/:customer': 'Flat to rent',
  '/customers/:customer/edit': 'Save customer',
  '/customers/duplicates': 'M. Collins',
  '/customers/new': 'Save customer',
  '/import': 'Choose a file',
  '/league': /37/,
  '/listings': 'Loft by the river',
  '/listings/:listing': 'Mill Yard',
  '/listings/:listing/edit': 'Mill Yard',
  '/listings/new': 'Save listing',
  '/notifications': 'Adam joined',
  '/performance': 'Up from 0',
  '/projects': 'Mill Yard',
  '/projects/:project': 'Mill Yard',
  '/projects/:project/edit': 'Save project',
  '/projects/new': 'Save project',
  '/question-sets': 'Tenant interview',
  '/question-sets/:questionSet': 'Tenant interview',
  '/question-sets/:questionSet/edit': /^Save/,
  '/question-sets/new': /^Save/,
  '/requests': /Flat to rent/,
  '/requests/:request': 'Maya Collins',
  '/requests/:request/edit': 'Save request',
  '/requests/board': 'Maya Collins',
  '/requests/new': 'Save request',
  '/settings': 'Lead at Test Estates',
  '/settings/calendar': 'Link Google account',
  '/settings/delete-my-data': '1 listing',
  '/settings/deleted': /Cut a spare key/,
  '/settings/devices': 'Keyturn on a phone',
  '/settings/sync': /Sync now/,
  '/sign-in': 'Order the survey',
  '/tasks': 'Order the survey',
  '/team': 'Adam Agent',
  '/team/intake': 'Take inquiries from the web',
  '/+not-found': 'No such page',
};

const tabs = () => screen.queryAllByRole('tab');

describe('routes', () => {
  test('none is missing from this list', () => {
    const routes = readdirSync('src/app', { recursive: true })
      .filter((file) => file.endsWith('.tsx') && !file.endsWith('_layout.tsx'))
      .map((file) => `/${file.replace(/\(\w+\)\//g, '').replace(/(\/?index)?\.tsx$/, '')}`);
    const listed = Object.keys(SHOWN).map((path) => path.replace(/:\w+/, '[id]'));
    expect(listed.sort()).toEqual(routes.sort());
  });

  test.each(Object.entries(SHOWN))('a link opens %s, and each of its tabs', async (path, shown) => {
    await openOfficeAt(path);
    await see(shown);
    for (let index = 1, tab; (tab = tabs()[index]); index++) await fire(tab, 'press');
  });

  test('the calendar shows an appointment in each of its views', async () => {
    const { server } = await openOfficeAt('/calendar');
    const day = new Date(server.all('appointment')[0].startAt).toLocaleDateString('sv');
    for (const view of ['month', 'week', 'day']) {
      await happen(() => router.setParams({ view, day }));
      await see(/Maya/);
    }
  });

  test('a tablet shows a list beside its detail', async () => {
    resizeWindow(1180, 820);
    await openOfficeAt('/customers/:customer');
    await see('M. Collins');
    await see('Flat to rent');
  });
});
