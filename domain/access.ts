import type { CustomerRequest } from './records/request';
import type { Member } from './records/user';
import type { RecordSource } from './store/RecordSource';

export type Actor = Pick<Member, 'id' | 'teamId' | 'role'>;

/** Who sees a record: the whole team (null), or these users. The team's id stands for its leads. */
export type Audience = readonly string[] | null;

export const isLead = (actor: Actor) => actor.role === 'lead';
export const anyone = () => true;
export const nobody = () => false;
export const wholeTeam = (): Audience => null;

/** Permits leads, and the user whom `field` names. */
export const leadOr =
  <Field extends string>(field: Field) =>
  (actor: Actor, record: Record<Field, string | null>) =>
    isLead(actor) || record[field] === actor.id;

export const audienceKeys = (actor: Actor) =>
  isLead(actor) ? [actor.id, actor.teamId] : [actor.id];

export const isInAudience = (actor: Actor, audience: Audience) =>
  audience === null || audienceKeys(actor).some((key) => audience.includes(key));

/** The assignee and those the request is shared with. */
export const peopleOn = (request: CustomerRequest) => [
  ...new Set([request.assigneeId, ...request.sharedWith]),
];

/** Whether an edit left the assignee and the list of sharers untouched. */
export const leavesPeopleAlone = (before: CustomerRequest, after: CustomerRequest) =>
  before.assigneeId === after.assigneeId && before.sharedWith === after.sharedWith;

export const requestAudience = (request: CustomerRequest | undefined): Audience =>
  request ? [request.teamId, ...peopleOn(request)] : [];

export const audienceOfItsRequest = (record: { requestId: string }, records: RecordSource) =>
  requestAudience(records.get('request', record.requestId));
