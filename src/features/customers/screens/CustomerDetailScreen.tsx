import { ActionMenu, deleteAction } from '@/components/ActionMenu';
import { Button } from '@/components/Button';
import { confirm } from '@/components/confirm';
import { EmptyState } from '@/components/EmptyState';
import { IconButton } from '@/components/IconButton';
import { Pill } from '@/components/Pill';
import { QuickAction } from '@/components/QuickAction';
import { goBack, Screen } from '@/components/Screen';
import { TabbedPanels } from '@/components/TabbedPanels';
import { FollowMerge } from '@/features/duplicates/components/FollowMerge';
import { useEraseCustomer } from '@/features/account/hooks/useEraseCustomer';
import { HistoryTimeline } from '@/features/history/components/HistoryTimeline';
import { NotesCard } from '@/features/notes/components/NotesCard';
import { CustomerNeeds } from '@/features/questions/components/CustomerNeeds';
import { RequestCard } from '@/features/requests/components/RequestCard';
import { vCardAction } from '@/features/transfer/vCardAction';
import { WithRecord } from '@/navigation/WithRecord';
import { useLinked, useMe, useMemberName, usePermissions } from '@/sync/hooks';
import { useDelete } from '@/sync/useDelete';
import { WaitingMark } from '@/sync/WaitingMark';
import { isLead } from '@domain/access';
import { LIMITS } from '@domain/limits';
import type { Customer } from '@domain/records/customer';
import { isOpen } from '@domain/records/request';
import { countOf } from '@domain/text/plural';
import { router } from 'expo-router';
import { CustomerSummary } from '../components/CustomerSummary';

export function CustomerDetailScreen() {
  return (
    <FollowMerge>
      <WithRecord type="customer" listPath="/customers">
        {(customer) => <CustomerDetail customer={customer} />}
      </WithRecord>
    </FollowMerge>
  );
}

function CustomerDetail({ customer }: { customer: Customer }) {
  const { id, tags } = customer;
  const seesAll = isLead(useMe());
  const owner = useMemberName(customer.ownerId);
  const requests = useLinked('request', 'customerId', id);
  const notes = useLinked('note', 'parentId', id);
  const addRequest = () => router.push(`/requests/new?customerId=${id}`);

  const requestCards =
    requests.length > 0 ? (
      requests.map((request) => <RequestCard key={request.id} request={request} />)
    ) : (
      <EmptyState
        icon="file-tray"
        title="No requests to show"
        hint={seesAll ? undefined : 'A colleague’s request shows only if it is shared with you.'}
        action={<Button icon="add" label="Add a request" onPress={addRequest} />}
      />
    );

  return (
    <Screen
      title="Customer"
      tabName={customer.name}
      backTo="/customers"
      actions={<CustomerActions customer={customer} requestCount={requests.length} />}
    >
      <CustomerSummary
        customer={customer}
        requests={requests.filter(isOpen)}
        action={<QuickAction icon="add-circle" label="New request" onPress={addRequest} />}
      >
        <Pill icon="person" tone="green" label={`Owner: ${owner}`} />
        {tags.map((tag) => (
          <Pill key={tag} label={tag} />
        ))}
        <WaitingMark recordId={id} />
      </CustomerSummary>
      <TabbedPanels
        panels={[
          { key: 'requests', label: 'Requests', count: requests.length, content: requestCards },
          { key: 'needs', label: 'Needs', content: <CustomerNeeds requests={requests} /> },
          {
            key: 'notes',
            label: 'Notes',
            count: notes.length,
            content: <NotesCard parentType="customer" parentId={id} />,
          },
          {
            key: 'history',
            label: 'History',
            content: <HistoryTimeline requests={requests} customer={customer} />,
          },
        ]}
      />
    </Screen>
  );
}

function CustomerActions({ customer, requestCount }: { customer: Customer; requestCount: number }) {
  const { mayDelete } = usePermissions('customer', customer);
  const me = useMe();
  const remove = useDelete();
  const erase = useEraseCustomer();

  async function deleteCustomer() {
    const agreed =
      requestCount === 0 ||
      (await confirm({
        title: `Delete ${customer.name}?`,
        message: `Their ${countOf(requestCount, 'request')} will go too. All can be restored for ${LIMITS.restorableDays} days.`,
        confirmLabel: 'Delete',
        destructive: true,
      }));
    if (!agreed) return;
    await remove('customer', customer.id);
    goBack('/customers');
  }

  return (
    <>
      <IconButton
        icon="create"
        label="Edit customer"
        onPress={() => router.push(`/customers/${customer.id}/edit`)}
      />
      <ActionMenu
        label="Customer actions"
        actions={[
          vCardAction(me, customer),
          mayDelete && deleteAction(deleteCustomer),
          isLead(me) && {
            label: 'Erase for good',
            icon: 'close-circle',
            destructive: true,
            onPress: async () => (await erase(customer)) && goBack('/customers'),
          },
        ]}
      />
    </>
  );
}
