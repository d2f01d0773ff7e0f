import { TRANSACTION_LABELS } from '@domain/labels';
import type { Customer } from '@domain/records/customer';
import type { Listing } from '@domain/records/listing';
import type { CustomerRequest } from '@domain/records/request';
import { formatMoney } from '@domain/text/formatMoney';
import { formatPhone } from '@domain/text/phone';
import type { ImportRow } from '@domain/transfer/imports';
import compact from 'lodash/compact.js';

type Read = Partial<Customer & Listing & Omit<CustomerRequest, keyof Listing>>;

/** A row of any kind in two lines. One that was refused may lack any of its fields. */
export function describeRow({ fields, customer }: ImportRow) {
  const read: Read = { ...customer, ...fields };
  const { title, name, phones = [], tags = [], transactionType, currency, areaM2 } = read;
  const amounts = [read.price, read.budgetMin, read.budgetMax].flatMap((amount) =>
    typeof amount === 'number' && currency ? formatMoney(amount, currency) : [],
  );
  const facts = [
    transactionType && TRANSACTION_LABELS[transactionType],
    amounts.join(' – '),
    read.rooms && `Rooms: ${read.rooms}`,
    areaM2 && `${areaM2} m²`,
    read.addressText,
    read.targetArea,
    ...phones.map((phone) => formatPhone(phone).replaceAll(' ', '\u00a0')),
    read.email,
    tags.join(', '),
  ];
  return { title: title || name || 'No name', detail: compact(facts).join(' · ') };
}
