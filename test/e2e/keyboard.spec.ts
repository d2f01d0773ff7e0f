import { openOffice } from '../support/Person';
import { button, expect, field, test, text } from './fixtures';

const MOST_PRESSES = 40;

/** Presses `key` until `target` has the focus. */
async function reach(target, key = 'Tab') {
  const hasFocus = () => target.evaluate((element) => element === document.activeElement);
  for (let presses = 0; presses < MOST_PRESSES && !(await hasFocus()); presses++)
    await target.page().keyboard.press(key);
  await expect(target).toBeFocused();
}

async function activate(target, key = 'Tab') {
  await reach(target, key);
  await target.page().keyboard.press('Enter');
}

test('an inquiry is logged and worked by keyboard alone @both', async ({ openAs, server }) => {
  const { lead } = await openOffice(server);
  const page = await openAs(lead);
  const { keyboard } = page;
  const title = page.getByRole('heading', { level: 1 }).last();
  const dialog = page.getByRole('dialog');

  await activate(page.getByRole('link', { name: 'Requests' }), 'Shift+Tab');
  await expect(page).toHaveTitle('Requests · Keyturn');
  await expect(title).toBeFocused();

  await activate(button(page, 'New request'));
  await expect(field(page, 'Customer name')).toBeFocused();
  await keyboard.type('Kay Board');
  await reach(page.getByRole('radio', { name: 'Sale' }));
  await keyboard.press('ArrowRight');
  await keyboard.press('Space');
  await expect(page.getByRole('radio', { name: 'Rental' })).toBeChecked();
  await activate(button(page, 'Save request'));
  await expect(page).toHaveTitle(/^Kay Board/);
  await expect(title).toBeFocused();

  const status = button(page.getByRole('region', { name: 'Summary' }), /^Status:/);
  await activate(status);
  await expect(page.getByRole('menuitem').first()).toBeFocused();
  await activate(page.getByRole('menuitem', { name: 'Contacted' }), 'ArrowDown');
  await expect(status).toHaveAccessibleName('Status: Contacted');
  await expect(status).toBeFocused();

  await activate(page.getByRole('tab', { name: 'Tasks' }));
  const addTask = button(page, 'Add task');
  await activate(addTask);
  await expect(field(dialog, 'Title')).toBeFocused();
  await keyboard.type('Send the brochure');
  await reach(button(dialog, 'Save task'));
  await keyboard.press('Tab');
  await expect(button(dialog, 'Close')).toBeFocused();
  await activate(button(dialog, 'Save task'), 'Shift+Tab');
  await expect(text(page, 'Send the brochure')).toBeVisible();
  await expect(addTask).toBeFocused();

  await activate(button(page, 'Customer'), 'Shift+Tab');
  await expect(page).toHaveTitle('Kay Board · Keyturn');
  await expect(title).toBeFocused();
  await activate(button(page, 'Back'), 'Shift+Tab');
  await expect(button(page, 'Customer')).toBeFocused();
});

test('Tab goes down a long list in order, clear of the bottom bar', async ({ openAs, server }) => {
  const { lead } = await openOffice(server);
  const names = Array.from({ length: 30 }, (_, index) => `Customer ${index}`);
  for (const name of names.toReversed()) await lead.create('customer', { name });
  const page = await openAs(lead, '/customers');
  const bar = await page.getByRole('navigation').boundingBox();

  await reach(button(page, names[0]));
  for (const name of names.slice(1)) {
    await button(page, name).waitFor();
    await page.keyboard.press('Tab');
    await expect(button(page, name)).toBeFocused();
    expect((await button(page, name).boundingBox()).y).toBeLessThan(bar.y);
  }
});
