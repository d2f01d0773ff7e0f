import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { HASHED_NAME } from '@server/http/webApp';
import { generateSW } from 'workbox-build';

const ANSWERED_BY_SERVER = /^\/(api|inquiry|delete-account)([/?]|$)/;

/** Lets the app built in `folder` open at any of its addresses with no network. */
export async function writeServiceWorker(folder: string) {
  await writeFile(
    join(folder, 'server-paths.js'),
    `self.ANSWERED_BY_SERVER = ${ANSWERED_BY_SERVER};`,
  );
  const { warnings } = await generateSW({
    swDest: join(folder, 'service-worker.js'),
    globDirectory: folder,
    globPatterns: ['**/*.{html,js,css,ttf,png,ico,webmanifest}'],
    // The default leaves out node_modules, under which Expo puts the icon font.
    globIgnores: [],
    maximumFileSizeToCacheInBytes: 32 * 2 ** 20,
    dontCacheBustURLsMatching: HASHED_NAME,
    navigateFallback: '/index.html',
    navigateFallbackDenylist: [ANSWERED_BY_SERVER],
    importScripts: ['/server-paths.js', '/notification-taps.js'],
    // Or a new version would wait until every tab had closed, which at an agent's desk is never.
    skipWaiting: true,
    clientsClaim: true,
    inlineWorkboxRuntime: true,
    sourcemap: false,
    mode: 'production',
  });
  if (warnings.length > 0) throw new Error(warnings.join('\n'));
}
