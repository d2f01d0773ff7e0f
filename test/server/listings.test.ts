import { randomUUID } from 'node:crypto';
import { readdir } from 'node:fs/promises';
import { join } from 'node:path';
import { MAX_PHOTO_BYTES } from '@domain/listings/photos';
import { edits } from '@domain/sync/edits';
import sharp from 'sharp';
import { expect, test } from 'vitest';
import { call, openOffice } from '../support/Person';
import { isUpright, plainPhoto, sidewaysPhoto, uploadPhoto } from '../support/photos';
import { serverForFile } from '../support/serverForFile';

const server = await serverForFile();
const {
  team,
  lead,
  agents: [tom, priya],
} = await openOffice(server, ['Tom Agent', 'Priya Agent']);

const FLAT = { title: 'Garden flat', transactionType: 'sale', price: 300_000 };
const addListing = (person, fields = {}) => person.create('listing', { ...FLAT, ...fields });
const addPhoto = (person, ownerId) => person.create('image', { ownerType: 'listing', ownerId });

test('a photo is turned upright, shrunk, stripped of its place, and served to its team alone', async () => {
  const id = await addPhoto(tom, await addListing(tom));
  const original = await sidewaysPhoto();
  expect(await sharp(original).metadata()).toMatchObject({
    orientation: 6,
    exif: expect.anything(),
  });
  expect((await uploadPhoto(priya, id, original)).status).toBe(403);
  expect((await uploadPhoto(tom, id, original)).status).toBe(200);
  expect(await priya.get('image', id)).toMatchObject({
    uploadState: 'done',
    width: 2048,
    height: 1638,
  });

  const full = await priya.ok(`/images/${id}`);
  expect(await isUpright(full)).toBe(true);
  expect((await sharp(full).metadata()).exif).toBeUndefined();
  expect((await sharp(await priya.ok(`/images/${id}?size=thumb`)).metadata()).width).toBe(800);

  const { lead: stranger } = await openOffice(server);
  expect((await stranger.call(`/images/${id}`)).status).toBe(404);
  expect((await uploadPhoto(stranger, id, original)).status).toBe(404);
  expect((await call(server, `/images/${id}`)).status).toBe(401);
});

test('a file that is no picture, or too large, is refused, and a good one can follow', async () => {
  const id = await addPhoto(tom, await addListing(tom));
  const good = await plainPhoto();
  const vast = Buffer.from(good);
  vast.writeUInt32BE(0x7000_7000, vast.indexOf('ffc0', 'hex') + 5);
  for (const [bytes, status] of [
    ['Dear Sir', 415],
    ['', 415],
    ['<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>', 415],
    [good.subarray(0, 100), 415],
    [vast, 413],
    [Buffer.concat([good], MAX_PHOTO_BYTES + 1), 413],
  ]) {
    expect((await uploadPhoto(tom, id, bytes)).status).toBe(status);
  }
  expect((await tom.call(`/images/${id}`, {})).status).toBe(400);
  expect((await tom.call(`/images/${id}`, new FormData())).status).toBe(400);
  expect((await tom.get('image', id)).uploadState).toBe('failed');
  expect((await uploadPhoto(tom, id, good)).body.uploadState).toBe('done');
});

test('a listing lists up to twenty photos in order, through deleting and restoring', async () => {
  const ownerId = await addListing(tom);
  const ids = Array.from({ length: 21 }, () => randomUUID());
  const add = (position) =>
    edits.create('image', ids[position], { ownerType: 'listing', ownerId, position });
  const results = await tom.push(...ids.map((_, position) => add(position)));
  expect(results.filter(({ status }) => status === 'refused')).toEqual([results[20]]);
  expect(results[20].message).toMatch('At most 20 photos');

  await tom.apply(
    edits.delete('image', ids[0]),
    add(20),
    edits.update('image', ids[20], { position: -1 }),
  );
  expect((await tom.push(edits.restore('image', ids[0])))[0].status).toBe('refused');
  await tom.apply(edits.delete('listing', ownerId));
  await tom.apply(edits.restore('listing', ownerId));
  expect((await tom.get('listing', ownerId)).imageIds).toEqual([ids[20], ...ids.slice(1, 20)]);
});

test('a purged listing takes the files of its photos along', async () => {
  const listingId = await addListing(tom);
  const id = await addPhoto(tom, listingId);
  await uploadPhoto(tom, id, await plainPhoto());
  const files = async () =>
    (await readdir(join(server.context.settings.dataDir, team.id))).filter((name) =>
      name.startsWith(id),
    );
  expect(await files()).toHaveLength(2);
  await server.act(team.id, (deed) => deed.purge('listing', listingId));
  await server.runJobs();
  expect(await files()).toEqual([]);
});

test('deleting a project only unlinks its listings, and restoring it takes them back', async () => {
  const projectId = await tom.create('project', { name: 'Anchor Wharf' });
  const otherId = await tom.create('project', { name: 'The Printworks' });
  const ids = [await addListing(priya, { projectId }), await addListing(priya, { projectId })];
  const projects = () =>
    Promise.all(ids.map(async (id) => (await tom.get('listing', id)).projectId));

  await tom.apply(edits.delete('project', projectId));
  ids.push(await addListing(priya, { projectId }));
  expect(await projects()).toEqual([null, null, null]);
  expect((await tom.get('listing', ids[0])).deletedAt).toBeNull();

  await priya.apply(edits.update('listing', ids[1], { projectId: otherId }));
  await tom.apply(edits.restore('project', projectId));
  expect(await projects()).toEqual([projectId, otherId, projectId]);
});

test('a new listing or a price cut alerts each agent with a new match, once', async () => {
  const rental = { transactionType: 'rental' };
  await tom.logRequest({ ...rental, budgetMax: 2000 });
  await tom.logRequest({ ...rental, budgetMax: 1900 });
  await priya.logRequest({ ...rental, budgetMax: 1500 });
  await lead.logRequest({ ...rental, budgetMax: 1500 });
  async function alerts() {
    await server.runJobs();
    const inboxes = await Promise.all(
      [tom, priya, lead].map((person) => person.list('notification')),
    );
    return inboxes.map((inbox) =>
      inbox.filter(({ kind }) => kind === 'match').map(({ title }) => title),
    );
  }

  const imported = await server.act(team.id, (deed) =>
    deed.create('listing', {
      ...FLAT,
      ...rental,
      price: 900,
      currency: 'GBP',
      ownerId: lead.id,
      importId: randomUUID(),
    }),
  );
  const id = await addListing(priya, { ...rental, price: 2000 });
  expect(await alerts()).toEqual([['New listing fits 2 of your requests'], [], []]);

  for (const price of [1500, 2500, 1400]) await lead.apply(edits.update('listing', id, { price }));
  expect(await alerts()).toEqual([
    ['New listing fits 2 of your requests'],
    ['Price cut fits one of your requests'],
    [],
  ]);

  for (const price of [9000, 900])
    await lead.apply(edits.update('listing', imported.id, { price }));
  expect((await alerts())[0]).toContain('Price cut fits 2 of your requests');
});
