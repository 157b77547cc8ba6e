import { test as base, expect, type BrowserContextOptions, type Page } from '@playwright/test';
import { startBackend, type Backend } from '../../support/backend';
import { createAppContext } from './appContext';
import { servePreview } from './webExport';

export { expect };

interface OpenOptions extends BrowserContextOptions {
  path?: string;
  /** False hands the app no billing, as in production. */
  card?: boolean;
  /** Another server, from `backend.addServer`. */
  apiUrl?: string;
}

/** A member opens the app at their club. With nobody, it opens signed out. */
type OpenApp = (
  player?: { id: string; clubId?: string } | null,
  options?: OpenOptions,
) => Promise<Page>;

// Chromium logs each refusal and lost connection itself, however well the app handles it.
const NETWORK_LOG = /^(Failed to load resource|WebSocket connection to)/;

export const test = base.extend<{ openApp: OpenApp }, { backend: Backend; previewUrl: string }>({
  backend: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads the dependencies from here.
    async ({}, provide) => {
      const backend = await startBackend();
      await provide(backend);
      await backend.stop();
    },
    { scope: 'worker' },
  ],

  previewUrl: [
    // eslint-disable-next-line no-empty-pattern
    async ({}, provide) => {
      const preview = await servePreview();
      await provide(preview.url);
      await preview.close();
    },
    { scope: 'worker' },
  ],

  /** Each call is another phone. A console error or a crash report on any of them fails the test. */
  openApp: async ({ browser, backend, previewUrl }, provide) => {
    const pages: Page[] = [];
    const errors: string[] = [];

    await provide(
      async (player, { path = '/', card = true, apiUrl = backend.url, ...options } = {}) => {
        const processorUrl = card ? backend.processorUrl : undefined;
        const context = await createAppContext(
          browser,
          { backend, player, previewUrl, previewAddresses: { apiUrl, processorUrl } },
          options,
        );
        const page = await context.newPage();
        pages.push(page);
        page.on('pageerror', (error) => errors.push(error.stack ?? error.message));
        page.on('console', (message) => {
          if (message.type() === 'error' && !NETWORK_LOG.test(message.text()))
            errors.push(message.text());
        });
        await page.goto(path);
        return page;
      },
    );

    for (const page of pages) {
      if (!page.isClosed()) {
        errors.push(
          ...(await page.evaluate(() => globalThis.device?.crashReporter.errors.map(String) ?? [])),
        );
      }
      await page.context().close();
    }
    backend.reset();
    expect(errors, 'console errors and crash reports').toEqual([]);
  },
});
