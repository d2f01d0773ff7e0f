import { mkdir } from 'node:fs/promises';
import { resolve } from 'node:path';
import { chromium } from '@playwright/test';
import sharp from 'sharp';
import { DESKTOP, launchOptions, PHONE, REGION, signIn } from '../test/support/browser';
import { startServer } from '../test/support/server';
import { seedOffice } from './office/seedOffice';
import { SIZES } from './office/sizes';
import { loginOf, SAMPLE_PASSWORD } from './office/staff';

const FOLDER = 'docs/screenshots';
const HEIGHT = 640;

const SHOTS = [
  { name: 'home', path: '/', member: 1, device: PHONE },
  { name: 'listings', path: '/listings', member: 1, device: { ...PHONE, colorScheme: 'dark' } },
  { name: 'board', path: '/requests/board', member: 0, device: DESKTOP },
] as const;

const server = await startServer({ webRoot: resolve('dist/web') });
const browser = await chromium.launch(launchOptions());
try {
  await seedOffice(server.context, { size: SIZES.sample, seed: 1 });
  await mkdir(FOLDER, { recursive: true });
  for (const { name, path, member, device } of SHOTS) {
    const page = await browser.newPage({
      ...REGION,
      ...device,
      deviceScaleFactor: 2,
      permissions: ['notifications'],
    });
    await signIn(page, server.url, { email: loginOf(member), password: SAMPLE_PASSWORD }, path);
    await page.mouse.move(0, 0);
    // Time for photos to load and fade in.
    await page.waitForTimeout(4000);
    await sharp(await page.screenshot())
      .resize({ height: HEIGHT })
      .png({ palette: true })
      .toFile(`${FOLDER}/${name}.png`);
  }
} finally {
  await browser.close();
  await server.stop();
}
