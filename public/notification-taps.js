// Runs in the service worker, which is where a browser reports a tap on a notification.

async function openTarget(target) {
  const windows = await self.clients.matchAll({ type: 'window' });
  const app = windows.find(({ url }) => !self.ANSWERED_BY_SERVER.test(new URL(url).pathname));
  if (!app) return self.clients.openWindow(target.path);
  app.postMessage(target);
  return app.focus();
}

self.addEventListener('notificationclick', (event) => {
  event.notification.close();
  event.waitUntil(openTarget(event.notification.data));
});
