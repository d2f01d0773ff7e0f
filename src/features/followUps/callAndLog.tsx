import { openSheet } from '@/components/overlays';
import { callCustomer } from '@/features/customers/contactCustomer';
import type { Customer } from '@domain/records/customer';
import type { CustomerRequest } from '@domain/records/request';
import { CallOutcomeSheet } from './components/CallOutcomeSheet';

/** Starts a call. The sheet that asks how it went is waiting when the user comes back. */
export async function callAndLog(customer: Customer, requests: readonly CustomerRequest[]) {
  if (!(await callCustomer(customer))) return;
  await openSheet((close) => (
    <CallOutcomeSheet customer={customer} requests={requests} onClose={close} />
  ));
}
