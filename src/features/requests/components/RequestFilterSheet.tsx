import { FilterSheet } from '@/components/list/FilterSheet';
import { openSheet } from '@/components/overlays';
import { URGENCY_LABELS } from '@/features/followUps/urgency';
import { useMemberFacet } from '@/features/team/hooks/useMemberFacet';
import { useList } from '@/sync/hooks';
import { namedOptions, optionsFrom } from '@/utils/options';
import { PROPERTY_LABELS, SOURCE_LABELS, STATUS_LABELS, TRANSACTION_LABELS } from '@domain/labels';
import { useRequestFilters } from '../hooks/useRequestFilters';

export const openRequestFilters = ({ byStatus = true } = {}) =>
  openSheet((close) => <RequestFilterSheet byStatus={byStatus} onClose={close} />);

function RequestFilterSheet({ byStatus, onClose }: { byStatus: boolean; onClose(): void }) {
  const filters = useRequestFilters();
  const members = useMemberFacet();
  const campaigns = useList('campaign');
  const sources = useList('source');
  return (
    <FilterSheet
      title="Filter requests"
      filters={filters}
      onClose={onClose}
      facets={[
        { facet: 'urgency', label: 'Needs a call', options: optionsFrom(URGENCY_LABELS) },
        {
          facet: 'order',
          label: 'Sort',
          options: [{ value: 'urgency', label: 'Most urgent first' }],
        },
        { facet: 'status', label: 'Status', options: byStatus ? optionsFrom(STATUS_LABELS) : [] },
        {
          facet: 'transactionType',
          label: 'Transaction type',
          options: optionsFrom(TRANSACTION_LABELS),
        },
        { facet: 'assigneeId', label: 'Agent', options: members },
        { facet: 'campaignId', label: 'Campaign', options: namedOptions(campaigns) },
        { facet: 'propertyType', label: 'Property type', options: optionsFrom(PROPERTY_LABELS) },
        { facet: 'source', label: 'Source', options: optionsFrom(SOURCE_LABELS) },
        { facet: 'sourceId', label: 'Named source', options: namedOptions(sources) },
      ]}
    />
  );
}
