import { randomUUID } from 'node:crypto';
import { edits } from '@domain/sync/edits';
import { DAY, MINUTE, toInstant } from '@domain/time';
import { expect, test } from 'vitest';
import { openOffice } from '../support/Person';
import { serverForFile } from '../support/serverForFile';

const server = await serverForFile();
const {
  lead,
  agents: [tom],
} = await openOffice(server, ['Tom']);

const madeAgo = (minutes, edit) => ({ ...edit, at: toInstant(Date.now() - minutes * MINUTE) });
const historyOf = async (id) =>
  (await lead.list('historyEvent')).filter(({ requestId }) => requestId === id);

test('a new request takes its defaults, and the server sets what is its to set', async () => {
  const id = await tom.logRequest({
    teamId: randomUUID(),
    creatorId: lead.id,
    customer: { ownerId: lead.id },
  });
  const request = await tom.get('request', id);
  expect(request).toMatchObject({
    assigneeId: tom.id,
    creatorId: tom.id,
    currency: 'GBP',
    status: 'new',
    source: 'other',
    side: 'seeking',
  });
  expect((await tom.get('customer', request.customerId)).ownerId).toBe(tom.id);
});

test('the latest edit of each field wins, and the value that lost stays in history', async () => {
  const id = await tom.logRequest();
  await lead.apply(madeAgo(1, edits.update('request', id, { targetArea: 'Clifton' })));
  await tom.apply(
    madeAgo(5, edits.update('request', id, { targetArea: 'Easton', description: 'Quiet street' })),
  );
  expect(await lead.get('request', id)).toMatchObject({
    targetArea: 'Clifton',
    description: 'Quiet street',
  });
  expect(await historyOf(id)).toContainEqual(
    expect.objectContaining({ actorId: tom.id, payload: { superseded: { targetArea: 'Easton' } } }),
  );
});

test('a stamp from the future does not shut out later edits', async () => {
  const id = await tom.logRequest();
  await tom.apply(madeAgo(-DAY / MINUTE, edits.update('request', id, { targetArea: 'Easton' })));
  await lead.apply(edits.update('request', id, { targetArea: 'Clifton' }));
  expect((await lead.get('request', id)).targetArea).toBe('Clifton');
});

test('each element of a list merges by itself', async () => {
  const id = await tom.create('customer', { name: 'Ana', tags: ['old'] });
  await lead.apply(
    madeAgo(2, edits.add('customer', id, { tags: ['investor'] })),
    madeAgo(2, edits.remove('customer', id, { tags: ['old'] })),
  );
  await tom.apply(madeAgo(3, edits.add('customer', id, { tags: ['cash', 'old'] })));
  expect((await lead.get('customer', id)).tags).toEqual(['investor', 'cash']);
});

test('a merge that would break a rule is refused and leaves no trace', async () => {
  const id = await tom.logRequest({ budgetMin: 100, budgetMax: 500 });
  await lead.apply(edits.update('request', id, { budgetMax: 200 }));
  expect(
    await tom.push(edits.update('request', id, { budgetMin: 300, status: 'offer' })),
  ).toMatchObject([{ status: 'refused', code: 'invalid' }]);
  expect(await lead.get('request', id)).toMatchObject({ budgetMin: 100, status: 'new' });
  expect(await historyOf(id)).toHaveLength(2);
});

test('a lost request needs a reason, which goes when it moves on', async () => {
  const id = await tom.logRequest();
  expect(
    await tom.push(edits.update('request', id, { status: 'lost', lostReason: ' ' })),
  ).toMatchObject([{ message: 'Reason required' }]);
  await tom.apply(
    edits.update('request', id, { status: 'lost', lostReason: 'Moved away' }),
    edits.update('request', id, { status: 'contacted' }),
  );
  expect(await tom.get('request', id)).toMatchObject({ status: 'contacted', lostReason: null });
});

test('a change sent twice gets its first answer and has one effect', async () => {
  const id = await tom.logRequest();
  const change = {
    ...madeAgo(-60, edits.update('request', id, { status: 'offer' })),
    id: randomUUID(),
  };
  await Promise.all([tom.apply(change, change), tom.apply(change)]);
  await lead.apply(edits.update('request', id, { status: 'won' }));
  await tom.apply(change);
  expect((await tom.get('request', id)).status).toBe('won');
  expect(await historyOf(id)).toHaveLength(3);
});

test('a malformed change is refused alone', async () => {
  const results = await tom.push(
    { type: 'spaceship', op: 'create', recordId: randomUUID() },
    { ...edits.create('customer', randomUUID(), { name: 'Ana' }), id: 'nonsense' },
    edits.create('customer', randomUUID(), { name: 'A\0' }),
    edits.create('customer', randomUUID(), { name: 'Ana', phones: ['12'] }),
    edits.create('historyEvent', randomUUID(), {}),
    edits.create('customer', randomUUID(), { name: 'Ana 🏡' }),
  );
  expect(results.map(({ status }) => status)).toEqual([...Array(5).fill('refused'), 'applied']);
});

test('only its author corrects a note, and every wording is kept', async () => {
  const id = randomUUID();
  await tom.apply(
    madeAgo(
      9,
      edits.create('note', id, {
        parentType: 'request',
        parentId: await tom.logRequest(),
        text: 'First',
      }),
    ),
  );
  await tom.apply(
    madeAgo(1, edits.update('note', id, { text: 'Third' })),
    madeAgo(5, edits.update('note', id, { text: 'Second' })),
  );
  expect(await lead.push(edits.update('note', id, { text: 'Mine now' }))).toMatchObject([
    { code: 'forbidden' },
  ]);
  expect(await lead.get('note', id)).toMatchObject({
    text: 'Third',
    editedAt: expect.any(String),
    revisions: [{ text: 'First' }, { text: 'Second' }],
  });
});

test('an edit never revives a deleted record, and a restore brings back what went with it', async () => {
  const id = await tom.logRequest();
  const { customerId } = await tom.get('request', id);
  const deletedFirst = await tom.create('request', { customerId, transactionType: 'rental' });
  await tom.apply(edits.delete('request', deletedFirst), edits.delete('customer', customerId));

  await lead.apply(edits.update('request', id, { targetArea: 'Clifton' }));
  const noteId = await lead.create('note', {
    parentType: 'request',
    parentId: id,
    text: 'Written meanwhile',
  });
  expect((await tom.get('request', id)).deletedAt).not.toBeNull();

  await tom.apply(edits.restore('customer', customerId));
  expect(await tom.get('request', id)).toMatchObject({ deletedAt: null, targetArea: 'Clifton' });
  expect((await tom.get('note', noteId)).deletedAt).toBeNull();
  expect((await tom.get('request', deletedFirst)).deletedAt).not.toBeNull();
});

test('a record deleted in its own right stays deleted when its parent is restored', async () => {
  const id = await lead.logRequest();
  const { customerId } = await lead.get('request', id);
  await lead.apply(
    edits.delete('customer', customerId),
    edits.delete('request', id),
    edits.restore('customer', customerId),
  );
  expect((await lead.get('request', id)).deletedAt).not.toBeNull();
});
