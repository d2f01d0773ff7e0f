import { randomUUID } from 'node:crypto';
import { edits } from '@domain/sync/edits';
import { openOffice } from '../support/Person';
import { isUpright, plainPhoto, sidewaysPhoto } from '../support/photos';
import {
  button,
  chooseFromMenu,
  expect,
  field,
  goOffline,
  goOnline,
  goTo,
  openTab,
  region,
  test,
  text,
  untilInstalled,
} from './fixtures';

const FLAT = {
  title: 'Garden flat',
  transactionType: 'sale',
  propertyType: 'flat',
  price: 300_000,
};

const asFile = (buffer, name = 'photo.jpg') => ({ name, mimeType: 'image/jpeg', buffer });
const tiles = (page) => page.getByRole('list', { name: 'Photos' }).getByRole('listitem');
const marked = (page, hasText) => tiles(page).filter({ hasText });
const drawn = (page) =>
  tiles(page)
    .locator('img')
    .evaluateAll((all) => all.filter((image) => image.naturalWidth > 0).length);
const filesKept = (page) =>
  page.evaluate(async () => (await (await caches.open('keyturn-files')).keys()).length);

async function addPhotos(page, files) {
  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    button(page, 'Add photos').click(),
  ]);
  await chooser.setFiles(files);
}

async function reloadOffline(page) {
  await page.reload();
  await text(page, 'Offline').waitFor();
}

test('three photos added offline wait through a reload, upload, and show offline once seen', async ({
  openAs,
  server,
}) => {
  const {
    lead,
    agents: [agent],
  } = await openOffice(server, ['Tom Agent']);
  const id = await agent.create('listing', FLAT);
  const page = await openAs(agent, `/listings/${id}?tab=photos`);
  await untilInstalled(page);
  await goOffline(page);

  const photos = await Promise.all([plainPhoto(), plainPhoto('gold'), sidewaysPhoto()]);
  await addPhotos(
    page,
    photos.map((photo) => asFile(photo)),
  );
  await expect(marked(page, 'Pending')).toHaveCount(3);
  await reloadOffline(page);
  await expect(marked(page, 'Pending')).toHaveCount(3);
  await expect.poll(() => drawn(page)).toBe(3);
  await chooseFromMenu(page, button(page, 'Photo 3 actions'), 'Make cover');

  await goOnline(page);
  await expect(marked(page, /Pending|Uploading|Failed/)).toHaveCount(0);
  const { imageIds } = await lead.get('listing', id);
  expect(await isUpright(await lead.ok(`/images/${imageIds[0]}`))).toBe(true);

  const colleague = await openAs(lead, `/listings/${id}?tab=photos`);
  await expect.poll(() => drawn(colleague)).toBe(3);
  await untilInstalled(colleague);
  await goOffline(colleague);
  await reloadOffline(colleague);
  await button(colleague, 'Photo 1').click();
  await button(colleague, 'Next photo').click();
  await expect(colleague.getByRole('img', { name: 'Photo 2 of 3' })).toBeVisible();
});

test('photos that cannot go say why, and stay until they are retried or the user signs out', async ({
  openAs,
  server,
}) => {
  const { lead } = await openOffice(server);
  const ownerId = await lead.create('listing', FLAT);
  const fromElsewhere = () =>
    edits.create('image', randomUUID(), { ownerType: 'listing', ownerId });
  await lead.apply(...Array.from({ length: 19 }, fromElsewhere));
  const page = await openAs(lead, `/listings/${ownerId}?tab=photos`, { serviceWorkers: 'block' });
  const notice = (hasText) => page.getByRole('alert').filter({ hasText });
  await expect(tiles(page)).toHaveCount(19);
  await goOffline(page);

  const photo = await plainPhoto();
  await addPhotos(page, [
    asFile(Buffer.from('Dear Sir'), 'letter.jpg'),
    asFile(photo),
    asFile(photo, 'extra.jpg'),
  ]);
  await expect(notice('letter.jpg')).toContainText('not a picture');
  await expect(notice('extra.jpg')).toContainText('At most 20 photos');

  await lead.apply(fromElsewhere());
  await goOnline(page);
  await expect(notice('Only on this device')).toContainText('At most 20 photos');

  await page.route('**/api/images/*', (route) => route.fulfill({ status: 413 }), { times: 1 });
  await chooseFromMenu(page, button(page, 'Photo 1 actions'), 'Remove');
  await button(notice('Only on this device'), 'Retry').click();
  await expect(marked(page, 'Failed')).toHaveCount(1);

  await goTo(page, 'Settings');
  await button(page, /^Sign out/).click();
  await expect(text(page, '1 photo not sent')).toBeVisible();
  await button(page, 'Stay signed in').click();
  await page.goBack();
  await button(notice('Upload failed'), 'Retry').click();
  await expect(marked(page, /Pending|Uploading|Failed/)).toHaveCount(19);

  expect(await filesKept(page)).toBe(1);
  await goTo(page, 'Settings');
  await button(page, /^Sign out/).click();
  await expect.poll(() => filesKept(page)).toBe(0);
});

test('a seller’s request becomes a listing, which finds its buyer', async ({ openAs, server }) => {
  const { lead } = await openOffice(server);
  const house = { propertyType: 'house', targetArea: 'Clifton' };
  const sellerId = await lead.logRequest({
    ...house,
    side: 'offering',
    budgetMax: 420_000,
    customer: { name: 'Omar Haddad' },
  });
  await lead.logRequest({ ...house, budgetMax: 400_000 });
  const page = await openAs(lead, `/requests/${sellerId}`);

  await button(page, 'Create listing').click();
  await button(page, 'Save listing').click();
  await expect(region(page, 'Property owner')).toContainText('Omar Haddad');
  await openTab(page, 'Matches');
  await expect(page.getByRole('article')).toContainText(
    /Maya Collins.*Near: 5% over budget.*In Clifton/,
  );
  await button(page, 'Link').click();
  await openTab(page, 'Activity');
  const linked = region(page, 'Linked requests');
  await expect(linked).toContainText(/Maya Collins.*Omar Haddad/);

  await linked.getByRole('button', { name: 'Maya Collins' }).click();
  await expect(region(page, 'Linked listing')).toContainText('House in Clifton');
  await openTab(page, 'Matches');
  await button(page, 'Book viewing').click();
  await expect(page.getByRole('dialog')).toContainText('House in Clifton');
});

test('a project takes dropped photos, and counts what is still available @desktop', async ({
  openAs,
  server,
}) => {
  const { lead } = await openOffice(server);
  await lead.create('listing', { ...FLAT, status: 'sold' });
  const page = await openAs(lead, '/projects/new');

  await field(page, 'Name').fill('Anchor Wharf');
  const dataTransfer = await page.evaluateHandle(
    (bytes) => {
      const dropped = new DataTransfer();
      for (const name of ['front.jpg', 'back.jpg'])
        dropped.items.add(new File([new Uint8Array(bytes)], name));
      return dropped;
    },
    [...(await plainPhoto())],
  );
  await button(page, 'Add photos').dispatchEvent('drop', { dataTransfer });
  await button(page, 'Photo 2').waitFor();
  await button(page, 'Save project').click();

  await openTab(page, 'Photos');
  const order = async () => (await lead.list('project'))[0]?.imageIds;
  await expect.poll(order).toHaveLength(2);
  const before = await order();
  await button(page, 'Photo 2').dragTo(button(page, 'Photo 1'), { steps: 10, force: true });
  await expect.poll(order).toEqual(before.toReversed());

  await openTab(page, 'Overview');
  await button(page, 'Add existing').click();
  await button(page, 'Garden flat').click();
  await button(page, 'New listing').click();
  await field(page, 'Title').fill('Penthouse');
  await page.getByRole('radio', { name: 'Sale' }).click();
  await button(page, 'Save listing').click();
  await expect(text(page, 'Price required')).toBeVisible();
  await field(page, 'Price').fill('650k');
  await button(page, 'Save listing').click();
  await expect(region(page, 'Project')).toContainText('1 of 2 available');

  await button(page, 'Filters').click();
  await field(page, 'Minimum price').fill('400k');
  await button(page, 'Show results').click();
  await expect(page.getByRole('article')).toHaveText([/Penthouse.*£650,000/]);
});
