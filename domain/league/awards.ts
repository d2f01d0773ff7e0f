import type { Appointment } from '../records/appointment';
import type { HistoryEvent } from '../records/historyEvent';
import type { CustomerRequest } from '../records/request';
import type { Task } from '../records/task';
import { milestonesOf, movesIn } from '../requests/milestones';
import type { AwardKind } from './points';

export interface Award {
  recordId: string;
  kind: AwardKind;
  userId: string;
  /** When the deed was done, which decides its month. */
  at: string;
}

export const canScore = (request: CustomerRequest | undefined): request is CustomerRequest =>
  request !== undefined && !request.deletedAt && !request.importId;

export function requestAwards(
  request: CustomerRequest | undefined,
  history: readonly HistoryEvent[],
): Award[] {
  if (!canScore(request)) return [];
  const { created, offer, won } = milestonesOf(request, movesIn(history));
  const earning = [
    ['request', created],
    ['offer', offer],
    ['won', won],
  ] as const;
  return earning.flatMap(([kind, move]) =>
    move ? { recordId: request.id, kind, userId: move.userId, at: move.at } : [],
  );
}

export function appointmentAward(appointment: Appointment | undefined): Award | undefined {
  if (appointment?.outcome !== 'held' || appointment.deletedAt) return undefined;
  const { id, ownerId, startAt } = appointment;
  return { recordId: id, kind: 'appointment', userId: ownerId, at: startAt };
}

export function taskAward(task: Task | undefined): Award | undefined {
  if (!task?.doneAt || !task.dueAt || task.doneAt > task.dueAt || task.deletedAt) return undefined;
  return { recordId: task.id, kind: 'task', userId: task.assigneeId, at: task.doneAt };
}
