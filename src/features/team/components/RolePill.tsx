import { Pill } from '@/components/Pill';
import { isLead } from '@domain/access';
import { ROLE_LABELS } from '@domain/labels';
import type { Member } from '@domain/records/user';

export function RolePill({ member }: { member: Member }) {
  return <Pill label={ROLE_LABELS[member.role]} tone={isLead(member) ? 'green' : 'grey'} />;
}
