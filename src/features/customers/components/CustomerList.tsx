import { ActionMenu } from '@/components/ActionMenu';
import { CardList } from '@/components/list/CardList';
import { countChosen } from '@/components/list/listFilters';
import { ListHeader } from '@/components/list/ListHeader';
import { NoMatches } from '@/components/list/NoMatches';
import { Page } from '@/components/Screen';
import { NoRecordsYet } from '@/features/records/NoRecordsYet';
import { useWarmUpOf } from '@/features/search/warmUp';
import { transferActions } from '@/features/transfer/transferActions';
import { countOf } from '@domain/text/plural';
import { router } from 'expo-router';
import { useCustomerFilters, useFilteredCustomers } from '../hooks/useFilteredCustomers';
import { CustomerCard } from './CustomerCard';
import { openCustomerFilters } from './CustomerFilterSheet';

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
        filter={{ count: countChosen(filters.chosen), onPress: openCustomerFilters }}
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
  return (
    <NoRecordsYet
      icon="people"
      title="No customers yet"
      hint="Add one here, or while you log their first request."
      add={{ label: 'Add a customer', onPress: addCustomer }}
      imports="customer"
    />
  );
}
