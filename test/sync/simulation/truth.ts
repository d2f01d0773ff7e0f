// What the database holds and who may see it, worked out with none of the product's code.
import camelCase from 'lodash/camelCase.js';
import memoize from 'lodash/memoize.js';
import snakeCase from 'lodash/snakeCase.js';

const theTeam = () => true;

const seesRequest = (user, request) =>
  user.role === 'lead' || request.assigneeId === user.id || request.sharedWith.includes(user.id);

const viaRequest = (user, requestId, truth) => {
  const request = truth.request.get(requestId);
  return request !== undefined && seesRequest(user, request);
};
const viaItsRequest = (user, { requestId }, truth) => viaRequest(user, requestId, truth);

const SEEN_BY = {
  team: theTeam,
  user: theTeam,
  campaign: theTeam,
  source: theTeam,
  questionSet: theTeam,
  leagueScore: theTeam,
  customer: theTeam,
  listing: theTeam,
  project: theTeam,
  image: theTeam,
  request: seesRequest,
  appointment: viaItsRequest,
  answer: viaItsRequest,
  historyEvent: viaItsRequest,
  note: (user, note, truth) =>
    note.parentType === 'customer' || viaRequest(user, note.parentId, truth),
  task: (user, task) => user.role === 'lead' || [task.assigneeId, task.creatorId].includes(user.id),
  notification: (user, alert, truth) =>
    alert.recipientId === user.id && (!alert.requestId || viaItsRequest(user, alert, truth)),
};

export const TYPES = Object.keys(SEEN_BY);

/** The record as this user may have it, or undefined. */
export function asSeenBy(userId, type, record, truth) {
  const user = truth.user.get(userId);
  if (!user || user.deletedAt || user.teamId !== record.teamId) return undefined;
  if (!SEEN_BY[type](user, record, truth)) return undefined;
  const withheld = type === 'team' && user.role !== 'lead';
  return withheld ? { ...record, inviteCode: null, intakeKey: null } : record;
}

const fieldOf = memoize(camelCase);

function toRecord(row) {
  const record = {};
  for (const [column, value] of Object.entries(row)) {
    const isTime = value && /(^|_)at$/.test(column);
    record[fieldOf(column)] = isTime ? new Date(value).toISOString() : value;
  }
  return record;
}

/** A team's rows: for each type, a map from id to record. */
export async function readTruth(sql, teamId, types = TYPES) {
  const selects = types.map(
    (type) => `select '${type}' as type, to_jsonb(t) - '{version,audience,stamps}'::text[] as row
      from ${snakeCase(type)}s t where team_id = $1`,
  );
  const name = `truth of ${types.length}`;
  const { rows } = await sql.query({ name, text: selects.join(' union all '), values: [teamId] });
  const truth = Object.fromEntries(types.map((type) => [type, new Map()]));
  for (const { type, row } of rows) truth[type].set(row.id, toRecord(row));
  return truth;
}

/** The part of the truth that decides who sees what. */
export const readAccess = (sql, teamId) => readTruth(sql, teamId, ['user', 'request']);
