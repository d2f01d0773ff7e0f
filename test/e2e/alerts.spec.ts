import { edits } from '@domain/sync/edits';
import { openOffice } from '../support/Person';
import { button, card, chooseFromMenu, expect, goTo, openTab, test, text } from './fixtures';

const shownBy = (page) =>
  page.evaluate(async () => {
    const shown = await (await navigator.serviceWorker.ready).getNotifications();
    return shown.map(({ title, body }) => `${title}: ${body}`);
  });

/** Only a real tap may keep the worker alive or focus a window, so those two do nothing here. */
const tapNotification = (page) =>
  page
    .context()
    .serviceWorkers()[0]
    .evaluate(async () => {
      const [notification] = await self.registration.getNotifications();
      WindowClient.prototype.focus = ExtendableEvent.prototype.waitUntil = () => {};
      self.dispatchEvent(new NotificationEvent('notificationclick', { notification }));
    });

async function swipe(page, card, distance) {
  const { x, y, width, height } = await card.boundingBox();
  await page.mouse.move(x + width / 2, y + height / 2);
  await page.mouse.down();
  await page.mouse.move(x + width / 2 + distance, y + height / 2, { steps: 8 });
  await page.mouse.up();
}

test('a shared request reaches one agent with a push, and stays hidden from another', async ({
  openAs,
  server,
}) => {
  const { lead, agents } = await openOffice(server, ['Ben Agent', 'Cleo Agent']);
  const id = await lead.logRequest({ targetArea: 'Clifton' });
  const note = (words) => lead.create('note', { parentType: 'request', parentId: id, text: words });
  const [lena, ben, cleo] = await Promise.all([
    openAs(lead, `/requests/${id}`),
    openAs(agents[0], '/', { permissions: ['notifications'] }),
    openAs(agents[1], '/requests'),
  ]);
  expect(await shownBy(ben)).toEqual([]);

  await test.step('the lead shares it', async () => {
    await chooseFromMenu(lena, button(lena, 'Request actions'), 'Share');
    await lena.getByRole('checkbox', { name: 'Ben Agent' }).click();
    await button(lena, 'Save').click();
    await expect
      .poll(() => shownBy(ben))
      .toEqual(['Request shared with you: Maya Collins · Property to buy · Clifton']);
    await button(ben, 'Notifications, 1 unread').click();
    await button(ben, /^Unread. Request shared with you/).click();
    await expect(ben.getByRole('heading', { name: 'Maya Collins' })).toBeVisible();
    await expect.poll(() => shownBy(ben)).toEqual([]);

    await expect(text(cleo, 'No requests yet')).toBeVisible();
    await goTo(cleo, 'Notifications');
    await expect(text(cleo, 'No notifications yet')).toBeVisible();
  });

  await test.step('a tap on the browser’s notification opens its target', async () => {
    await note('Prefers mornings');
    await expect.poll(() => shownBy(ben)).toHaveLength(1);
    await tapNotification(ben);
    await expect(card(ben, 'Note by Lena Lead')).toBeVisible();
  });

  await test.step('without permission an alert shows inside the app', async () => {
    await agents[0].create('note', { parentType: 'request', parentId: id, text: 'Will ring her' });
    await button(lena.getByRole('alert').filter({ hasText: 'New note' }), 'View').click();
    await expect(card(lena, 'Note by Ben Agent')).toBeVisible();
  });

  await test.step('a switch silences the alert, but not the inbox', async () => {
    await goTo(ben, 'Settings');
    await ben.getByRole('switch', { name: /^Notes/ }).click();
    await goTo(ben, 'Notifications');
    for (const words of ['Has a dog', 'Cash buyer', 'No stairs']) await note(words);
    await expect(text(ben, '3 unread')).toBeVisible();
    expect(await shownBy(ben)).toEqual([]);
  });

  await test.step('alerts are swiped, and marked as read', async () => {
    const alertOf = (words) => ben.getByRole('article').filter({ hasText: words });
    await swipe(ben, alertOf('Has a dog'), 150);
    await expect(text(ben, '2 unread')).toBeVisible();
    await swipe(ben, alertOf('Cash buyer'), -150);
    await expect(alertOf('Cash buyer')).toBeHidden();
    await button(ben, 'Undo').click();
    await chooseFromMenu(
      ben,
      button(alertOf('Has a dog'), 'Notification actions'),
      'Mark as unread',
    );
    await expect(text(ben, '3 unread')).toBeVisible();
    await openTab(ben, 'Unread');
    await button(ben, 'Mark all as read').click();
    await expect(text(ben, 'You are all caught up')).toBeVisible();
  });

  await lead.apply(edits.remove('request', id, { sharedWith: [agents[0].id] }));
  await expect(text(ben, 'No notifications yet')).toBeVisible();
});
