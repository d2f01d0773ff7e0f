import assert from 'node:assert/strict';

const timesIn = (values, value) => values.filter((other) => other === value).length;

/** Each saved change is listed as refused, or was applied once. Typed words never repeat. */
export function checkChanges({ witness, purgedIds, erasedUserIds }, truth) {
  for (const { id, device, userId, givenUp } of witness.saves.values()) {
    if (givenUp || truth.user.get(userId).deletedAt) continue;
    const { queue } = device.tabs[0].account.sync.state.getState();
    const isListed = queue.some(({ change, refusal }) => change.id === id && refusal.message);
    const isApplied = witness.verdicts.get(id)?.result.status === 'applied';
    assert(
      isListed !== isApplied,
      `${id} is ${isApplied ? 'applied, yet listed as refused' : 'lost'}`,
    );
  }

  const history = [...truth.historyEvent.values()];
  const toldInHistory = history.flatMap(({ payload }) => [
    payload.changes?.description?.to,
    payload.superseded?.description,
    payload.value,
  ]);
  for (const { change, result } of witness.verdicts.values()) {
    const { id, type, op, recordId, set = {} } = change;
    if (purgedIds.has(recordId) || purgedIds.has(set.requestId)) continue;
    // An erasure takes the words out of the history of answers.
    if (type === 'answer' && erasedUserIds.size > 0) continue;
    const times = result.status === 'applied' ? 1 : 0;
    const record = truth[type].get(recordId);
    const expectTimes = (found, what) => assert.equal(found, times, `${id} left ${found} ${what}`);

    if (op === 'create' && type !== 'answer') expectTimes(record ? 1 : 0, 'records');
    if (type === 'request' && op === 'update' && set.description)
      expectTimes(timesIn(toldInHistory, set.description), 'entries in history');
    if (type === 'answer' && set.value)
      expectTimes(timesIn(toldInHistory, set.value), 'entries in history');
    if (type === 'note' && set.text) {
      const wordings = record ? [record, ...record.revisions].map(({ text }) => text) : [];
      expectTimes(timesIn(wordings, set.text), 'wordings');
    }
  }
}
