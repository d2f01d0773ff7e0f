import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { CardList } from '@/components/list/CardList';
import { ListHeader } from '@/components/list/ListHeader';
import { PillTabs } from '@/components/PillTabs';
import { Page } from '@/components/Screen';
import { Skeleton } from '@/components/Skeleton';
import { useIsFilling, useList, useMe } from '@/sync/hooks';
import { CONTENT_WIDTH } from '@/theme/metrics';
import { isLead } from '@domain/access';
import { countOf } from '@domain/text/plural';
import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { TaskListEntry } from '../components/TaskListEntry';
import { openTaskSheet } from '../form/TaskSheet';
import { useTaskList, type TaskTab } from '../hooks/useTaskList';

const TABS = [
  { key: 'mine', label: 'My tasks' },
  { key: 'assigned', label: 'Assigned by me' },
] as const;
const LEAD_TABS = [...TABS, { key: 'team', label: 'Team' }] as const;

const NONE_YET = {
  mine: { title: 'No tasks yet', hint: 'Note what needs doing, and tick it off in one tap.' },
  assigned: {
    title: 'Nothing assigned yet',
    hint: 'Give a task to a colleague, and follow it here.',
  },
  team: { title: 'No tasks in the team yet', hint: 'Every member’s tasks show here for leads.' },
};

const addTask = () => openTaskSheet();

export function TasksScreen() {
  const hasColleagues = useList('user').length > 1;
  const tabs = isLead(useMe()) && hasColleagues ? LEAD_TABS : TABS;
  const asked = useLocalSearchParams().tab;
  const tab = tabs.find(({ key }) => key === asked)?.key ?? 'mine';
  const [query, setQuery] = useState('');
  const { items, open } = useTaskList(tab, query);
  return (
    <Page>
      <ListHeader
        title="Tasks"
        subtitle={countOf(open[tab], 'open task')}
        add={{ label: 'New task', onPress: addTask }}
        search={{ label: 'Search tasks', query, onSearch: setQuery }}
      />
      <View style={styles.list}>
        <CardList
          items={items}
          getItemType={(item) => ('task' in item ? 'task' : 'heading')}
          renderCard={(item) => <TaskListEntry item={item} />}
          header={
            <PillTabs
              tabs={tabs.map((each) => ({ ...each, count: open[each.key] }))}
              current={tab}
              onChange={(key) => router.setParams({ tab: key })}
            />
          }
          empty={<NoTasks tab={tab} isSearching={query !== ''} />}
        />
      </View>
    </Page>
  );
}

function NoTasks({ tab, isSearching }: { tab: TaskTab; isSearching: boolean }) {
  if (useIsFilling()) return <Skeleton />;
  if (isSearching)
    return (
      <EmptyState
        icon="search"
        title="No tasks match"
        hint="Try another spelling, or another tab."
      />
    );
  return (
    <EmptyState
      icon="checkbox"
      {...NONE_YET[tab]}
      action={<Button icon="add" label="Add a task" onPress={addTask} />}
    />
  );
}

const styles = StyleSheet.create({
  list: { flex: 1, width: '100%', maxWidth: CONTENT_WIDTH, alignSelf: 'center' },
});
