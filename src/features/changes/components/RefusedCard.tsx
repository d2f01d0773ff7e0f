import { Button } from '@/components/Button';
import { Card, Divider } from '@/components/Card';
import { IconButton } from '@/components/IconButton';
import { Column, Inline } from '@/components/layout';
import { Notice } from '@/components/Notice';
import { FOOTER } from '@/components/Sheet';
import { ShowMore } from '@/components/ShowMore';
import { Text } from '@/components/Text';
import { toast } from '@/components/toast';
import { copyText } from '@/services/copyText';
import { useReadRecords, useSelect, useSync } from '@/sync/hooks';
import { countOf } from '@domain/text/plural';
import { useMutation } from '@tanstack/react-query';
import { changeAsText } from '../describeChange';
import { useDiscard } from '../hooks/useDiscard';
import { mendableFields } from '../mending';
import { changesIn, resend, type RefusedChange } from '../refusedChanges';
import { ChangeEntry } from './ChangeEntry';
import { openMendSheet } from './MendSheet';

export function RefusedCard({ refused }: { refused: RefusedChange }) {
  const { change, refusal, dependents } = refused;
  const sync = useSync();
  const readRecords = useReadRecords();
  const discard = useDiscard();
  const isMendable = useSelect((records) => mendableFields(records, refused).length > 0);
  const retry = useMutation({
    mutationFn: () => resend(sync, refused),
    onSuccess: () => toast.success('Change saved'),
  });
  const copy = () =>
    copyText(
      changesIn(refused)
        .map((each) => changeAsText(readRecords(), each))
        .join('\n\n'),
    );

  return (
    <Card role="article" aria-label={`Refused: ${refusal.message}`}>
      <Column gap={2}>
        <Notice tone="red" title={refusal.message} />
        <ChangeEntry change={change} />
      </Column>
      <Inline>
        <Inline wrap grow>
          {isMendable && (
            <Button label="Fix" onPress={() => openMendSheet(refused)} style={FOOTER.other} />
          )}
          <Button
            variant="outlined"
            label="Retry"
            busy={retry.isPending}
            onPress={retry.mutateAsync}
            style={FOOTER.other}
          />
          <Button
            variant="outlined"
            label="Discard"
            onPress={() => discard([refused])}
            style={FOOTER.other}
          />
        </Inline>
        <IconButton icon="copy" label="Copy what you typed" onPress={copy} />
      </Inline>
      {dependents.length > 0 && (
        <>
          <Divider />
          <Column gap={2}>
            <Text variant="overline" ink="supporting">
              {`${countOf(dependents.length, 'change depends', 'changes depend')} on it`}
            </Text>
            <ShowMore items={dependents} step={3}>
              {(dependent) => <ChangeEntry key={dependent.id} change={dependent} />}
            </ShowMore>
          </Column>
        </>
      )}
    </Card>
  );
}
