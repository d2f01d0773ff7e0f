import type { Customer } from '@domain/records/customer';
import { formatPhone } from '@domain/text/phone';

/** The one way of reaching a customer that a list has room for. */
export const contactLine = ({ phones: [phone], email }: Customer) =>
  phone ? formatPhone(phone) : (email ?? 'No contact details');
