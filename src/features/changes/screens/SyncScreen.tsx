import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Column, Inline } from '@/components/layout';
import { Screen } from '@/components/Screen';
import { ShowMore } from '@/components/ShowMore';
import { Text } from '@/components/Text';
import { useSyncState } from '@/sync/hooks';
import { useMemo } from 'react';
import { ChangeEntry } from '../components/ChangeEntry';
import { RefusedCard } from '../components/RefusedCard';
import { SyncSummaryCard } from '../components/SyncSummaryCard';
import { useDiscard } from '../hooks/useDiscard';
import { refusedChanges } from '../refusedChanges';

export function SyncScreen() {
  const queue = useSyncState((state) => state.queue);
  const discard = useDiscard();
  const refused = useMemo(() => refusedChanges(queue), [queue]);
  const waiting = queue.filter(({ refusal }) => !refusal);
  return (
    <Screen title="Sync" backTo="/settings">
      <SyncSummaryCard />
      {refused.length > 0 && (
        <Inline>
          <Column gap={0} grow>
            <Text variant="section" level={2}>
              Refused
            </Text>
            <Text variant="secondary" ink="supporting">
              Not saved. Your other changes still go through.
            </Text>
          </Column>
          {refused.length > 1 && (
            <Button variant="quiet" label="Discard all" onPress={() => discard(refused)} />
          )}
        </Inline>
      )}
      <ShowMore items={refused} step={10}>
        {(each) => <RefusedCard key={each.change.id} refused={each} />}
      </ShowMore>
      <Card title="Waiting to be sent">
        <Column gap={2}>
          <Text ink="supporting">
            {waiting.length > 0
              ? 'These are safe on this device, and go by themselves once there is a connection.'
              : 'Nothing is waiting. What you change offline is kept here until it is sent.'}
          </Text>
          <ShowMore items={waiting}>
            {({ change }) => <ChangeEntry key={change.id} change={change} />}
          </ShowMore>
        </Column>
      </Card>
    </Screen>
  );
}
