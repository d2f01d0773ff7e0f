import { confirm } from '@/components/confirm';
import { useSync } from '@/sync/hooks';
import { countOf } from '@domain/text/plural';
import { changesIn, type RefusedChange } from '../refusedChanges';

/** Forgets refused changes and those that depend on them, after asking. */
export function useDiscard() {
  const sync = useSync();
  return async (refused: readonly RefusedChange[]) => {
    const ids = refused.flatMap(changesIn).map(({ id }) => id);
    const agreed = await confirm({
      title: `Discard ${countOf(ids.length, 'change')}?`,
      message: 'What you typed is kept nowhere else.',
      confirmLabel: 'Discard',
      cancelLabel: 'Keep',
      destructive: true,
    });
    if (agreed) await sync.discard(ids);
  };
}
