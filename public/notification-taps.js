// Runs in the service worker, which is where a browser reports a tap on a notification.
async function openTarget(target) {
  const windows = await self.clients.matchAll({ type: 'window' });
  // The tab that syncs holds a lock. Any other might be a page with no app, like the inquiry form.
  const { held } = await self.navigator.locks.query();
  const app = windows.find(({ id }) => held.some(({ clientId }) => clientId === id));
  if (!app) return self.clients.openWindow(target.path);
  app.postMessage(target);
  return app.focus();
}

self.addEventListener('notificationclick', (event) => {
  event.notification.close();
  event.waitUntil(openTarget(event.notification.data));
});
