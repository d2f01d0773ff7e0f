import { ChoiceMenu } from '@/components/ChoiceMenu';
import { STATUS_LABELS } from '@domain/labels';
import { REQUEST_STATUSES, type CustomerRequest } from '@domain/records/request';
import { useChangeStatus } from '../hooks/useChangeStatus';
import { STATUS_LOOK } from '../statusLook';
import { StatusPill } from './StatusPill';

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
