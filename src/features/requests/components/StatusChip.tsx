import { ChoiceMenu } from '@/components/ChoiceMenu';
import { Pill } from '@/components/Pill';
import { STATUS_LABELS } from '@domain/labels';
import {
  REQUEST_STATUSES,
  type CustomerRequest,
  type RequestStatus,
} from '@domain/records/request';
import { useChangeStatus } from '../hooks/useChangeStatus';
import { STATUS_LOOK } from '../statusLook';

const CHOICES = REQUEST_STATUSES.map((status) => ({
  value: status,
  label: STATUS_LABELS[status],
  icon: STATUS_LOOK[status].icon,
  ink: STATUS_LOOK[status].tone,
}));

/** The status, with the menu that changes it. */
export function StatusChip({ request }: { request: CustomerRequest }) {
  const changeStatus = useChangeStatus();
  return (
    <ChoiceMenu
      label={`Status: ${STATUS_LABELS[request.status]}`}
      choices={CHOICES}
      chosen={request.status}
      onChoose={(status) => changeStatus(request, status)}
    >
      <StatusPill status={request.status} opensMenu />
    </ChoiceMenu>
  );
}

export function StatusPill({ status, opensMenu }: { status: RequestStatus; opensMenu?: boolean }) {
  return <Pill label={STATUS_LABELS[status]} {...STATUS_LOOK[status]} opensMenu={opensMenu} />;
}
