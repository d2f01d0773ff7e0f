import type { AnyRecord, RecordOf, RecordType } from '../records';
import type { Appointment } from '../records/appointment';
import type { Customer } from '../records/customer';
import type { Listing } from '../records/listing';
import type { Project } from '../records/project';
import type { CustomerRequest } from '../records/request';
import type { Task } from '../records/task';
import type { RecordSource } from '../store/RecordSource';

export interface Holding {
  type: RecordType;
  record: AnyRecord;
  /** Otherwise it is the office's work too, and passes on. */
  isErased: boolean;
}

/** All that a user holds in a team, and which of it goes when they delete their data. */
export function planErasure(records: RecordSource, userId: string): Holding[] {
  const isOwn = ownWorkTests(records, userId);
  const held = <Type extends RecordType>(
    type: Type,
    field: keyof RecordOf<Type> & string,
    isErased: (record: RecordOf<Type>) => boolean = () => true,
  ) =>
    records
      .where(type, field, userId)
      .map((record) => ({ type, record, isErased: isErased(record) }));

  const withPhotos = [
    ...held('listing', 'ownerId', isOwn.listing),
    ...held('project', 'ownerId', isOwn.project),
  ];
  const photos = withPhotos.flatMap(({ record: { id }, isErased }) =>
    records
      .where('image', 'ownerId', id)
      .map((record): Holding => ({ type: 'image', record, isErased })),
  );
  return [
    ...held('customer', 'ownerId', isOwn.customer),
    ...held('request', 'assigneeId', isOwn.request),
    ...withPhotos,
    ...photos,
    ...held('note', 'authorId'),
    ...held('answer', 'answeredBy'),
    ...held('appointment', 'ownerId', isOwn.appointment),
    ...held('task', 'assigneeId', isOwn.task),
    ...held('task', 'creatorId', isOwn.task).filter(({ isErased }) => !isErased),
  ];
}

/** Whether a record is the user's alone: made and held by them, and added to by nobody else. */
function ownWorkTests(records: RecordSource, userId: string) {
  const allTheirs = (...ids: (string | null)[]) => ids.every((id) => id === userId);
  // What has no author was written by the server.
  const isColleague = (id: string | null) => id !== null && id !== userId;
  const historyOf = (requestId: string) => records.where('historyEvent', 'requestId', requestId);
  const hasOwnPhotos = (id: string) =>
    !records.where('image', 'ownerId', id).some(({ creatorId }) => isColleague(creatorId));

  const task = ({ creatorId, assigneeId }: Task) => allTheirs(creatorId, assigneeId);

  const appointment = ({ id, requestId }: Appointment) =>
    !historyOf(requestId).some(
      ({ kind, payload, actorId }) =>
        kind === 'appointment' &&
        payload.appointmentId === id &&
        payload.action === 'booked' &&
        isColleague(actorId),
    );

  // Whatever a colleague notes, answers, books or edits on a request is in its history.
  const request = ({ id, creatorId, assigneeId, sharedWith, importId, status }: CustomerRequest) =>
    allTheirs(creatorId, assigneeId, ...sharedWith) &&
    !importId &&
    status !== 'won' &&
    !historyOf(id).some(({ actorId }) => isColleague(actorId)) &&
    records.where('task', 'requestId', id).every(task);

  const listing = ({ id, creatorId, ownerId, importId }: Listing) =>
    allTheirs(creatorId, ownerId) &&
    !importId &&
    hasOwnPhotos(id) &&
    records.where('request', 'listingId', id).every(({ assigneeId }) => allTheirs(assigneeId)) &&
    records.where('appointment', 'listingId', id).every((viewing) => allTheirs(viewing.ownerId));

  const project = ({ id, creatorId, ownerId }: Project) =>
    allTheirs(creatorId, ownerId) &&
    hasOwnPhotos(id) &&
    records.where('listing', 'projectId', id).every(listing);

  const customer = ({ id, creatorId, ownerId, importId }: Customer): boolean =>
    allTheirs(creatorId, ownerId) &&
    !importId &&
    !records.where('note', 'parentId', id).some(({ authorId }) => isColleague(authorId)) &&
    records.where('request', 'customerId', id).every(request) &&
    records.where('listing', 'customerId', id).every(listing) &&
    records.where('customer', 'mergedIntoId', id).every(customer);

  return { task, appointment, request, listing, project, customer };
}
