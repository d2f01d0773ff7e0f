import { accountCalls } from '@/api/accountCalls';
import { hasCode } from '@/api/ApiError';
import type { TeamEntered } from '@domain/accounts';
import { useAccount, useSession } from './useSession';

export function useEnterTeam() {
  const session = useSession();
  const { api, user } = useAccount();

  async function enter(call: (calls: ReturnType<typeof accountCalls>) => Promise<TeamEntered>) {
    try {
      await session.update((await call(accountCalls(api))).user);
    } catch (error) {
      // Already in a team: an earlier try worked, and its reply was lost.
      if (hasCode(error, 'conflict')) await session.recheck();
      throw error;
    }
  }

  // Signing up by code asks for no name, so the address stands in for one until now.
  return { enter, userName: user.name, needsName: user.email.startsWith(`${user.name}@`) };
}
