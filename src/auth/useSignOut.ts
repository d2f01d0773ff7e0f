import { confirm } from '@/components/confirm';
import { useSync } from '@/sync/hooks';
import { countOf } from '@domain/text/plural';
import { useAccount, useSession } from './useSession';

/** Signing out clears the device, so it warns first if that would lose anything. */
export function useSignOut() {
  const session = useSession();
  const { state } = useSync();
  const { photos } = useAccount();
  return async () => {
    const photoIds = photos?.unsent().map(({ id }) => id) ?? [];
    const changes = state
      .getState()
      .queue.filter(({ change }) => !photoIds.includes(change.recordId));
    const unsent = [
      changes.length > 0 && countOf(changes.length, 'change'),
      photoIds.length > 0 && countOf(photoIds.length, 'photo'),
    ].filter(Boolean);
    const agreed =
      unsent.length === 0 ||
      (await confirm({
        title: `${unsent.join(' and ')} not sent`,
        message: 'Signing out clears this device, and what has not reached the server is lost.',
        confirmLabel: 'Sign out anyway',
        cancelLabel: 'Stay signed in',
        destructive: true,
      }));
    if (agreed) await session.signOut();
  };
}
