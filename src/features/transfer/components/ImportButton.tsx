import { Button } from '@/components/Button';
import type { TransferKind } from '@domain/transfer/slots';
import { router } from 'expo-router';

export const openImport = (kind: TransferKind) => router.push(`/import?kind=${kind}`);

export function ImportButton({ kind }: { kind: TransferKind }) {
  return (
    <Button
      variant="quiet"
      icon="cloud-upload"
      label="Import from a file"
      onPress={() => openImport(kind)}
    />
  );
}
