import { useServices, type AppServices } from '@/services/AppServices';
import memoize from 'lodash/memoize.js';
import { createContext, use } from 'react';
import { useStore } from 'zustand';
import { Session, type SessionState } from './Session';

/** The one session of a running app, restored on first use. */
export const sessionFor = memoize((services: AppServices) => {
  const session = new Session(services);
  void session.restore();
  return session;
});

export const useSession = () => sessionFor(useServices());

export const useSessionState = <Value>(select: (state: SessionState) => Value) =>
  useStore(useSession().state, select);

export const AccountContext = createContext<SessionState['account']>(null);

/** The signed-in account, with `api` for the calls that need a connection. */
export function useAccount() {
  const account = use(AccountContext);
  if (!account) throw new Error('This screen needs a sign-in');
  return account;
}
