import AxeBuilder from '@axe-core/playwright';
import type { Page } from '@playwright/test';

import { expect, PHONE_VIEWPORT } from './fixtures';

const OUTPUT_DIRECTORY = 'output/screenshots';
const LAYOUT_DELAY_MS = 350;

const SMALL_PHONE = { viewport: { width: 360, height: 640 }, insets: { top: 24, bottom: 0 } };
const LARGE_PHONE = { viewport: PHONE_VIEWPORT, insets: { top: 47, bottom: 34 } };

/** The last variant is the default state, in which the test continues. */
const VARIANTS = [
  { ...SMALL_PHONE, colorScheme: 'light' },
  { ...SMALL_PHONE, colorScheme: 'dark' },
  { ...LARGE_PHONE, colorScheme: 'dark' },
  { ...LARGE_PHONE, colorScheme: 'light' },
] as const;

/** A phone detaches an inactive tab, whereas the browser build stacks it behind the active one. */
const INACTIVE_TAB_STYLE = '[style*="z-index: -1"] > [aria-hidden="true"] { visibility: hidden }';

async function findSeriousViolations(page: Page) {
  await page.addStyleTag({ content: INACTIVE_TAB_STYLE });
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .options({ resultTypes: ['violations'] })
    .withTags(['wcag2a', 'wcag2aa'])
    // A phone scrolls by touch, so its scroll views need no keyboard focus.
    .disableRules(['scrollable-region-focusable'])
    .analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) =>
      nodes.map((node) => `${id}: ${node.html.slice(0, 300)} ${node.failureSummary}`),
    );
}

/** Saves the current screen at both sizes, light and dark, and scans it for accessibility faults. */
export async function captureState(page: Page, name: string) {
  const devTools = await page.context().newCDPSession(page);
  for (const { viewport, insets, colorScheme } of VARIANTS) {
    await devTools.send('Emulation.setSafeAreaInsetsOverride', { insets });
    await page.setViewportSize(viewport);
    await page.emulateMedia({ colorScheme });
    await page.waitForTimeout(LAYOUT_DELAY_MS);
    await page.screenshot({
      path: `${OUTPUT_DIRECTORY}/${name}.${viewport.width}.${colorScheme}.png`,
    });

    if (viewport === PHONE_VIEWPORT && process.env.ACCESSIBILITY_SCAN !== 'off') {
      expect.soft(await findSeriousViolations(page), `${name}, ${colorScheme}`).toEqual([]);
    }
  }
}
