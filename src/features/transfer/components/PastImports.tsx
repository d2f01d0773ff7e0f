import { Pill } from '@/components/Pill';
import { Row, RowGroup } from '@/components/Row';
import { useMemberName, useSyncState } from '@/sync/hooks';
import { formatDayAndTime } from '@/utils/dates';
import { countOf } from '@domain/text/plural';
import type { PastImport } from '@domain/transfer/imports';
import { useQuery } from '@tanstack/react-query';
import { PAST_IMPORTS, useTransferCalls } from '../hooks/useTransferCalls';
import { KINDS } from '../kinds';
import { UndoButton } from './UndoButton';

export function PastImports() {
  const enabled = useSyncState(({ unreachable }) => !unreachable);
  const { data } = useQuery({ ...PAST_IMPORTS, enabled, queryFn: useTransferCalls().pastImports });
  if (!data?.imports.length) return null;
  return (
    <RowGroup title="Earlier imports">
      {data.imports.map((past) => (
        <PastImportRow key={past.id} {...past} />
      ))}
    </RowGroup>
  );
}

function PastImportRow({ id, kind, fileName, added, createdAt, userId, kept }: PastImport) {
  const importer = useMemberName(userId);
  return (
    <Row
      icon={KINDS[kind].icon}
      tone={kept === null ? 'green' : 'grey'}
      title={fileName}
      detail={[countOf(added, kind), importer, formatDayAndTime(createdAt)].join(' · ')}
      trailing={
        kept === null ? <UndoButton id={id} fileName={fileName} /> : <Pill label="Undone" />
      }
    />
  );
}
