import { Card, Divider } from '@/components/Card';
import { EmptyState } from '@/components/EmptyState';
import { PillTabs } from '@/components/PillTabs';
import { Screen } from '@/components/Screen';
import { SearchBox } from '@/components/SearchBox';
import { ShowMore } from '@/components/ShowMore';
import { Skeleton } from '@/components/Skeleton';
import { Text } from '@/components/Text';
import { useIsFilling, useMe, useRecords } from '@/sync/hooks';
import { searchBy } from '@/utils/searchBy';
import { LIMITS } from '@domain/limits';
import { rulesFor } from '@domain/records';
import { DELETABLE_TYPES } from '@domain/restorable';
import { searchText } from '@domain/text/search';
import countBy from 'lodash/countBy.js';
import upperFirst from 'lodash/upperFirst.js';
import { Fragment, useMemo, useState } from 'react';
import { RestorableRow } from '../components/RestorableRow';
import { restorableRecords, type Restorable } from '../restorableRecords';

const searchDeleted = searchBy(({ name, place }: Restorable) => searchText(name, place));

export function RecentlyDeletedScreen() {
  const me = useMe();
  const records = useRecords();
  const items = useMemo(() => restorableRecords(records, me), [me, records]);
  return (
    <Screen
      title="Recently deleted"
      subtitle={`Erased for good after ${LIMITS.restorableDays} days`}
      backTo="/settings"
    >
      {items.length > 0 ? <RestorableList items={items} /> : <NothingDeleted />}
    </Screen>
  );
}

function RestorableList({ items }: { items: readonly Restorable[] }) {
  const [query, setQuery] = useState('');
  const [chosenType, chooseType] = useState('all');
  const counts = countBy(items, 'type');
  const shownType = chosenType in counts ? chosenType : 'all';
  const shown = searchDeleted(items, query).filter(
    ({ type }) => shownType === 'all' || type === shownType,
  );
  const tabs = DELETABLE_TYPES.filter((type) => type in counts).map((type) => ({
    key: type,
    label: `${upperFirst(rulesFor(type).noun)}s`,
    count: counts[type],
  }));

  return (
    <>
      <SearchBox label="Search what was deleted" onSearch={setQuery} />
      {tabs.length > 1 && (
        <PillTabs
          tabs={[{ key: 'all', label: 'All' }, ...tabs]}
          current={shownType}
          onChange={chooseType}
        />
      )}
      <Card>
        <ShowMore items={shown}>
          {(item, index) => (
            <Fragment key={item.id}>
              {index > 0 && <Divider />}
              <RestorableRow item={item} />
            </Fragment>
          )}
        </ShowMore>
        {shown.length === 0 && <Text ink="supporting">Nothing matches. Try another spelling.</Text>}
      </Card>
    </>
  );
}

function NothingDeleted() {
  if (useIsFilling()) return <Skeleton />;
  return (
    <EmptyState
      icon="trash"
      title="Nothing to restore"
      hint={`Whatever you delete waits here for ${LIMITS.restorableDays} days, in case you need it back.`}
    />
  );
}
