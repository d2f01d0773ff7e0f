import { confirm } from '@/components/confirm';
import { pickOption } from '@/components/pickOption';
import type { Customer } from '@domain/records/customer';
import { formatPhone } from '@domain/text/phone';
import { openURL } from 'expo-linking';

/** Hands over to the phone or mail app. False if the user backs out. */
async function reach({ name, doNotContact }: Customer, url: string) {
  const agreed =
    !doNotContact ||
    (await confirm({
      title: 'Do not contact',
      message: `${name} has asked not to be contacted.`,
      confirmLabel: 'Contact anyway',
      destructive: true,
    }));
  if (!agreed) return false;
  await openURL(url).catch(() => {
    throw new Error('This device has no app for that');
  });
  return true;
}

async function dial(scheme: 'tel' | 'sms', customer: Customer) {
  const { phones } = customer;
  const options = phones.map((value) => ({ value, label: formatPhone(value) }));
  const phone =
    phones.length > 1 ? await pickOption({ title: 'Which number?', options }) : phones[0];
  return phone !== undefined && reach(customer, `${scheme}:${phone}`);
}

export const callCustomer = (customer: Customer) => dial('tel', customer);
export const messageCustomer = (customer: Customer) => dial('sms', customer);
export const mailCustomer = (customer: Customer) =>
  reach(customer, `mailto:${encodeURIComponent(customer.email ?? '').replace('%40', '@')}`);
