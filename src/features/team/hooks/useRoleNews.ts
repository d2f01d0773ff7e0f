import { toast } from '@/components/toast';
import { useMe } from '@/sync/hooks';
import { useEffect, useRef } from 'react';
import { ROLE_POWERS } from './useSwitchRole';

/** A new role adds or takes away requests and screens, which should not happen unexplained. */
export function useRoleNews() {
  const { role } = useMe();
  const told = useRef(role);
  useEffect(() => {
    if (role === told.current) return;
    told.current = role;
    toast.info(`You are now ${role === 'lead' ? 'a lead' : 'an agent'}`, {
      detail: ROLE_POWERS[role],
    });
  }, [role]);
}
