import { offerClosing } from '@/features/closing/components/ClosingSheet';
import { useSave } from '@/sync/hooks';
import type { CustomerRequest, RequestStatus } from '@domain/records/request';
import { edits } from '@domain/sync/edits';
import { askLostReason } from '../components/LostReasonSheet';

export function useChangeStatus() {
  const save = useSave();
  return async (request: CustomerRequest, status: RequestStatus) => {
    const moveWith = (lostReason?: string | null) =>
      save(edits.update('request', request.id, { status, lostReason: lostReason ?? null }));
    if (status === 'lost') await askLostReason(request.lostReason, moveWith);
    else if (status !== request.status) await moveWith();
    if (status === 'won') offerClosing(request);
  };
}
