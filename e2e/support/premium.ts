import type { Page } from '@playwright/test';
import { buildRoundSeries } from '@tap-in/golf-rules/test';

import { createSession, uploadRounds } from './api';

/** A new account with one finished round a day. Equal counts give equal scores. */
export async function createSessionWithHistory(roundCount: number, isPremium = false) {
  const session = await createSession({ isPremium });
  const options = Array.from({ length: roundCount }, (_, index) => ({
    gross: 82 + ((index * 7) % 13),
  }));
  await uploadRounds(session, buildRoundSeries(options));
  return session;
}

/** The app learns of the change at its next sync or `getStatus`. */
export async function forceExpiry(page: Page, delayMs: number) {
  await page.evaluate((delay) => tapInDev.services.billingService.forceExpiry(delay), delayMs);
}
