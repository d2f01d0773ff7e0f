import { EmptyState } from '@/components/EmptyState';
import { IconButton } from '@/components/IconButton';
import { Column } from '@/components/layout';
import { CardList } from '@/components/list/CardList';
import { PillTabs } from '@/components/PillTabs';
import { Header, Page } from '@/components/Screen';
import { Skeleton } from '@/components/Skeleton';
import { Text } from '@/components/Text';
import { useIsWide } from '@/hooks/useIsWide';
import { useIsFilling, useList } from '@/sync/hooks';
import { CONTENT_WIDTH } from '@/theme/metrics';
import { formatDay } from '@/utils/dates';
import { isUnread, type InboxAlert } from '@domain/records/notification';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { AlertCard } from '../components/AlertCard';
import { AlertsInvitation } from '../components/AlertsInvitation';
import { useMarkRead } from '../hooks/useMarkRead';

export function InboxScreen() {
  const all = useList('notification');
  const markRead = useMarkRead();
  const [shown, setShown] = useState<'all' | 'unread'>('all');
  const unread = all.filter(isUnread);
  const tabs = [
    { key: 'all', label: 'All' },
    { key: 'unread', label: 'Unread', count: unread.length },
  ] as const;

  return (
    <Page>
      <Header
        title="Notifications"
        subtitle={unread.length > 0 ? `${unread.length} unread` : 'Nothing unread'}
        backTo={useIsWide() ? undefined : '/'}
        actions={
          <IconButton
            icon="checkmark-done"
            label="Mark all as read"
            disabled={unread.length === 0}
            onPress={() => markRead(unread)}
          />
        }
      />
      <Column grow style={styles.list}>
        <CardList
          items={withDays(shown === 'all' ? all : unread)}
          header={
            all.length > 0 && (
              <Column>
                <AlertsInvitation />
                <PillTabs tabs={tabs} current={shown} onChange={setShown} />
              </Column>
            )
          }
          renderCard={({ alert, opensDay }) => (
            <Column gap={8}>
              {opensDay && (
                <Text variant="overline" ink="supporting" level={2} style={styles.day}>
                  {formatDay(alert.createdAt)}
                </Text>
              )}
              <AlertCard alert={alert} />
            </Column>
          )}
          empty={<EmptyInbox hasRead={all.length > 0} />}
        />
      </Column>
    </Page>
  );
}

const dayOf = (alert: InboxAlert | undefined) =>
  alert && new Date(alert.createdAt).setHours(0, 0, 0, 0);

const withDays = (alerts: readonly InboxAlert[]) =>
  alerts.map((alert, index) => ({
    id: alert.id,
    alert,
    opensDay: dayOf(alert) !== dayOf(alerts[index - 1]),
  }));

function EmptyInbox({ hasRead }: { hasRead: boolean }) {
  if (useIsFilling()) return <Skeleton />;
  return hasRead ? (
    <EmptyState
      icon="checkmark-done"
      title="You are all caught up"
      hint="Earlier alerts are under All."
    />
  ) : (
    <EmptyState
      icon="notifications"
      title="No notifications yet"
      hint="Requests given to you, colleagues’ notes and appointment reminders will appear here."
    />
  );
}

const styles = StyleSheet.create({
  list: { width: '100%', maxWidth: CONTENT_WIDTH, alignSelf: 'center' },
  day: { marginTop: 4 },
});
