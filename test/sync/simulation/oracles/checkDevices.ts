import assert from 'node:assert/strict';
import sortBy from 'lodash/sortBy.js';
import { asSeenBy, TYPES } from '../truth';

const byId = (records) => sortBy(records, 'id');

/** Each tab shows exactly what its user may see, and has nothing left to send. */
export function checkDevices({ devices, teamId, erasedUserIds }, truth) {
  for (const { name, owner, tabs, disk } of devices) {
    if (truth.user.get(owner).deletedAt) {
      // A device whose sign-in had run out is never told of an erasure, and keeps its queue.
      const wasTold =
        !erasedUserIds.has(owner) ||
        tabs.some(({ session }) => session.state.getState().notice === 'erased');
      const prefix = `${owner}/${teamId}/${wasTold ? '' : 'cache'}`;
      const left = [...disk.values.keys()].filter((key) => key.includes(prefix));
      assert.deepEqual(left, [], `${name} keeps the data of a team that it has left`);
      continue;
    }
    for (const { account } of tabs) {
      const { records, queue } = account.sync.state.getState();
      assert(
        queue.every(({ refusal }) => refusal),
        `${name} has changes waiting`,
      );
      for (const type of TYPES) {
        const visible = [...truth[type].values()].flatMap(
          (row) => asSeenBy(owner, type, row, truth) ?? [],
        );
        const live = visible.filter(({ deletedAt }) => !deletedAt);
        assert.deepEqual(
          { [`${type} on ${name}`]: byId(records.where(type, 'teamId', teamId)) },
          { [`${type} on ${name}`]: byId(visible) },
        );
        assert.deepEqual(byId(records.list(type)), byId(live), `${name} lists other ${type}s`);
      }
    }
  }
}
