import { existsSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import type { Environment } from './expoConfig';

interface CatalogManifest {
  isComplete: boolean;
}

/** Returns `null` when no catalog has been built. */
export function readCatalogManifest(projectRoot: string): CatalogManifest | null {
  const path = join(projectRoot, 'assets/catalog.json');
  return existsSync(path) ? JSON.parse(readFileSync(path, 'utf8')) : null;
}

/** Expo sets `NODE_ENV` when it bundles. The profile lets EAS fail before it compiles anything. */
function isReleaseBuild({ NODE_ENV, EAS_BUILD_PROFILE = 'development' }: Environment): boolean {
  return NODE_ENV === 'production' || EAS_BUILD_PROFILE !== 'development';
}

/** Throws when a release build would have no server to call or only the sample catalog. */
export function assertReleaseReady(
  environment: Environment,
  catalog: CatalogManifest | null,
): void {
  if (!isReleaseBuild(environment)) return;

  // Release builds on both platforms block cleartext HTTP.
  const apiUrl = environment.EXPO_PUBLIC_API_URL ?? '';
  if (!/^https:\/\/\S*[^\s/]$/.test(apiUrl)) {
    throw new Error(
      `EXPO_PUBLIC_API_URL must be an https URL without a trailing slash in a release build, received "${apiUrl}"`,
    );
  }
  if (!catalog?.isComplete && environment.ALLOW_INCOMPLETE_CATALOG !== '1') {
    throw new Error(
      'assets/catalog.json must have isComplete: true in a release build. Set COURSE_DATA_DIR and run `npm run catalog:build`.',
    );
  }
}
