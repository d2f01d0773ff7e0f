import assert from 'node:assert/strict';
import { isDeepStrictEqual } from 'node:util';

/** The latest applied edit of each field and list element. A tie goes to the later arrival. */
function latestEdits(verdicts, truth) {
  const latest = new Map();
  const mergedInto = new Map();
  const survivorOf = (id) => (mergedInto.has(id) ? survivorOf(mergedInto.get(id)) : id);
  for (const { change, result, at, userId } of verdicts.values()) {
    if (result.status !== 'applied') continue;
    const { type, op, set = {} } = change;
    const isAnswering = type === 'answer' && op === 'create';
    const id = isAnswering ? answerTo(set, truth)?.id : survivorOf(change.recordId);
    if (set.mergedIntoId && survivorOf(set.mergedIntoId) !== id)
      mergedInto.set(id, set.mergedIntoId);
    if (set.mergedIntoId || (op === 'delete' && id !== change.recordId)) continue;
    const note = (field, value, element = undefined) => {
      const key = [id, field, element].join();
      // Any edit of a record is later than its creation, whatever the clocks say.
      const edit = {
        type,
        id,
        field,
        element,
        value,
        at: op === 'create' && !isAnswering ? 0 : at,
      };
      if (edit.at >= (latest.get(key)?.at ?? 0)) latest.set(key, edit);
    };

    const ownedByCreator = op === 'create' && type !== 'image' && 'ownerId' in set;
    for (const [field, value] of Object.entries(
      ownedByCreator ? { ...set, ownerId: userId } : set,
    )) {
      if (field === 'sharedWith') for (const element of value) note(field, true, element);
      else note(field, value);
    }
    for (const [lists, isHeld] of [
      [change.add, true],
      [change.remove, false],
    ]) {
      for (const [field, elements] of Object.entries(lists ?? {}))
        for (const element of elements) note(field, isHeld, element);
    }
    if (op === 'delete' || op === 'restore') note('deletedAt', op === 'delete');
  }
  return latest.values();
}

const answerTo = (subject, truth) =>
  [...truth.answer.values()].find((answer) =>
    ['requestId', 'questionSetId', 'questionId'].every((field) => answer[field] === subject[field]),
  );

/** The ways in which the product may overrule the latest edit. */
function isOverruled({ type, id, field, element, value }, record, truth, world) {
  const target = element ?? value;
  const applied = [...world.witness.verdicts.values()].filter(
    ({ result }) => result.status === 'applied',
  );
  const wasDone = (matches) => applied.some(({ change }) => change.set && matches(change));

  if (world.purgedIds.has(target) || truth.user.get(target)?.deletedAt) return true;
  if (truth.customer.get(target)?.mergedIntoId) return true;
  if (type === 'user' && record.deletedAt) return true;
  if (world.erasedUserIds.size > 0 && (type === 'answer' || field === 'role')) return true;
  if (type === 'customer' && record.mergedIntoId) return true;
  // A survivor gains the other's phones, tags and wish not to be contacted.
  if (type === 'customer') return value === false && field !== 'deletedAt' && isSurvivor(id, truth);
  if (field === 'sharedWith') return world.successorIds.has(element);
  if (field === 'projectId')
    return applied.some(({ change }) => change.type === 'project' && change.op === 'delete');
  if (field === 'deletedAt') {
    // A record goes and returns with its parent, and an answer returns when it is given again.
    return type === 'answer' || (!value && record.deletedWith !== null);
  }
  if (type !== 'request' || field !== 'status') return false;
  if (record.status === 'contacted')
    return value === 'new' && wasDone(({ set }) => set.parentId === id && set.callOutcome);
  return (
    record.status === 'appointment_set' &&
    ['new', 'contacted'].includes(value) &&
    wasDone((change) => change.type === 'appointment' && change.set.requestId === id)
  );
}

const isSurvivor = (id, truth) =>
  [...truth.customer.values()].some(({ mergedIntoId }) => mergedIntoId === id);

/** Each field holds its latest edit. */
export function checkFields(world, truth) {
  for (const edit of latestEdits(world.witness.verdicts, truth)) {
    const { type, id, field, element, value } = edit;
    const record = truth[type].get(id);
    if (!record) continue;
    const stored = field === 'deletedAt' ? record.deletedAt !== null : record[field];
    const held = element === undefined ? stored : stored.includes(element);
    if (isDeepStrictEqual(held, value) || isOverruled(edit, record, truth, world)) continue;
    assert.fail(
      `${type} ${id} has ${field} ${element ?? ''} ${held}, but its latest edit is ${value}`,
    );
  }
}
