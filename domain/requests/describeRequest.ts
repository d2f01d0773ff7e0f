import { PROPERTY_LABELS } from '../labels';
import type { CustomerRequest } from '../records/request';
import { formatMoney } from '../text/formatMoney';

const PURPOSES = {
  seeking: { sale: 'to buy', rental: 'to rent', other: 'inquiry' },
  offering: { sale: 'to sell', rental: 'to let', other: 'on offer' },
};

/** `Flat to rent`. */
export const describeNeed = ({ propertyType, side, transactionType }: CustomerRequest) =>
  `${propertyType === 'other' ? 'Property' : PROPERTY_LABELS[propertyType]} ${PURPOSES[side][transactionType]}`;

/** `Flat to rent · Clifton`. */
export const describeRequest = (request: CustomerRequest) =>
  [describeNeed(request), request.targetArea].filter(Boolean).join(' · ');

export function describeBudget(
  { budgetMin, budgetMax, currency, side }: CustomerRequest,
  format = formatMoney,
) {
  const [from, to] = [budgetMin, budgetMax].map((amount) =>
    amount === null ? null : format(amount, currency),
  );
  if (from && to) return from === to ? to : `${from} – ${to}`;
  if (to) return side === 'offering' ? to : `Up to ${to}`;
  return from ? `From ${from}` : null;
}
