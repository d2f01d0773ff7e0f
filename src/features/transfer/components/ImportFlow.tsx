import { hasCode } from '@/api/ApiError';
import type { ImportJob } from '@/api/transferCalls';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { Notice } from '@/components/Notice';
import { useTheme } from '@/theme/useTheme';
import { ActivityIndicator } from 'react-native';
import { useImport } from '../hooks/useImport';
import { ImportProgress } from './ImportProgress';
import { ImportReview } from './ImportReview';
import { ImportSummary } from './ImportSummary';

/** One file's way: read, reviewed, imported and summed up. */
export function ImportFlow({ job, onRestart }: { job: ImportJob; onRestart(): void }) {
  const { primary } = useTheme();
  const { review, check, run } = useImport(job);

  if (run.data) return <ImportSummary job={job} result={run.data} onRestart={onRestart} />;
  if (run.isPending) return <ImportProgress job={job} />;
  return (
    <>
      {run.error && (
        <Notice tone="red" title="The import did not finish" detail={run.error.message} />
      )}
      {check.error && (
        <Notice tone="red" title="The file could not be read" detail={check.error.message}>
          {hasCode(check.error, 'invalid', 'too_large') ? (
            <Button variant="outlined" label="Start again" onPress={onRestart} />
          ) : (
            <Button variant="outlined" label="Try again" onPress={() => check.refetch()} />
          )}
        </Notice>
      )}
      {review && (
        <ImportReview
          review={review}
          checking={check.status}
          onImport={() => run.mutate()}
          onCancel={onRestart}
        />
      )}
      {!review && check.isPending && (
        <EmptyState
          icon="document-text"
          title="Reading your file"
          hint="Nothing is saved until you have checked it."
          action={<ActivityIndicator aria-label="Reading" color={primary} />}
        />
      )}
    </>
  );
}
