import { join } from 'node:path';
import { AxeBuilder } from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';

const WCAG_A_AND_AA = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'];
const QUIET_FRAMES = 6;
const MAX_FRAMES = 120;

/** Waits for the page to stop changing, so that nothing is judged half drawn. */
const settle = (page: Page) =>
  page.evaluate(
    async ([quietFrames, maxFrames]) => {
      let quiet = 0;
      const observer = new MutationObserver(() => (quiet = 0));
      observer.observe(document.body, { subtree: true, childList: true, attributes: true });
      for (let frame = 0; frame < maxFrames && quiet < quietFrames; frame++, quiet++) {
        await new Promise(requestAnimationFrame);
      }
      observer.disconnect();
    },
    [QUIET_FRAMES, MAX_FRAMES],
  );

async function inBothThemes(page: Page, look: (theme: string) => Promise<unknown>) {
  const wasDark = await page.evaluate(() => matchMedia('(prefers-color-scheme: dark)').matches);
  for (const colorScheme of ['light', 'dark'] as const) {
    await page.emulateMedia({ colorScheme });
    await settle(page);
    await look(colorScheme);
  }
  await page.emulateMedia({ colorScheme: wasDark ? 'dark' : 'light' });
}

export const expectAccessible = (page: Page) =>
  inBothThemes(page, async (theme) => {
    // The app has no frames, so axe can run in the page and spare itself a second one.
    const axe = new AxeBuilder({ page }).setLegacyMode().options({ resultTypes: ['violations'] });
    const { violations } = await axe.withTags(WCAG_A_AND_AA).analyze();
    const faults = violations.flatMap(({ id, nodes }) =>
      nodes.map(({ html, failureSummary }) => `${id}: ${html.slice(0, 200)}\n${failureSummary}`),
    );
    expect(faults, `accessibility in the ${theme} theme`).toEqual([]);
  });

/** Saves NAME-light.png and NAME-dark.png when SCREENSHOT_DIR is set, and does nothing otherwise. */
export async function snap(page: Page, name: string) {
  const folder = process.env.SCREENSHOT_DIR;
  if (!folder) return;
  await inBothThemes(page, (theme) =>
    page.screenshot({ path: join(folder, `${name}-${theme}.png`) }),
  );
}
