import assert from 'node:assert/strict';
import { isDeepStrictEqual } from 'node:util';
import sortBy from 'lodash/sortBy.js';

function rulesOver(truth) {
  const all = (type) => [...truth[type].values()];
  const isMember = (id) => truth.user.get(id)?.deletedAt === null;
  const livesUnder = (record, parent) => parent && (record.deletedAt || !parent.deletedAt);
  const underItsRequest = (record) => livesUnder(record, truth.request.get(record.requestId));
  const historyOf = ({ id }, kind) =>
    all('historyEvent').filter((event) => event.requestId === id && event.kind === kind);

  const showcase = {
    'is owned by a member': ({ ownerId }) => isMember(ownerId),
    'lists its photos in order': ({ id, imageIds, deletedAt }) => {
      const photos = all('image').filter((photo) => photo.ownerId === id && !photo.deletedAt);
      return (
        deletedAt ||
        isDeepStrictEqual(
          imageIds,
          sortBy(photos, 'position').map((photo) => photo.id),
        )
      );
    },
  };
  return {
    team: {
      'has a lead': () => all('user').some(({ id, role }) => role === 'lead' && isMember(id)),
    },
    customer: {
      'is owned by a member': ({ ownerId }) => isMember(ownerId),
      'is deleted once merged': ({ mergedIntoId, deletedAt }) => !mergedIntoId || deletedAt,
    },
    request: {
      'lives under its customer': (request) =>
        livesUnder(request, truth.customer.get(request.customerId)),
      'followed a merge': ({ customerId }) => !truth.customer.get(customerId).mergedIntoId,
      'is in the hands of members': ({ assigneeId, sharedWith }) =>
        [assigneeId, ...sharedWith].every(isMember),
      'has its budget in order': ({ budgetMin, budgetMax }) => budgetMin <= (budgetMax ?? Infinity),
      'has a reason just when lost': ({ status, lostReason }) =>
        (status === 'lost') === Boolean(lostReason),
      'was created once': (request) => historyOf(request, 'created').length === 1,
      'has moves in history that lead to its status': (request) => {
        const moves = historyOf(request, 'status').map(({ payload }) => payload);
        const entered = [
          historyOf(request, 'created')[0].payload.status,
          ...moves.map(({ to }) => to),
        ];
        return isDeepStrictEqual(
          entered.sort(),
          [...moves.map(({ from }) => from), request.status].sort(),
        );
      },
    },
    note: {
      'lives under its parent': (note) =>
        livesUnder(note, truth[note.parentType].get(note.parentId)),
      'followed a merge': ({ parentId }) => !truth.customer.get(parentId)?.mergedIntoId,
    },
    answer: {
      'lives under its request': underItsRequest,
      'is the only one to its question': (answer) =>
        all('answer').every(
          (other) =>
            other === answer ||
            ['requestId', 'questionSetId', 'questionId'].some(
              (field) => other[field] !== answer[field],
            ),
        ),
    },
    appointment: {
      'lives under its request': underItsRequest,
      'keeps its start and end together': ({ startAt, endAt }) =>
        Date.parse(endAt) - Date.parse(startAt) === 3_600_000,
    },
    task: {
      'has a time just when done': ({ done, doneAt }) => done === Boolean(doneAt),
      'is in a member’s hands while open': ({ done, assigneeId }) => done || isMember(assigneeId),
    },
    listing: {
      ...showcase,
      'is in no deleted project': ({ projectId }) => !truth.project.get(projectId)?.deletedAt,
      'followed a merge': ({ customerId }) => !truth.customer.get(customerId)?.mergedIntoId,
    },
    project: showcase,
    image: {
      'lives under its owner': (photo) =>
        livesUnder(photo, truth[photo.ownerType].get(photo.ownerId)),
    },
    notification: { 'is not for its actor': ({ actorId, recipientId }) => actorId !== recipientId },
  };
}

/** Every record obeys its rules. */
export function checkRecords(truth) {
  for (const [type, rules] of Object.entries(rulesOver(truth))) {
    for (const record of truth[type].values()) {
      const broken = Object.keys(rules).find((rule) => !rules[rule](record));
      if (broken) assert.fail(`Not true of this ${type}: it ${broken}. ${JSON.stringify(record)}`);
    }
  }
}
