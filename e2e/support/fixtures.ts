import { test as base, expect, type BrowserContext, type Page } from '@playwright/test';

import type { StackRoutes } from '@/navigation/routes';
import type { Session } from '@/services/api/api';

import { API_URL } from './environment';

export const PHONE_VIEWPORT = { width: 390, height: 844 };

interface Fixtures {
  /** Opens the app on a new phone with storage of its own, signed in when `session` is given. */
  openPhone(session?: Session): Promise<Page>;
}

export const test = base.extend<Fixtures>({
  openPhone: async ({ browser, baseURL }, provide) => {
    const contexts: BrowserContext[] = [];
    const pageErrors: Error[] = [];

    await provide(async (session) => {
      const localStorage = session ? [{ name: 'session', value: JSON.stringify(session) }] : [];
      const context = await browser.newContext({
        viewport: PHONE_VIEWPORT,
        hasTouch: true,
        reducedMotion: 'reduce',
        storageState: { cookies: [], origins: [{ origin: baseURL!, localStorage }] },
      });
      contexts.push(context);
      await context.addInitScript((apiUrl) => (globalThis.tapInAutomation = { apiUrl }), API_URL);

      const page = await context.newPage();
      page.on('pageerror', (error) => pageErrors.push(error));
      await page.goto('/');
      await waitForApp(page);
      return page;
    });

    await Promise.all(contexts.map((context) => context.close()));
    expect(pageErrors).toEqual([]);
  },
});

export async function waitForApp(page: Page) {
  await page.waitForFunction(() => globalThis.tapInDev?.navigationRef.isReady());
}

/** Opens a screen directly, for a test that is not about the way there. */
export async function openScreen<Name extends keyof StackRoutes>(
  page: Page,
  name: Name,
  params?: StackRoutes[Name],
) {
  await page.evaluate((payload) => tapInDev.navigationRef.dispatch({ type: 'NAVIGATE', payload }), {
    name,
    params,
  });
}

/** A phone has the catalog in its bundle, whereas the browser downloads it. */
export async function waitForCatalog(page: Page) {
  await page.evaluate(
    async () => void (await tapInDev.services.databaseService.openCatalogDatabase()),
  );
}

async function waitForFirstPull(page: Page) {
  const readHasPulled = () =>
    page.evaluate(() =>
      tapInDev.services.databaseService
        .getAccountConnection()
        ?.execute("SELECT value FROM settings WHERE key = 'hasPulled'", []),
    );
  await expect.poll(readHasPulled).toEqual([['true']]);
}

/** Airplane mode, on a signed-in phone that has its catalog and the golfer's history. */
export async function setOffline(page: Page, isOffline: boolean) {
  if (isOffline) {
    await waitForCatalog(page);
    await waitForFirstPull(page);
  }
  await page.context().setOffline(isOffline);
}

export { expect };
