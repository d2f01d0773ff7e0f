import { pickOption } from '@/components/pickOption';
import type { Customer } from '@domain/records/customer';
import { formatPhone } from '@domain/text/phone';
import { openURL } from 'expo-linking';

async function open(url: string) {
  await openURL(url).catch(() => {
    throw new Error('This device has no app for that');
  });
}

/** Hands a number to the phone, asking which if there are several. False if the user backs out. */
async function dial(scheme: 'tel' | 'sms', { phones }: Customer) {
  const options = phones.map((value) => ({ value, label: formatPhone(value) }));
  const phone =
    phones.length > 1 ? await pickOption({ title: 'Which number?', options }) : phones[0];
  if (phone) await open(`${scheme}:${phone}`);
  return Boolean(phone);
}

export const callCustomer = (customer: Customer) => dial('tel', customer);
export const messageCustomer = (customer: Customer) => dial('sms', customer);
export const mailCustomer = ({ email }: Customer) =>
  open(`mailto:${encodeURIComponent(email ?? '').replace('%40', '@')}`);
