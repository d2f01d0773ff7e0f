import { formatDayAndTime } from '@/utils/dates';
import { rulesFor, type LooseRecord, type RecordType } from '@domain/records';
import { parentOf } from '@domain/records/links';
import type { Fields } from '@domain/records/RecordRules';
import type { CustomerRequest } from '@domain/records/request';
import { describeNeed } from '@domain/requests/describeRequest';
import type { RecordSource } from '@domain/store/RecordSource';
import upperFirst from 'lodash/upperFirst.js';

const NAMING_FIELDS = ['name', 'title', 'text', 'questionText'];

/** What to call a record of any type, from as many of its fields as are known. */
export function nameRecord(records: RecordSource, type: RecordType, fields: Fields) {
  if (type === 'request' && fields.transactionType) {
    const request = { side: 'seeking', propertyType: 'other', ...fields } as CustomerRequest;
    const customer = records.get('customer', request.customerId);
    return [customer?.name, describeNeed(request)].filter(Boolean).join(' · ');
  }
  if (typeof fields.startAt === 'string') return formatDayAndTime(fields.startAt);
  const name = NAMING_FIELDS.map((field) => fields[field]).find(Boolean);
  return String(name ?? upperFirst(rulesFor(type).noun));
}

/** `Listing`, or for what belongs to another record, `Note on Maya Collins`. */
export function placeRecord(records: RecordSource, type: RecordType, record: LooseRecord) {
  const noun = upperFirst(rulesFor(type).noun);
  const parent = type === 'request' ? undefined : parentOf(records, type, record);
  return parent ? `${noun} on ${nameRecord(records, parent.type, parent.record)}` : noun;
}
