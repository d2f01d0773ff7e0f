import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { Skeleton } from '@/components/Skeleton';
import { ImportButton } from '@/features/transfer/components/ImportButton';
import { useIsFilling } from '@/sync/hooks';
import type { TransferKind } from '@domain/transfer/slots';
import type { ComponentProps } from 'react';

interface Props extends Omit<ComponentProps<typeof EmptyState>, 'action'> {
  add: { label: string; onPress(): unknown };
  /** For records that can also come from a file. */
  imports?: TransferKind;
}

/** Offers the ways to fill an empty list, once it is certain that no records are on their way. */
export function NoRecordsYet({ add, imports, ...words }: Props) {
  if (useIsFilling()) return <Skeleton />;
  return (
    <EmptyState
      {...words}
      action={
        <>
          <Button icon="add" {...add} />
          {imports && <ImportButton kind={imports} />}
        </>
      }
    />
  );
}
