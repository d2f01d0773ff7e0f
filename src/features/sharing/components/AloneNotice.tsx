import { Button } from '@/components/Button';
import { Notice } from '@/components/Notice';
import { useInvite } from '@/features/team/hooks/useInvite';
import { useList, useTeam } from '@/sync/hooks';

export function AloneNotice() {
  const { inviteCode } = useTeam();
  return useList('user').length === 1 && inviteCode ? <Invitation code={inviteCode} /> : null;
}

function Invitation({ code }: { code: string }) {
  const { share } = useInvite(code);
  return (
    <Notice title="Nobody else is in your team yet" detail={`They join with the code ${code}.`}>
      <Button variant="outlined" label="Invite a colleague" onPress={share} />
    </Notice>
  );
}
