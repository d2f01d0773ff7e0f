import { Button } from '@/components/Button';
import { Notice } from '@/components/Notice';
import { Skeleton } from '@/components/Skeleton';
import { WelcomeFrame } from '@/components/WelcomeFrame';
import { useSync, useSyncState } from '@/sync/hooks';
import { useSignOut } from '../useSignOut';

/** Shown until the first page of a first sync arrives. */
export function FirstSyncScreen() {
  const sync = useSync();
  const signOut = useSignOut();
  const { loaded, unreachable, storageFailed } = useSyncState((state) => state);
  if (loaded === 'nothing' && !storageFailed) return null;

  return (
    <WelcomeFrame
      title="Opening your team"
      subtitle="Once its records are on this device, Keyturn works without a signal."
    >
      {unreachable ? (
        <>
          <Notice tone="orange" icon="cloud-offline" title="The first sync needs a connection" />
          <Button label="Try again" onPress={() => sync.syncNow()} />
          <Button variant="quiet" label="Sign out" onPress={signOut} />
        </>
      ) : (
        <Skeleton cards={1} />
      )}
    </WelcomeFrame>
  );
}
