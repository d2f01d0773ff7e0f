import { Button } from '@/components/Button';
import { confirm } from '@/components/confirm';
import { toast } from '@/components/toast';
import { useSync } from '@/sync/hooks';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import { PAST_IMPORTS, useTransferCalls } from '../hooks/useTransferCalls';

interface Props {
  id: string;
  fileName: string;
  label?: string;
  onUndone?(): void;
}

export function UndoButton({ id, fileName, label = 'Undo', onUndone }: Props) {
  const sync = useSync();
  const queries = useQueryClient();
  const { mutateAsync, isPending } = useMutation({
    mutationFn: useTransferCalls().undo,
    onSuccess: () => queries.invalidateQueries(PAST_IMPORTS),
  });

  async function undo() {
    const agreed = await confirm({
      title: 'Undo this import?',
      message: `What ${fileName} added is removed for good. Records that anyone has worked on since will stay.`,
      confirmLabel: 'Undo import',
      destructive: true,
    });
    if (!agreed) return;
    const { removed, kept } = await mutateAsync(id);
    void sync.syncNow();
    const stayed = kept > 0 ? `, ${kept.toLocaleString()} kept as worked on` : '';
    toast.success('Import undone', { detail: `${removed.toLocaleString()} removed${stayed}` });
    onUndone?.();
  }

  return (
    <Button
      variant="quiet"
      label={label}
      aria-label={`${label}: ${fileName}`}
      busy={isPending}
      onPress={undo}
    />
  );
}
