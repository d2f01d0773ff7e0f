import { EmptyState } from '@/components/EmptyState';
import { Screen } from '@/components/Screen';
import { Skeleton } from '@/components/Skeleton';
import { useIsFilling, useRecord } from '@/sync/hooks';
import { isLive, rulesFor, type RecordOf, type RecordType } from '@domain/records';
import { useLocalSearchParams } from 'expo-router';
import upperFirst from 'lodash/upperFirst.js';
import { Fragment, type ReactNode } from 'react';

interface Props<Type extends RecordType> {
  type: Type;
  listPath: string;
  /** For a form: an edit to a record deleted meanwhile is kept for its restore. */
  evenIfDeleted?: boolean;
  children(record: RecordOf<Type>): ReactNode;
}

/** Finds the record that the address names, or says why there is none. */
export function WithRecord<Type extends RecordType>({
  type,
  listPath,
  evenIfDeleted,
  children,
}: Props<Type>) {
  const { id } = useLocalSearchParams<{ id: string }>();
  const record = useRecord(type, id);
  const isFilling = useIsFilling();
  if (record && (evenIfDeleted || isLive(record)))
    return <Fragment key={id}>{children(record)}</Fragment>;

  const { noun } = rulesFor(type);
  return (
    <Screen title={upperFirst(noun)} backTo={listPath}>
      {!record && isFilling ? (
        <Skeleton />
      ) : (
        <EmptyState
          icon="eye-off"
          title={record ? `This ${noun} was deleted` : `This ${noun} is not available`}
          hint={
            record
              ? 'It can be restored from Recently deleted, in Settings.'
              : 'It may have been removed, or not be shared with you.'
          }
        />
      )}
    </Screen>
  );
}
