import type { Page } from '@playwright/test';

import { callApi } from './api';
import { expect } from './fixtures';

/** Submits `email` on Welcome and returns the code that the server emailed. */
export async function requestEmailCode(page: Page, email: string): Promise<string> {
  await page.getByRole('textbox', { name: 'Email address' }).fill(email);
  await page.getByRole('button', { name: 'Email me a code' }).click();
  await expect(page.getByRole('heading', { name: 'Check your email' })).toBeVisible();
  return (await callApi(null, 'GET', `/dev/emails/latest?to=${encodeURIComponent(email)}`)).code;
}

export async function signInWithEmail(page: Page, email: string) {
  const code = await requestEmailCode(page, email);
  await page.getByRole('textbox', { name: '6-digit code' }).fill(code);
}
