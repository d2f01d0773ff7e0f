import { erasureCalls } from '@/api/erasureCalls';
import { useAccount } from '@/auth/useSession';
import { confirm } from '@/components/confirm';
import { toast } from '@/components/toast';
import { useSync } from '@/sync/hooks';
import type { Customer } from '@domain/records/customer';

/** For leads. Asks first, and tells whether the customer was erased. */
export function useEraseCustomer() {
  const { api } = useAccount();
  const sync = useSync();
  return async ({ id, name }: Customer) => {
    const agreed = await confirm({
      title: `Erase ${name} for good?`,
      message:
        'For a customer who asks to be forgotten. Their details, requests, notes, answers, appointments, tasks and history go at once, for the whole team. This cannot be undone.',
      confirmLabel: 'Erase for good',
      destructive: true,
    });
    if (!agreed) return false;
    // Waiting changes go first: refused afterwards, they would keep the customer's details here.
    await sync.syncNow();
    await erasureCalls(api).eraseCustomer(id);
    void sync.syncNow();
    toast.success('Customer erased');
    return true;
  };
}
