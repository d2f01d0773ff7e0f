import { confirm } from '@/components/confirm';
import { useSync } from '@/sync/hooks';
import { countOf } from '@domain/text/plural';
import { useSession } from './useSession';

/** Signing out clears the device, so it warns first if that would lose anything. */
export function useSignOut() {
  const session = useSession();
  const { state } = useSync();
  return async () => {
    const unsent = state.getState().queue.length;
    const agreed =
      unsent === 0 ||
      (await confirm({
        title: `${countOf(unsent, 'change')} not sent`,
        message: 'Signing out clears this device, and what has not reached the server is lost.',
        confirmLabel: 'Sign out anyway',
        cancelLabel: 'Stay signed in',
        destructive: true,
      }));
    if (agreed) await session.signOut();
  };
}
