import { Notice } from '@/components/Notice';
import { Row, Rows } from '@/components/Row';
import { Sheet } from '@/components/Sheet';
import { Text } from '@/components/Text';
import { saveFile } from '@/services/saveFile';
import { useMe } from '@/sync/hooks';
import { useTheme } from '@/theme/useTheme';
import type { RecordOf } from '@domain/records';
import { countOf } from '@domain/text/plural';
import { mayExport, MIME_TYPES, type ExportFormat } from '@domain/transfer/exports';
import type { TransferKind } from '@domain/transfer/slots';
import { useMutation } from '@tanstack/react-query';
import moment from 'moment';
import { ActivityIndicator } from 'react-native';
import { useTransferCalls } from '../hooks/useTransferCalls';

const FORMATS = [
  {
    format: 'xlsx',
    icon: 'grid',
    tone: 'green',
    title: 'Excel',
    detail: 'To read, sort and print',
  },
  {
    format: 'csv',
    icon: 'document-text',
    tone: 'blue',
    title: 'CSV',
    detail: 'For other programs',
  },
  { format: 'vcf', icon: 'id-card', tone: 'purple', title: 'vCard', detail: 'For an address book' },
] as const;

interface Props {
  kind: TransferKind;
  records: readonly RecordOf<TransferKind>[];
  onClose(): void;
}

export function ExportSheet({ kind, records, onClose }: Props) {
  const me = useMe();
  const calls = useTransferCalls();
  const { primary } = useTheme();
  const ids = records.filter((record) => mayExport(me, record)).map(({ id }) => id);
  const withheld = records.length - ids.length;

  const { mutate, isPending, variables, error } = useMutation({
    async mutationFn(format: ExportFormat) {
      const name = `${kind}s-${moment().format('YYYY-MM-DD')}.${format}`;
      const content = await calls.export(kind, format, ids);
      await saveFile({ name, mimeType: MIME_TYPES[format], content });
      onClose();
    },
  });

  return (
    <Sheet
      title={ids.length > 0 ? `Export ${countOf(ids.length, kind)}` : 'Nothing to export'}
      onClose={onClose}
    >
      {withheld > 0 ? (
        <Notice
          title={`${countOf(withheld, kind)} of your colleagues left out`}
          detail="You can export your own. A lead can export them all."
        />
      ) : (
        <Text ink="supporting">The list as you have filtered it, in a file that imports back.</Text>
      )}
      {ids.length > 0 && (
        <Rows>
          {FORMATS.filter(({ format }) => format !== 'vcf' || kind === 'customer').map(
            ({ format, ...row }) => (
              <Row
                key={format}
                {...row}
                {...(isPending &&
                  variables === format && {
                    trailing: <ActivityIndicator aria-label="Preparing the file" color={primary} />,
                  })}
                onPress={() => isPending || mutate(format)}
              />
            ),
          )}
        </Rows>
      )}
      {error && <Notice tone="red" title={error.message} />}
    </Sheet>
  );
}
