// Lets this file import TypeScript modules.
import 'tsx/cjs';

import type { ExpoConfig } from 'expo/config';

import { createExpoConfig } from '../config/expoConfig';

export default function getExpoConfig(): ExpoConfig {
  return { ...createExpoConfig(process.env, '../assets'), platforms: ['ios', 'android', 'web'] };
}
