import assert from 'node:assert/strict';
import sumBy from 'lodash/sumBy.js';

const POINTS = { request: 2, appointment: 5, offer: 10, won: 30, task: 3 };

/** The league, kept up change by change, equals a recount from the records. */
export function checkLeague({ userIds, erasedUserIds }, truth) {
  const live = (type) => [...truth[type].values()].filter(({ deletedAt }) => !deletedAt);
  const scores = live('leagueScore');
  const awarded = (kind, some) => sumBy(some, ({ breakdown }) => breakdown[kind] ?? 0);
  const firstAssigneeOf = ({ id }) =>
    live('historyEvent').find(({ requestId, kind }) => requestId === id && kind === 'created')
      .payload.assigneeId;

  const earners = {
    request: live('request').map(firstAssigneeOf),
    appointment: live('appointment').map(({ outcome, ownerId }) => outcome === 'held' && ownerId),
    task: live('task').map(
      ({ done, doneAt, dueAt, assigneeId }) => done && doneAt <= dueAt && assigneeId,
    ),
  };
  for (const userId of userIds) {
    const own = scores.filter((score) => score.userId === userId);
    for (const [kind, ids] of Object.entries(earners)) {
      const earned = erasedUserIds.has(userId) ? 0 : ids.filter((id) => id === userId).length;
      assert.equal(awarded(kind, own), earned, `${userId} has the wrong count of ${kind} awards`);
    }
  }

  const wins = live('request').filter(({ status }) => status === 'won').length;
  if (erasedUserIds.size === 0) assert.equal(awarded('won', scores), wins, 'Wins are miscounted');
  for (const score of scores)
    assert.equal(
      score.points,
      sumBy(Object.keys(POINTS), (kind) => POINTS[kind] * awarded(kind, [score])),
    );
}
