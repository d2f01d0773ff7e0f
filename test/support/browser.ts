import which from 'which';

export const PHONE = { viewport: { width: 390, height: 844 }, hasTouch: true };
export const DESKTOP = { viewport: { width: 1440, height: 900 } };
export const REGION = { locale: 'en-GB', timezoneId: 'Europe/London' };

// The address bar's popups cost more than many a test. The rest are from Playwright's own list,
// which this one replaces.
const UNWANTED_FEATURES = [
  'WebUIOmniboxPopup',
  'WebUIOmniboxAimPopup',
  'AimEnabled',
  'HttpsUpgrades',
  'LensOverlay',
  'MediaRouter',
  'NetworkTimeServiceQuerying',
  'OptimizationHints',
  'PaintHolding',
  'PreconnectToSearch',
  'AvoidUnnecessaryBeforeUnloadCheckSync',
  'DestroyProfileOnBrowserClose',
];

export function launchOptions() {
  const onPath = ['chromium', 'chromium-browser', 'google-chrome'].map((name) =>
    which.sync(name, { nothrow: true }),
  );
  const executablePath = process.env.CHROMIUM_PATH ?? onPath.find(Boolean);
  if (!executablePath) throw new Error('Install Chromium, or set CHROMIUM_PATH to its program');
  return { executablePath, args: [`--disable-features=${UNWANTED_FEATURES}`] };
}

/** Signs in through the form, and waits for the app at `path` to open. */
export async function signIn(page, url, { email, password }, path = '/') {
  await page.goto(url + path);
  await page.getByLabel('E-mail', { exact: true }).fill(email);
  await page.getByLabel('Password', { exact: true }).fill(password);
  await page.getByRole('button', { name: 'Sign in', exact: true }).click();
  await page.waitForURL(({ pathname }) => pathname !== '/sign-in');
  await page
    .getByRole('heading', { level: 1 })
    .filter({ hasNotText: /Sign in|Opening your team/ })
    .first()
    .waitFor();
}
