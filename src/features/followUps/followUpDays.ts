import moment, { type MomentInput } from 'moment';

// Noon, so that a colleague some zones away sees the same day.
export const noonOn = (day: MomentInput) => moment(day).startOf('day').hour(12).toISOString();

export const inDays = (days: number) => noonOn(moment().add(days, 'days'));
