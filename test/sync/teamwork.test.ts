import { randomUUID } from 'node:crypto';
import { refusedChanges, resend } from '@/features/changes/refusedChanges';
import { assignEdits, shareEdits, tallyPeople } from '@/features/sharing/sharingEdits';
import { Refusal } from '@domain/Refusal';
import { edits } from '@domain/sync/edits';
import { expect, test, vi } from 'vitest';

const refusal = { code: 'invalid', message: 'No' };
const refused = (edit) => ({ change: { ...edit, id: randomUUID() }, refusal });

const [customer, request, note, unrelated, edit] = [
  edits.create('customer', 'maya', { name: 'Maya' }),
  edits.create('request', 'flat', { customerId: 'maya' }),
  edits.create('note', 'dog', { parentId: 'flat', text: 'Has a dog' }),
  edits.update('request', 'house', { budgetMin: 1 }),
  edits.update('request', 'flat', { status: 'offer' }),
].map(refused);

test('changes that failed for want of a refused record are listed under it, at any depth', () => {
  const waiting = { change: edits.delete('request', 'flat') };
  expect(refusedChanges([customer, request, note, unrelated, edit, waiting])).toEqual([
    { ...customer, dependents: [request.change, note.change, edit.change] },
    { ...unrelated, dependents: [] },
  ]);
});

test('a resend lets go of only those changes that were saved again', async () => {
  const [group] = refusedChanges([customer, request, note, edit]);
  const refusing = ({ change }) => ({
    save: async (sent) => sent === change && Promise.reject(new Refusal('invalid', 'Still no')),
    discard: vi.fn(),
  });

  const atOnce = refusing(customer);
  await expect(resend(atOnce, group)).rejects.toThrow('Still no');
  expect(atOnce.discard).not.toHaveBeenCalled();

  const later = refusing(note);
  await resend(later, group);
  expect(later.discard).toHaveBeenCalledWith(
    [customer, request, edit].map(({ change }) => change.id),
  );
});

test('sharing or assigning a selection touches only the people it names', () => {
  const requests = [
    { id: 'a', assigneeId: 'tom', sharedWith: ['eve', 'sam'] },
    { id: 'b', assigneeId: 'eve', sharedWith: [] },
    { id: 'c', assigneeId: 'tom', sharedWith: ['kim'] },
  ];
  expect(tallyPeople(requests)('eve')).toEqual({ shared: 1, shareable: 2 });
  expect(shareEdits(requests, { eve: true, sam: false })).toMatchObject([
    { recordId: 'a', add: { sharedWith: [] }, remove: { sharedWith: ['sam'] } },
    { recordId: 'c', add: { sharedWith: ['eve'] }, remove: { sharedWith: [] } },
  ]);
  expect(assignEdits(requests.slice(0, 1), 'eve', ['tom'])).toMatchObject([
    { set: { assigneeId: 'eve' }, add: { sharedWith: ['tom'] }, remove: { sharedWith: ['eve'] } },
  ]);
});
