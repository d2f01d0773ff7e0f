import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { Screen } from '@/components/Screen';
import { Skeleton } from '@/components/Skeleton';
import { useIsFilling, usePermissions, useSelect } from '@/sync/hooks';
import { useRestore } from '@/sync/useRestore';
import { LIMITS } from '@domain/limits';
import { isLive, rulesFor, type LooseRecord, type RecordType } from '@domain/records';
import { parentOf } from '@domain/records/links';
import upperFirst from 'lodash/upperFirst.js';

interface Props {
  type: RecordType;
  /** The record, if it is only deleted. */
  deleted?: LooseRecord;
  listPath: string;
}

export function MissingRecordScreen({ type, deleted, listPath }: Props) {
  const { noun } = rulesFor(type);
  return (
    <Screen title={upperFirst(noun)} backTo={listPath}>
      {deleted ? <Deleted type={type} record={deleted} /> : <Unavailable noun={noun} />}
    </Screen>
  );
}

function Unavailable({ noun }: { noun: string }) {
  if (useIsFilling()) return <Skeleton />;
  return (
    <EmptyState
      icon="eye-off"
      title={`This ${noun} is not available`}
      hint="It may have been removed, or not be shared with you."
    />
  );
}

function Deleted({ type, record }: { type: RecordType; record: LooseRecord }) {
  const parent = useSelect((records) => parentOf(records, type, record));
  const first = parent && !isLive(parent.record) ? parent : { type, record };
  const { mayDelete: mayRestore } = usePermissions(first.type, first.record);
  const restore = useRestore();
  const { noun } = rulesFor(first.type);
  const remedy = `${mayRestore ? 'You' : 'A lead'} can undo that for ${LIMITS.restorableDays} days.`;
  return (
    <EmptyState
      icon="trash"
      title={`This ${rulesFor(type).noun} was deleted`}
      hint={first === parent ? `So was its ${noun}. ${remedy}` : remedy}
      action={
        mayRestore && (
          <Button
            icon="arrow-undo"
            label={`Restore ${noun}`}
            onPress={() => restore(first.type, first.record.id)}
          />
        )
      }
    />
  );
}
