import { toast } from '@/components/toast';

/** Keeps the app in the browser for use offline, and offers each new version as it arrives. */
export function registerServiceWorker() {
  if (!('serviceWorker' in navigator)) return;
  const { serviceWorker } = navigator;

  let isInstalled = serviceWorker.controller !== null;
  serviceWorker.addEventListener('controllerchange', () => {
    if (isInstalled) offerNewVersion();
    isInstalled = true;
  });

  // These fail without a connection, and are tried again at the next start or return.
  serviceWorker.register('/service-worker.js').catch(() => {});
  document.addEventListener('visibilitychange', () => {
    if (!document.hidden) serviceWorker.ready.then((worker) => worker.update()).catch(() => {});
  });
}

// It never reloads unasked: a form may be half filled in.
const offerNewVersion = () =>
  toast.info('A new version is ready', {
    detail: 'Changes that are waiting to sync are kept.',
    action: { label: 'Reload', onPress: () => location.reload() },
  });
