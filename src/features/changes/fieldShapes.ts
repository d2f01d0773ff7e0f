import { OUTCOME_LOOK } from '@/features/appointments/outcomeLook';
import {
  PROPERTY_LABELS,
  REQUEST_FIELD_LABELS,
  ROLE_LABELS,
  SIDE_LABELS,
  SOURCE_LABELS,
  STATUS_LABELS,
  TRANSACTION_LABELS,
} from '@domain/labels';
import { LISTING_FIELD_LABELS, LISTING_STATUS_LABELS } from '@domain/listings/labels';
import { rulesFor, type RecordType } from '@domain/records';
import { CALL_LABELS } from '@domain/requests/calls';
import type { Change } from '@domain/sync/change';
import mapValues from 'lodash/mapValues.js';
import upperFirst from 'lodash/upperFirst.js';
import type { z } from 'zod';

type Labels = Partial<Record<string, string>>;

const LABELS_BY_TYPE: Partial<Record<RecordType, Labels>> = {
  request: REQUEST_FIELD_LABELS,
  listing: LISTING_FIELD_LABELS,
};

/** For fields whose name does not read as a label. */
const LABELS: Labels = {
  email: 'E-mail',
  text: 'Note',
  value: 'Answer',
  parentId: 'Written on',
  startAt: 'Starts',
  endAt: 'Ends',
  dueAt: 'Due',
  pushOptIn: 'Alerts',
  emailOptIn: 'E-mail alerts',
  leagueEnabled: 'League',
  intakeEnabled: 'Inquiry form',
};

export const labelOf = (type: RecordType, field: string) =>
  LABELS_BY_TYPE[type]?.[field] ??
  LABELS[field] ??
  upperFirst(field.replace(/Id$/, '').replace(/[A-Z]/g, ' $&').toLowerCase());

const CHOICES: Partial<Record<string, Record<string, string>>> = {
  transactionType: TRANSACTION_LABELS,
  propertyType: PROPERTY_LABELS,
  side: SIDE_LABELS,
  source: SOURCE_LABELS,
  kind: SOURCE_LABELS,
  status: STATUS_LABELS,
  role: ROLE_LABELS,
  callOutcome: CALL_LABELS,
  outcome: mapValues(OUTCOME_LOOK, 'label'),
};

export const choicesFor = (type: RecordType, field: string) =>
  type === 'listing' && field === 'status'
    ? (LISTING_STATUS_LABELS as Record<string, string>)
    : CHOICES[field];

const MONEY = ['budgetMin', 'budgetMax', 'closingPrice', 'commission', 'price', 'cost'];

export const holdsMoney = (field: string) => MONEY.includes(field);
export const holdsTime = (field: string) => field.endsWith('At');

const SET_BY_THE_APP: Partial<Record<RecordType, string[]>> = {
  customer: ['distinctFrom'],
  note: ['parentType'],
  answer: ['questionSetId', 'questionId', 'questionText', 'questionType'],
  image: ['ownerType', 'width', 'height', 'position'],
};

export const isForPeople = (type: RecordType, field: string) =>
  field in rulesFor(type).schema.shape && !SET_BY_THE_APP[type]?.includes(field);

/** Whether a person chose the field's value, rather than leaving a form's default in place. */
export function isTypedIn({ type, op, set }: Change, field: string) {
  if (!isForPeople(type, field)) return false;
  const schema = rulesFor(type).schema.shape[field] as z.ZodType;
  return op !== 'create' || set?.[field] !== schema.safeParse(undefined).data;
}
