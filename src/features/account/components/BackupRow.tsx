import { erasureCalls } from '@/api/erasureCalls';
import { useAccount } from '@/auth/useSession';
import { Pill } from '@/components/Pill';
import { Row } from '@/components/Row';
import { formatDayAndTime } from '@/utils/dates';
import { HOUR } from '@domain/time';
import { useQuery } from '@tanstack/react-query';

// A day, and time for the next one to be written.
const OVERDUE_AFTER = 26 * HOUR;

export function BackupRow() {
  const { api } = useAccount();
  const { data, error, dataUpdatedAt } = useQuery({
    queryKey: ['last backup'],
    queryFn: erasureCalls(api).lastBackup,
  });
  const isOverdue = data?.at ? dataUpdatedAt - Date.parse(data.at) > OVERDUE_AFTER : false;

  function describe() {
    if (!data) return error?.message ?? 'Checking…';
    if (!data.at) return 'None yet. A new server makes its first within an hour';
    const when = formatDayAndTime(data.at);
    return isOverdue ? `${when}. Tell whoever runs your server` : when;
  }

  return (
    <Row
      icon="shield-checkmark"
      tone={isOverdue ? 'red' : 'green'}
      title="Last backup"
      detail={describe()}
      trailing={isOverdue && <Pill tone="red" label="Overdue" />}
    />
  );
}
