import assert from 'node:assert/strict';
import { ChunkStorage } from '@/sync/ChunkStorage';
import { readHomeCopy } from '@/sync/HomeCopy';
import { cachePrefix } from '@/sync/storageKeys';
import countBy from 'lodash/countBy.js';
import pickBy from 'lodash/pickBy.js';
import { asSeenBy, TYPES } from '../truth';

/** What each device would open Home with is current, its user's to see, and rightly counted. */
export async function checkHomeCopies({ devices, teamId }, truth) {
  for (const { name, owner, disk } of devices) {
    if (truth.user.get(owner).deletedAt) continue;
    const prefix = cachePrefix({ userId: owner, teamId });
    const storage = new ChunkStorage(disk.storageFor({ isRunning: true }), prefix);
    const copy = await readHomeCopy(storage, 0);
    if (!copy && disk.hasBeenFull) continue;
    const { records, requestTotals } = copy;

    for (const type of TYPES) {
      for (const record of records.where(type, 'teamId', teamId)) {
        const row = truth[type].get(record.id);
        const seen = row && asSeenBy(owner, type, row, truth);
        assert.deepEqual(record, seen, `${name} keeps a stale ${type} for Home`);
      }
    }
    const requests = [...truth.request.values()].filter(
      (row) => !row.deletedAt && asSeenBy(owner, 'request', row, truth),
    );
    assert.deepEqual(pickBy(requestTotals), countBy(requests, 'status'), `${name} miscounts`);
  }
}
