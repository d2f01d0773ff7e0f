import { Pill } from '@/components/Pill';
import { STATUS_LABELS } from '@domain/labels';
import type { RequestStatus } from '@domain/records/request';
import { STATUS_LOOK } from '../statusLook';

export function StatusPill({ status, opensMenu }: { status: RequestStatus; opensMenu?: boolean }) {
  return <Pill label={STATUS_LABELS[status]} {...STATUS_LOOK[status]} opensMenu={opensMenu} />;
}
