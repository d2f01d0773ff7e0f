import { resolve } from 'node:path';
import { test as base, expect } from '@playwright/test';
import { signIn } from '../support/browser';
import { startServer } from '../support/server';

export { expect };

export const WEB_ROOT = resolve('dist/web');

export const test = base.extend({
  server: [
    async ({ browserName: _ }, provide) => {
      const server = await startServer({ webRoot: WEB_ROOT, worker: true, withGoogle: true });
      await provide(server);
      await server.stop();
    },
    { scope: 'worker' },
  ],

  /** Opens the app in a browser of its own, signed in as `person`. An uncaught error fails the test. */
  openAs: async ({ browser, server }, provide) => {
    const contexts = [];
    const uncaught = [];
    await provide(async (person, path = '/', options = {}) => {
      const context = await browser.newContext(options);
      contexts.push(context);
      context.on('weberror', (failure) => uncaught.push(failure.error()));
      const page = await context.newPage();
      await signIn(page, server.url, person, path);
      return page;
    });
    await Promise.all(contexts.map((context) => context.close()));
    expect(uncaught).toEqual([]);
  },
});

export const button = (scope, name) => scope.getByRole('button', { name, exact: true });
export const field = (scope, name) =>
  scope.getByLabel(name, { exact: true }).filter({ visible: true });

/** Screens under the current one stay in the page, hidden. */
export const text = (scope, words) => scope.getByText(words).filter({ visible: true });

export const region = (scope, name) => scope.getByRole('region', { name, exact: true });
/** Found by any part of its name. */
export const card = (scope, name) => scope.getByRole('article', { name });
/** The one on top. */
export const dialog = (page) => page.getByRole('dialog').last();
export const statusChip = (page) => button(region(page, 'Summary'), /^Status:/);

export const openTab = (page, name) => page.getByRole('tab', { name }).click();

export async function chooseFromMenu(page, opener, choice) {
  await opener.click();
  await page.getByRole('menuitem', { name: choice, exact: true }).click();
}

export async function chooseFile(page, name, content) {
  const chooser = page.waitForEvent('filechooser');
  await button(page, 'Choose a file').click();
  await (await chooser).setFiles({ name, mimeType: 'text/plain', buffer: Buffer.from(content) });
}

/** Goes by the side rail, the bottom bar or its menu, whichever this width has. */
export async function goTo(page, name) {
  await page.getByRole('navigation').waitFor();
  const link = page.getByRole('link', { name: new RegExp(`^${name}`) });
  if (!(await link.isVisible())) await button(page, 'Menu').click();
  await link.click();
}

export const untilInstalled = (page) =>
  page.waitForFunction(() => navigator.serviceWorker.controller);

export const OFFLINE_BANNER = 'Offline — changes will sync';

export async function goOffline(page) {
  await page.context().setOffline(true);
  await expect(text(page, OFFLINE_BANNER)).toBeVisible();
}

export async function goOnline(page) {
  await page.context().setOffline(false);
  await expect(text(page, OFFLINE_BANNER)).toBeHidden();
}
