import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { Notice } from '@/components/Notice';
import { saveFile } from '@/services/saveFile';
import { useSyncState } from '@/sync/hooks';
import { MIME_TYPES } from '@domain/transfer/exports';
import { IMPORT_LIMITS } from '@domain/transfer/imports';
import type { TransferKind } from '@domain/transfer/slots';
import { useTransferCalls } from '../hooks/useTransferCalls';
import { KINDS } from '../kinds';

export function FileChooser({ kind, onChoose }: { kind: TransferKind; onChoose(): unknown }) {
  const calls = useTransferCalls();
  const isOffline = useSyncState(({ unreachable }) => unreachable);

  async function saveTemplate() {
    const content = await calls.export(kind, 'xlsx', []);
    await saveFile({ name: `${kind}s-template.xlsx`, mimeType: MIME_TYPES.xlsx, content });
  }

  return (
    <>
      {isOffline && (
        <Notice tone="yellow" icon="cloud-offline" title="Importing needs a connection" />
      )}
      <EmptyState
        icon="cloud-upload"
        title={`Bring your ${kind}s in`}
        hint={`${KINDS[kind].files} Up to ${IMPORT_LIMITS.rows.toLocaleString()} rows and ${IMPORT_LIMITS.megabytes} MB.`}
        action={
          <>
            <Button
              icon="document-attach"
              label="Choose a file"
              disabled={isOffline}
              onPress={onChoose}
            />
            <Button
              variant="quiet"
              label="Get a blank template"
              disabled={isOffline}
              onPress={saveTemplate}
            />
          </>
        }
      />
    </>
  );
}
