import { FIRST_NAMES, LAST_NAMES } from './words';

export const SAMPLE_PASSWORD = 'open-the-door';

const STAFF = ['Nora Whitlock', 'Tom Adeyemi', 'Priya Raman', 'Callum Reid', 'Elif Demir'];

/** The member at index 0 is the lead. */
export const staffName = (index: number) =>
  STAFF[index] ??
  `${FIRST_NAMES[index % FIRST_NAMES.length]} ${LAST_NAMES[index % LAST_NAMES.length]}`;

export const loginOf = (index: number, domain = 'harbour.example') =>
  `${STAFF[index]?.split(' ')[0]?.toLowerCase() ?? `agent${index}`}@${domain}`;
