import { edits } from '@domain/sync/edits';
import { openOffice } from '../support/Person';
import {
  button,
  chooseFromMenu,
  expect,
  field,
  goOffline,
  goOnline,
  openTab,
  test,
  text,
} from './fixtures';

const asksBeforeReload = (page) =>
  page.evaluate(() => !dispatchEvent(new Event('beforeunload', { cancelable: true })));

test('what is typed in a sheet outlasts Back, Cancel and the loss of its request', async ({
  openAs,
  server,
}) => {
  const {
    lead,
    agents: [tom],
  } = await openOffice(server, ['Tom Agent']);
  const id = await tom.logRequest();
  const page = await openAs(tom, '/requests');
  await button(page, 'Maya Collins').click();
  await openTab(page, 'Appointments');
  await button(page, 'Add appointment').click();
  await page.evaluate(() => history.back());
  await expect(page.getByRole('dialog')).toBeHidden();

  await button(page, 'Add appointment').click();
  await field(page, 'Place').fill('12 Mill Lane');
  for (const leave of [
    () => page.evaluate(() => history.back()),
    () => button(page, 'Cancel').click(),
  ]) {
    await leave();
    await button(page, 'Keep editing').click();
  }
  expect(await asksBeforeReload(page)).toBe(true);

  await lead.apply(edits.delete('request', id));
  await expect(text(page, 'This request was deleted')).toBeVisible();
  await button(page, 'Save appointment').click();
  await expect(text(page, 'Restore it first')).toBeVisible();

  await lead.apply(edits.update('request', id, { assigneeId: lead.id }));
  await expect(text(page, 'This request is not available')).toBeVisible();
  await button(page, 'Save appointment').click();
  await expect(text(page, 'This request is gone or no longer open to you')).toBeVisible();
  await expect(field(page, 'Place')).toHaveValue('12 Mill Lane');
});

test('an open form says that its request was deleted or taken away, and keeps its text', async ({
  openAs,
  server,
}) => {
  const {
    lead,
    agents: [tom],
  } = await openOffice(server, ['Tom Agent']);
  const id = await tom.logRequest();
  const page = await openAs(tom, `/requests/${id}/edit`);
  await field(page, 'Description').fill('Needs a garden');
  await lead.apply(edits.delete('request', id));
  await expect(text(page, 'What you save is there if it is restored')).toBeVisible();
  await button(page, 'Save request').click();
  await button(page, 'Restore request').click();
  await expect(text(page, 'Needs a garden')).toBeVisible();

  await button(page, 'Edit request').click();
  await field(page, 'Description').fill('And a garage');
  await button(page, /^Assigned agent/).click();
  await page.evaluate(() => history.back());
  await expect(page.getByRole('dialog')).toBeHidden();
  await lead.apply(edits.update('request', id, { assigneeId: lead.id }));
  await expect(text(page, 'This request is no longer open to you')).toBeVisible();
  await expect(field(page, 'Description')).toHaveValue('And a garage');

  await lead.apply(edits.update('user', tom.id, { role: 'lead' }));
  await expect(text(page, 'You are now a lead')).toBeVisible();
  await expect(text(page, 'This request is no longer open to you')).toBeHidden();
  await button(page, 'Save request').click();
  await expect(page.getByRole('region', { name: 'Looking for' })).toContainText('And a garage');
});

test('changes refused after a hand-over say whom they were for, and why', async ({
  openAs,
  server,
}) => {
  const {
    lead,
    agents: [tom],
  } = await openOffice(server, ['Tom Agent']);
  const id = await tom.logRequest();
  const page = await openAs(tom, `/requests/${id}?tab=tasks`);
  await button(page, 'Add task').click();
  await goOffline(page);
  await field(page, 'Title').fill('Send the plans');
  await button(page, 'Save task').click();
  await button(page, 'Customer').click();
  await chooseFromMenu(page, button(page, 'Customer actions'), 'Delete');
  await button(page, 'Delete').click();
  await lead.apply(edits.update('request', id, { assigneeId: lead.id }));
  await goOnline(page);

  await button(page, /^2 changes not saved/).click();
  await expect(text(page, 'For Maya Collins')).toBeVisible();
  await expect(text(page, 'Only a lead can delete a customer')).toBeVisible();
  await button(page, 'Fix').click();
  await button(page, /^Request: No longer available/).click();
  await button(page, 'None').click();
  await button(page, 'Save and resend').click();
  await expect.poll(() => tom.list('task')).toMatchObject([{ requestId: null }]);
});

test('a lead finds a colleague’s own task, and gives their customer a new owner', async ({
  openAs,
  server,
}) => {
  const {
    lead,
    agents: [tom],
  } = await openOffice(server, ['Tom Agent']);
  await tom.create('task', { title: 'Send the brochure', requestId: await tom.logRequest() });
  const page = await openAs(lead, '/tasks');
  await openTab(page, 'Team');
  await button(page, /^Open request/).click();
  await button(page, 'Customer').click();
  await button(page, 'Edit customer').click();
  await button(page, 'Owner: Tom Agent').click();
  await button(page, 'Lena Lead').click();
  await button(page, 'Save customer').click();
  await expect(text(page, 'Owner: Lena Lead')).toBeVisible();
});
