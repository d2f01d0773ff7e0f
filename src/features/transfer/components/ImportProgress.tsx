import type { ImportJob } from '@/api/transferCalls';
import { Card } from '@/components/Card';
import { ProgressBar } from '@/components/ProgressBar';
import { Text } from '@/components/Text';
import { SECOND } from '@domain/time';
import { useQuery } from '@tanstack/react-query';
import { useTransferCalls } from '../hooks/useTransferCalls';

export function ImportProgress({ job: { id, kind } }: { job: ImportJob }) {
  const calls = useTransferCalls();
  const { data: share = 0 } = useQuery({
    queryKey: ['importProgress', id],
    // The server forgets the share as it finishes, and the bar must not fall back.
    queryFn: async ({ client, queryKey }) =>
      (await calls.progress(id)).share ?? client.getQueryData<number>(queryKey) ?? 0,
    refetchInterval: SECOND / 2,
    gcTime: 0,
  });
  return (
    <Card title={`Importing your ${kind}s`}>
      <Text variant="banner" ink="green">
        {Math.round(share * 100)}%
      </Text>
      <ProgressBar label="Import" share={share} />
      <Text ink="supporting">They appear all at once when it is done.</Text>
    </Card>
  );
}
