import { Button } from '@/components/Button';
import { Columns } from '@/components/layout';
import { useList } from '@/sync/hooks';
import type { CustomerRequest } from '@domain/records/request';
import { useSharingActions } from '../hooks/useSharingActions';

export function SharingButtons({ request }: { request: CustomerRequest }) {
  const actions = useSharingActions(request);
  if (useList('user').length === 1 || actions.length === 0) return null;
  return (
    <Columns minWidth={110}>
      {actions.map((action) => (
        <Button key={action.label} variant="outlined" {...action} />
      ))}
    </Columns>
  );
}
