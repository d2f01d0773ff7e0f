import { sessionFor } from '@/auth/useSession';
import type { AppServices } from '@/services/AppServices';
import { when } from '@/utils/when';
import * as BackgroundTask from 'expo-background-task';
import * as TaskManager from 'expo-task-manager';
import { alertRelayFor } from './AlertRelay';

const TASK = 'catch-up';
const SHORTEST_INTERVAL_MINUTES = 15;

/** Syncs and raises alerts whenever the system sees fit to wake the app, which may be rarely. */
export function catchUpInBackground(services: AppServices) {
  TaskManager.defineTask(TASK, async () => {
    await catchUp(services);
    await alertRelayFor(services).settle();
    return BackgroundTask.BackgroundTaskResult.Success;
  });
  BackgroundTask.registerTaskAsync(TASK, { minimumInterval: SHORTEST_INTERVAL_MINUTES }).catch(
    console.error,
  );
}

async function catchUp(services: AppServices) {
  const session = sessionFor(services).state;
  await when(session, ({ restored }) => restored);
  const sync = session.getState().account?.sync;
  if (!sync) return;
  await when(sync.state, ({ loaded, storageFailed }) => loaded === 'all' || storageFailed);
  const { lastSyncAt } = sync.state.getState();
  await sync.syncNow();
  // An app that was started for this has yet to connect, and then syncs by itself.
  await when(
    sync.state,
    (now) => now.lastSyncAt !== lastSyncAt || now.unreachable || now.storageFailed,
  );
}
