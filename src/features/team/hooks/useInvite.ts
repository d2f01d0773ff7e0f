import { teamCalls } from '@/api/teamCalls';
import { useAccount } from '@/auth/useSession';
import { confirm } from '@/components/confirm';
import { toast } from '@/components/toast';
import { useServices } from '@/services/AppServices';
import { copyText } from '@/services/copyText';
import { shareText } from '@/services/shareText';
import { useSync, useTeam } from '@/sync/hooks';

export function useInvite(code: string) {
  const { api } = useAccount();
  const site = useServices().apiUrl.replace(/\/api$/, '');
  const sync = useSync();
  const { name } = useTeam();

  async function replace() {
    const agreed = await confirm({
      title: 'Replace the invite code?',
      message: 'The current code stops working at once. Everyone who has joined stays.',
      confirmLabel: 'Replace code',
    });
    if (!agreed) return;
    await teamCalls(api).replaceInviteCode();
    await sync.syncNow();
    toast.success('Invite code replaced');
  }

  const invitation = `Join ${name} on Keyturn: sign up at ${site} and enter the invite code ${code}`;
  return {
    copy: () => copyText(code),
    share: () => shareText(invitation),
    replace,
  };
}
