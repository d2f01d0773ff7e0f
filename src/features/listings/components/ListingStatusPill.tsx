import { Pill } from '@/components/Pill';
import { LISTING_STATUS_LABELS } from '@domain/listings/labels';
import type { ListingStatus } from '@domain/records/listing';
import { LISTING_STATUS_LOOK } from '../statusLook';

export function ListingStatusPill({
  status,
  opensMenu,
}: {
  status: ListingStatus;
  opensMenu?: boolean;
}) {
  return (
    <Pill
      label={LISTING_STATUS_LABELS[status]}
      {...LISTING_STATUS_LOOK[status]}
      opensMenu={opensMenu}
    />
  );
}
