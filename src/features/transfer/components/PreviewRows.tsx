import { Card } from '@/components/Card';
import { EmptyState } from '@/components/EmptyState';
import { Icon } from '@/components/Icon';
import { Column, Inline } from '@/components/layout';
import { Pill } from '@/components/Pill';
import { ShowMore } from '@/components/ShowMore';
import { Text } from '@/components/Text';
import type { ImportRow } from '@domain/transfer/imports';
import type { TransferKind } from '@domain/transfer/slots';
import { StyleSheet } from 'react-native';
import { describeRow } from '../describeRow';

const OUTCOMES = {
  new: { label: 'Ready', tone: 'green' },
  known: { label: 'Already here', tone: 'blue' },
  refused: { label: 'Left out', tone: 'red' },
} as const;

interface Props {
  kind: TransferKind;
  rows: ImportRow[];
  /** How many such rows the whole file has. */
  total: number;
}

export function PreviewRows({ kind, rows, total }: Props) {
  if (total === 0) {
    return (
      <EmptyState icon="checkmark-circle" title="No problems" hint="Every row was understood." />
    );
  }
  return (
    <>
      <Text variant="secondary" ink="supporting">
        {rows.length < total && `${rows.length} of ${total.toLocaleString()} rows are shown. `}
        What fits no field is kept in {kind === 'listing' ? 'the description' : 'a note'}.
      </Text>
      <ShowMore items={rows}>{(row) => <PreviewRow key={row.line} row={row} />}</ShowMore>
    </>
  );
}

function PreviewRow({ row }: { row: ImportRow }) {
  const { line, outcome, problems, note } = row;
  const { title, detail } = describeRow(row);
  const ink = outcome === 'refused' ? 'red' : 'yellow';
  return (
    <Card role="article" aria-label={`Row ${line}`} style={styles.card}>
      <Inline>
        <Column gap={0} grow>
          <Text variant="overline" ink="faint">
            Row {line}
          </Text>
          <Text variant="item" numberOfLines={2}>
            {title}
          </Text>
        </Column>
        <Pill {...OUTCOMES[outcome]} />
      </Inline>
      {detail !== '' && <Text ink="supporting">{detail}</Text>}
      {note !== null && (
        <Text variant="secondary" ink="faint" numberOfLines={2}>
          Note – {note.replaceAll('\n', ' · ')}
        </Text>
      )}
      {problems.map((problem, index) => (
        <Inline key={index} gap={6}>
          <Icon name="alert-circle" size={16} ink={ink} />
          <Text variant="secondary" ink={ink}>
            {problem}
          </Text>
        </Inline>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: 4, paddingVertical: 12 } });
