import { isOpen, type CustomerRequest } from '@domain/records/request';
import memoize from 'lodash/memoize.js';
import moment from 'moment';

const dayAround = memoize((now: number) => ({
  start: moment(now).startOf('day').toISOString(),
  end: moment(now).endOf('day').toISOString(),
}));

/** A follow-up is due on a day, in the device's zone, and lapses when the request closes. */
export function followUpState(request: CustomerRequest, now: number) {
  const { followUpAt } = request;
  if (!followUpAt || !isOpen(request)) return null;
  const { start, end } = dayAround(now);
  if (followUpAt < start) return 'overdue';
  return followUpAt <= end ? 'today' : 'later';
}

export const isFollowUpOverdue = (request: CustomerRequest, now: number) =>
  followUpState(request, now) === 'overdue';
