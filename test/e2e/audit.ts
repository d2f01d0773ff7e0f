import axe from 'axe-core';
import { expect } from './fixtures';

const WCAG_22_AA = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'];

async function findViolations(runOnly) {
  // By the second frame, the app has heard of a new theme and drawn it.
  await new Promise((drawn) => requestAnimationFrame(() => requestAnimationFrame(drawn)));
  const { violations } = await window.axe.run({ runOnly, resultTypes: ['violations'] });
  return violations.flatMap(({ id, nodes }) =>
    nodes.map(({ html, failureSummary }) => `${id}: ${html}\n${failureSummary}`),
  );
}

/** Checks what `page` shows now, in the theme that it has and then in the other. */
export async function audit(page, name) {
  const [hasAxe, isDark] = await page.evaluate(() => [
    'axe' in window,
    matchMedia('(prefers-color-scheme: dark)').matches,
  ]);
  if (!hasAxe) await page.evaluate(axe.source);
  const [first, second] = isDark ? ['dark', 'light'] : ['light', 'dark'];

  expect.soft(await page.evaluate(findViolations, WCAG_22_AA), `${name}, ${first}`).toEqual([]);
  await page.emulateMedia({ colorScheme: second });
  expect.soft(await page.evaluate(findViolations, WCAG_22_AA), `${name}, ${second}`).toEqual([]);
}
