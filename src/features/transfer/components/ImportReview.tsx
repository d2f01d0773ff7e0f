import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Column, Inline } from '@/components/layout';
import { PillTabs } from '@/components/PillTabs';
import { FOOTER } from '@/components/Sheet';
import { countOf } from '@domain/text/plural';
import { useState } from 'react';
import type { Review } from '../hooks/useImport';
import { ColumnsPanel } from './ColumnsPanel';
import { ImportQuestions, isAwaitingAnswer } from './ImportQuestions';
import { OutcomeTiles } from './OutcomeTiles';
import { PreviewRows } from './PreviewRows';

interface Props {
  review: Review;
  checking: 'pending' | 'error' | 'success';
  onImport(): void;
  onCancel(): void;
}

export function ImportReview({ review, checking, onImport, onCancel }: Props) {
  const { kind, preview } = review;
  const { counts, rows, columns } = preview;
  const isAsking = isAwaitingAnswer(review);
  const tabs = [
    { key: 'Columns', label: 'Columns', count: columns.length },
    { key: 'Preview', label: 'Preview' },
    { key: 'Problems', label: 'Problems', count: isAsking ? 0 : counts.refused + counts.warned },
  ];
  const [tab, setTab] = useState('Columns');

  return (
    <>
      <Card title={isAsking ? 'Before you import' : 'Check and import'}>
        {!isAsking && <OutcomeTiles counts={counts} newLabel="Ready" />}
        <ImportQuestions {...review} />
        <Inline wrap>
          <Button variant="outlined" label="Cancel" onPress={onCancel} style={FOOTER.other} />
          <Button
            label={
              isAsking
                ? 'Import'
                : counts.new > 0
                  ? `Import ${countOf(counts.new, kind)}`
                  : 'Nothing to import'
            }
            busy={checking === 'pending'}
            disabled={checking !== 'success' || isAsking || counts.new === 0}
            onPress={onImport}
            style={FOOTER.main}
          />
        </Inline>
      </Card>
      <PillTabs tabs={tabs} current={tab} onChange={setTab} />
      <Column key={tab} role="tabpanel" aria-label={tab}>
        {tab === 'Columns' && <ColumnsPanel {...review} />}
        {tab === 'Preview' && (
          <PreviewRows kind={kind} rows={rows} total={counts.new + counts.known + counts.refused} />
        )}
        {tab === 'Problems' && (
          <PreviewRows
            kind={kind}
            rows={rows.filter(({ problems }) => problems.length > 0)}
            total={counts.refused + counts.warned}
          />
        )}
      </Column>
    </>
  );
}
