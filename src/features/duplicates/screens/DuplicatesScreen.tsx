import { EmptyState } from '@/components/EmptyState';
import { CardList } from '@/components/list/CardList';
import { Header, Page } from '@/components/Screen';
import { Skeleton } from '@/components/Skeleton';
import { useIsFilling, useList } from '@/sync/hooks';
import { findDuplicates } from '@domain/duplicates/findDuplicates';
import { countOf } from '@domain/text/plural';
import { useMemo } from 'react';
import { PairCard } from '../components/PairCard';

export function DuplicatesScreen() {
  const customers = useList('customer');
  const pairs = useMemo(() => findDuplicates(customers), [customers]);
  return (
    <Page>
      <Header
        title="Duplicates"
        subtitle={countOf(pairs.length, 'likely pair')}
        backTo="/customers"
      />
      <CardList
        items={pairs}
        renderCard={(pair) => <PairCard pair={pair} />}
        empty={<NoDuplicates />}
      />
    </Page>
  );
}

function NoDuplicates() {
  if (useIsFilling()) return <Skeleton />;
  return (
    <EmptyState
      icon="checkmark-done"
      title="No duplicates"
      hint="Customers who share a phone or an e-mail will show here, to merge or to tell apart."
    />
  );
}
