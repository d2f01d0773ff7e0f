import { useList, useMe, useMembers, useTeam } from '@/sync/hooks';
import { namedOptions, optionsFrom, type Option } from '@/utils/options';
import { currencyOptions } from '@/utils/regions';
import { isLead } from '@domain/access';
import {
  PROPERTY_LABELS,
  SIDE_LABELS,
  SOURCE_LABELS,
  STATUS_LABELS,
  TRANSACTION_LABELS,
} from '@domain/labels';
import { LISTING_STATUS_LABELS } from '@domain/listings/labels';
import type { Slot, TransferKind } from '@domain/transfer/slots';

/** Choosing what a record gets anyway is the same as giving no value. */
const withDefault = (options: Option[], usual: string) =>
  options.map((option) => (option.value === usual ? { ...option, value: '' } : option));

const orNone = (options: Option[]) =>
  options.length > 0 ? [{ value: '', label: 'None' }, ...options] : undefined;

export function useFillInOptions(kind: TransferKind): Partial<Record<Slot, Option[]>> {
  const me = useMe();
  const { currency } = useTeam();
  const members = withDefault(namedOptions(useMembers()), me.id);
  return {
    transactionType: orNone(optionsFrom(TRANSACTION_LABELS)),
    propertyType: withDefault(optionsFrom(PROPERTY_LABELS), 'other'),
    side: withDefault(optionsFrom(SIDE_LABELS), 'seeking'),
    currency: withDefault(currencyOptions(currency), currency),
    status:
      kind === 'listing'
        ? withDefault(optionsFrom(LISTING_STATUS_LABELS), 'active')
        : withDefault(optionsFrom(STATUS_LABELS), 'new'),
    source: withDefault(optionsFrom(SOURCE_LABELS), 'other'),
    campaignId: orNone(namedOptions(useList('campaign'))),
    projectId: orNone(namedOptions(useList('project'))),
    assigneeId: members,
    ownerId: isLead(me) ? members : undefined,
  };
}
