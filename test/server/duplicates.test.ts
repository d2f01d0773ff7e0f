import { findDuplicates } from '@domain/duplicates/findDuplicates';
import { edits } from '@domain/sync/edits';
import { expect, test } from 'vitest';
import { openOffice } from '../support/Person';
import { serverForFile } from '../support/serverForFile';

const server = await serverForFile();
const {
  lead,
  agents: [tom],
} = await openOffice(server, ['Tom']);

const merge = (id, mergedIntoId) => edits.update('customer', id, { mergedIntoId });
const addCustomers = (person, ...names) =>
  Promise.all(names.map((name) => person.create('customer', { name })));
const notesOn = async (id) =>
  (await lead.list('note'))
    .filter((note) => note.parentId === id && !note.deletedAt)
    .map(({ text }) => text)
    .sort();

test('a merge keeps everything, also the requests that the merger cannot see', async () => {
  const kept = await tom.create('customer', {
    name: 'Ann Lee',
    phones: ['+447700900001'],
    email: 'a@example.com',
    tags: ['VIP'],
  });
  const gone = await tom.create('customer', {
    name: 'A. Lee',
    phones: ['+447700900002', '+447700900001'],
    email: 'b@example.com',
    tags: ['Cash'],
    doNotContact: true,
  });
  const hidden = await lead.create('request', { customerId: gone, transactionType: 'sale' });
  const listing = await lead.create('listing', {
    customerId: gone,
    title: 'Loft',
    transactionType: 'sale',
    price: 1,
  });
  await lead.create('note', { parentType: 'customer', parentId: gone, text: 'Has a dog' });

  await tom.apply(merge(gone, kept));
  expect(await tom.get('customer', kept)).toMatchObject({
    phones: ['+447700900001', '+447700900002'],
    tags: ['VIP', 'Cash'],
    email: 'a@example.com',
    doNotContact: true,
  });
  expect((await tom.get('customer', gone)).deletedAt).not.toBeNull();
  expect(await notesOn(kept)).toEqual([
    'Has a dog',
    expect.stringMatching(/A\. Lee\n.*b@example.com/),
  ]);
  expect(await lead.get('request', hidden)).toMatchObject({ customerId: kept, deletedAt: null });
  expect(await lead.get('listing', listing)).toMatchObject({ customerId: kept });
  expect(await tom.get('request', hidden)).toBeUndefined();
});

test('late changes land on the survivor, through two merges', async () => {
  const [first, second, last] = await addCustomers(tom, 'First', 'Second', 'Last');
  await lead.apply(
    edits.add('customer', last, { tags: ['Own'] }),
    merge(first, second),
    merge(second, last),
  );

  await tom.apply(
    edits.update('customer', first, { email: 'late@example.com', tags: ['Late'] }),
    edits.delete('customer', first),
  );
  await tom.create('note', { parentType: 'customer', parentId: first, text: 'Late note' });
  const request = await tom.create('request', { customerId: first, transactionType: 'sale' });

  expect(await tom.get('customer', last)).toMatchObject({
    email: 'late@example.com',
    tags: ['Own', 'Late'],
    deletedAt: null,
  });
  expect(await notesOn(last)).toContain('Late note');
  expect(await tom.get('request', request)).toMatchObject({ customerId: last });
  expect(await tom.push(edits.restore('customer', first))).toMatchObject([{ code: 'conflict' }]);
});

test('two people who merge a pair in opposite ways leave one customer', async () => {
  const [one, other] = await addCustomers(tom, 'One', 'Other');
  await lead.apply(merge(one, other));
  await tom.apply(merge(other, one));
  expect(await tom.get('customer', other)).toMatchObject({ deletedAt: null, mergedIntoId: null });
});

test('only a lead or the owner of both may merge, and only live customers', async () => {
  const [own, deleted] = await addCustomers(tom, 'Own', 'Deleted');
  const [leads] = await addCustomers(lead, 'The lead’s');
  await tom.apply(edits.delete('customer', deleted));
  const results = await tom.push(
    merge(own, leads),
    merge(leads, own),
    merge(own, deleted),
    merge(own, 'nobody'),
  );
  expect(results.map(({ code }) => code)).toEqual([
    'forbidden',
    'forbidden',
    'conflict',
    'conflict',
  ]);
});

test('pairs share a phone or an e-mail, until they are marked as different people', () => {
  const customer = (id, fields) => ({ id, phones: [], email: null, distinctFrom: [], ...fields });
  const pairs = findDuplicates([
    customer('e', {}),
    customer('d', { phones: ['2'], distinctFrom: ['a'] }),
    customer('c', { email: 'x' }),
    customer('b', { phones: ['1'], email: 'x' }),
    customer('a', { phones: ['1', '2'], email: 'x' }),
  ]);
  expect(pairs.map(({ id }) => id)).toEqual(['ac', 'ab']);
});
