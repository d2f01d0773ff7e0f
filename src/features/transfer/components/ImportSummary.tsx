import type { ImportJob } from '@/api/transferCalls';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { IconBadge } from '@/components/IconBadge';
import { Inline } from '@/components/layout';
import { Notice } from '@/components/Notice';
import { FOOTER } from '@/components/Sheet';
import { Text } from '@/components/Text';
import { saveFile } from '@/services/saveFile';
import { countOf } from '@domain/text/plural';
import { MIME_TYPES } from '@domain/transfer/exports';
import type { ImportResult } from '@domain/transfer/imports';
import { router } from 'expo-router';
import { KINDS } from '../kinds';
import { OutcomeTiles } from './OutcomeTiles';
import { UndoButton } from './UndoButton';

interface Props {
  job: ImportJob;
  result: ImportResult;
  onRestart(): void;
}

export function ImportSummary({ job: { id, kind, file }, result, onRestart }: Props) {
  const { counts, problemRows } = result;
  return (
    <>
      <Card>
        <Inline gap={12} role="status" aria-live="polite">
          <IconBadge icon="checkmark" size={44} round />
          <Text variant="heading" level={2}>
            {countOf(counts.new, kind)} imported
          </Text>
        </Inline>
        <OutcomeTiles counts={counts} newLabel="Added" />
        <Inline wrap>
          <Button variant="outlined" label="Import more" onPress={onRestart} style={FOOTER.other} />
          <Button
            label={`See ${kind}s`}
            onPress={() => router.dismissTo(KINDS[kind].path)}
            style={FOOTER.main}
          />
        </Inline>
      </Card>
      {problemRows !== null && (
        <Notice
          tone="yellow"
          icon="alert-circle"
          title={`${countOf(counts.refused, 'row')} left out`}
          detail="Download them with their reasons, mend them and import that file."
        >
          <Button
            variant="outlined"
            icon="download"
            label="Download problem rows"
            onPress={() =>
              saveFile({ name: 'problem-rows.csv', mimeType: MIME_TYPES.csv, content: problemRows })
            }
          />
        </Notice>
      )}
      {counts.warned > counts.duplicates && (
        <Notice
          tone="grey"
          title="Some values could not be used"
          detail={`Each is kept as written, in its ${kind}’s ${kind === 'listing' ? 'description' : 'notes'}.`}
        />
      )}
      {counts.duplicates > 0 && (
        <Notice
          icon="git-merge"
          title={countOf(counts.duplicates, 'likely duplicate')}
          detail="They share a phone or e-mail with another customer."
        >
          <Button
            variant="outlined"
            label="Review duplicates"
            onPress={() => router.push('/customers/duplicates')}
          />
        </Notice>
      )}
      {counts.new > 0 && (
        <UndoButton id={id} fileName={file.name} label="Undo this import" onUndone={onRestart} />
      )}
    </>
  );
}
