// Lets this file import TypeScript modules.
import 'tsx/cjs';

import type { ExpoConfig } from 'expo/config';

import { createExpoConfig } from './config/expoConfig';
import { assertReleaseReady, readCatalogManifest } from './config/releaseChecks';

export default function getExpoConfig(): ExpoConfig {
  assertReleaseReady(process.env, readCatalogManifest(__dirname));
  return createExpoConfig(process.env, './assets');
}
