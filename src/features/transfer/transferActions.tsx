import type { MenuAction } from '@/components/ActionMenu';
import { openSheet } from '@/components/overlays';
import type { RecordOf } from '@domain/records';
import type { TransferKind } from '@domain/transfer/slots';
import { ExportSheet } from './components/ExportSheet';
import { openImport } from './components/ImportButton';

/** Import and Export, for the overflow menu of a list that is showing `records`. */
export const transferActions = <Kind extends TransferKind>(
  kind: Kind,
  records: readonly RecordOf<Kind>[],
): (MenuAction | false)[] => [
  { label: 'Import', icon: 'cloud-upload', onPress: () => openImport(kind) },
  records.length > 0 && {
    label: 'Export',
    icon: 'download',
    onPress: () =>
      openSheet((close) => <ExportSheet kind={kind} records={records} onClose={close} />),
  },
];
