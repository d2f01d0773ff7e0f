export const SECOND = 1000;
export const MINUTE = 60 * SECOND;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

/** Instants are kept in this one spelling, so they compare and sort as text. */
export const toInstant = (time: number | string | Date) => new Date(time).toISOString();
