import type { Page } from '@playwright/test';

export const PEBBLE_BEACH = 'Pebble Beach Golf Links';

/** Searches from Play, and opens the first course whose row contains `courseName`. */
export async function openCourse(page: Page, courseName: string, searchText = courseName) {
  await page.getByRole('button', { name: 'Search courses or towns' }).click();
  await page.getByRole('textbox', { name: 'Search courses or towns' }).fill(searchText);
  await page.getByRole('button', { name: courseName }).first().click();
}

/** Grants the browser's location permission, at the first tee of Pebble Beach. */
export async function grantLocation(page: Page) {
  await page.context().setGeolocation({ latitude: 36.5695, longitude: -121.9493 });
  await page.context().grantPermissions(['geolocation']);
}
