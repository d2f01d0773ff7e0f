import { ChoiceMenu } from '@/components/ChoiceMenu';
import { usePermissions, useSave } from '@/sync/hooks';
import { LISTING_STATUS_LABELS } from '@domain/listings/labels';
import { LISTING_STATUSES, type Listing } from '@domain/records/listing';
import { edits } from '@domain/sync/edits';
import { LISTING_STATUS_LOOK } from '../statusLook';
import { ListingStatusPill } from './ListingStatusPill';

const CHOICES = LISTING_STATUSES.map((status) => ({
  value: status,
  label: LISTING_STATUS_LABELS[status],
  icon: LISTING_STATUS_LOOK[status].icon,
  ink: LISTING_STATUS_LOOK[status].tone,
}));

/** The status, with a menu for those who may change it. */
export function ListingStatusChip({ listing }: { listing: Listing }) {
  const save = useSave();
  const { id, status } = listing;
  if (!usePermissions('listing', listing).mayEdit) return <ListingStatusPill status={status} />;
  return (
    <ChoiceMenu
      label={`Status: ${LISTING_STATUS_LABELS[status]}`}
      choices={CHOICES}
      chosen={status}
      onChoose={(chosen) =>
        chosen !== status && save(edits.update('listing', id, { status: chosen }))
      }
    >
      <ListingStatusPill status={status} opensMenu />
    </ChoiceMenu>
  );
}
