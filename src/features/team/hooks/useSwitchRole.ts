import { confirm } from '@/components/confirm';
import { useMe, useSave } from '@/sync/hooks';
import { isLead } from '@domain/access';
import type { Member, Role } from '@domain/records/user';
import { edits } from '@domain/sync/edits';

export const ROLE_POWERS: Record<Role, string> = {
  lead: 'A lead sees every request and manages the team.',
  agent: 'An agent sees only their own and shared requests.',
};

/** Makes an agent a lead, or a lead an agent. False if the user backs out. */
export function useSwitchRole() {
  const me = useMe();
  const save = useSave();
  return async (member: Member) => {
    const role = isLead(member) ? 'agent' : 'lead';
    const stepsDown = member.id === me.id;
    const agreed = await confirm({
      title: stepsDown ? 'Step down as lead?' : `Change ${member.name}’s role?`,
      message: `${ROLE_POWERS[role]}${stepsDown ? ' Only another lead can undo this.' : ''}`,
      confirmLabel: stepsDown ? 'Step down' : `Make ${role}`,
      destructive: stepsDown,
    });
    if (agreed) await save(edits.update('user', member.id, { role }));
    return agreed;
  };
}
