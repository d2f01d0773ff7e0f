import type { MenuAction } from '@/components/ActionMenu';
import { goBack } from '@/components/Screen';
import { useMe } from '@/sync/hooks';
import { managesRequest, type CustomerRequest } from '@domain/records/request';
import { askToAssign } from '../components/AssignSheet';
import { askToShare } from '../components/ShareSheet';

/** For a request's own screen, which is left if the request is handed out of sight. */
export function useSharingActions(request: CustomerRequest): MenuAction[] {
  if (!managesRequest(useMe(), request)) return [];
  async function assign() {
    if ((await askToAssign([request])) === 'outOfSight') goBack('/requests');
  }
  return [
    { label: 'Assign', icon: 'person-add', onPress: assign },
    { label: 'Share', icon: 'people', onPress: () => askToShare([request]) },
  ];
}
