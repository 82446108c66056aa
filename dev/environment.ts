import Constants from 'expo-constants';
import { Platform } from 'react-native';

declare global {
  /** Set by an end-to-end test before the page loads. */
  var tapInAutomation: { apiUrl: string } | undefined;
}

const DEV_SERVER_PORT = 4000;

/** The dev server runs on the machine that serves the bundle. */
function getDevServerUrl(): string {
  const host =
    Platform.OS === 'web' ? location.hostname : Constants.expoConfig?.hostUri?.split(':')[0];
  return `http://${host}:${DEV_SERVER_PORT}`;
}

export const IS_AUTOMATED = globalThis.tapInAutomation !== undefined;

export const API_URL =
  globalThis.tapInAutomation?.apiUrl ?? (process.env.EXPO_PUBLIC_API_URL || getDevServerUrl());
