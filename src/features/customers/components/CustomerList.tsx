import { ActionMenu } from '@/components/ActionMenu';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { CardList } from '@/components/list/CardList';
import { FilterSheet } from '@/components/list/FilterSheet';
import { countChosen } from '@/components/list/listFilters';
import { ListHeader } from '@/components/list/ListHeader';
import { NoMatches } from '@/components/list/NoMatches';
import { openSheet } from '@/components/overlays';
import { Page } from '@/components/Screen';
import { Skeleton } from '@/components/Skeleton';
import { useWarmUpOf } from '@/features/search/warmUp';
import { useMemberFacet } from '@/features/team/hooks/useMemberFacet';
import { ImportButton } from '@/features/transfer/components/ImportButton';
import { transferActions } from '@/features/transfer/transferActions';
import { useIsFilling } from '@/sync/hooks';
import { plainOptions } from '@/utils/options';
import { countOf } from '@domain/text/plural';
import { router } from 'expo-router';
import { useCustomerFilters, useFilteredCustomers } from '../hooks/useFilteredCustomers';
import { useTags } from '../hooks/useTags';
import { CustomerCard } from './CustomerCard';

const TAGS_OFFERED = 40;

const addCustomer = () => router.push('/customers/new');

export function CustomerList({ openId }: { openId?: string }) {
  const filters = useCustomerFilters();
  const warmUp = useWarmUpOf('customer');
  const { customers, total } = useFilteredCustomers();
  return (
    <Page>
      <ListHeader
        title="Customers"
        subtitle={countOf(customers.length, 'customer')}
        add={{ label: 'New customer', onPress: addCustomer }}
        filter={{
          count: countChosen(filters.chosen),
          onPress: () => openSheet((close) => <CustomerFilterSheet onClose={close} />),
        }}
        search={{
          label: 'Search customers',
          query: filters.query,
          onSearch: filters.setQuery,
          onOpen: warmUp,
        }}
        overflow={
          <ActionMenu
            actions={[
              ...transferActions('customer', customers),
              {
                label: 'Duplicates',
                icon: 'git-merge',
                onPress: () => router.push('/customers/duplicates'),
              },
            ]}
          />
        }
      />
      <CardList
        items={customers}
        renderCard={(customer) => (
          <CustomerCard customer={customer} isOpen={customer.id === openId} />
        )}
        empty={total > 0 ? <NoMatches nouns="customers" filters={filters} /> : <NoCustomersYet />}
      />
    </Page>
  );
}

function NoCustomersYet() {
  if (useIsFilling()) return <Skeleton />;
  return (
    <EmptyState
      icon="people"
      title="No customers yet"
      hint="Add one here, or while you log their first request."
      action={
        <>
          <Button icon="add" label="Add a customer" onPress={addCustomer} />
          <ImportButton kind="customer" />
        </>
      }
    />
  );
}

function CustomerFilterSheet({ onClose }: { onClose(): void }) {
  const filters = useCustomerFilters();
  const members = useMemberFacet();
  const tags = useTags().slice(0, TAGS_OFFERED);
  return (
    <FilterSheet
      title="Filter customers"
      filters={filters}
      onClose={onClose}
      facets={[
        { facet: 'tags', label: 'Tags', options: plainOptions(tags) },
        { facet: 'ownerId', label: 'Owner', options: members },
      ]}
    />
  );
}
