import { useMembers } from '@/sync/hooks';
import { namedOptions } from '@/utils/options';

/** The members that a list can be narrowed to: none in a team of one. */
export function useMemberFacet() {
  const members = useMembers();
  return members.length > 1 ? namedOptions(members) : [];
}
