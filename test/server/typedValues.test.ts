import { edits } from '@domain/sync/edits';
import { expect, test } from 'vitest';
import { openOffice } from '../support/Person';
import { serverForFile } from '../support/serverForFile';

const server = await serverForFile();
const { lead } = await openOffice(server, [], { country: 'TR', timeZone: 'Europe/Istanbul' });

test('phones sent as typed are read for the team’s country', async () => {
  const phones = ['0532 123 45 67', '0090 532 123 45 67', '+90 (0533) 123 45 67'];
  const id = await lead.create('customer', { name: 'Ayşe', phones });
  await lead.apply(edits.remove('customer', id, { phones: ['0533 123 45 67'] }));
  expect((await lead.get('customer', id)).phones).toEqual(['+905321234567']);
  await expect(lead.apply(edits.add('customer', id, { phones: ['12'] }))).rejects.toThrow('phone');
});

test('a task due on a date alone is due at the end of the team’s day', async () => {
  const id = await lead.create('task', { title: 'Call back', dueAt: '2030-01-01' });
  expect((await lead.get('task', id)).dueAt).toBe('2030-01-01T20:59:59.999Z');
});

test('a request’s named source is always of its source’s kind', async () => {
  const sourceId = await lead.create('source', { name: 'Homefinder', kind: 'portal' });
  const id = await lead.logRequest({ sourceId });
  expect(await lead.get('request', id)).toMatchObject({ source: 'portal', sourceId });
  await lead.apply(edits.update('request', id, { source: 'phone' }));
  expect(await lead.get('request', id)).toMatchObject({ source: 'phone', sourceId: null });
});
