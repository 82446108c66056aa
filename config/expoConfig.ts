import type { ExpoConfig } from 'expo/config';

import { version } from '../package.json';
import { darkColors, lightColors } from '../src/theme/colors';

export type Environment = Record<string, string | undefined>;

const APPLICATION_ID = 'golf.tapin.app';

const LOCATION_PURPOSE =
  'Tap-In uses your location while it is open to find nearby courses, show your distance to the green and mark your shots.';

/** expo-location links Core Motion, so App Store Connect rejects a build without this string. */
const MOTION_PURPOSE = 'Tap-In does not use your motion or fitness activity.';

/** Expo's template and expo-file-system declare these. The app uses none of them. */
const UNUSED_ANDROID_PERMISSIONS = [
  'android.permission.READ_EXTERNAL_STORAGE',
  'android.permission.WRITE_EXTERNAL_STORAGE',
  'android.permission.SYSTEM_ALERT_WINDOW',
];

function createPlugins(environment: Environment, iconDirectory: string): ExpoConfig['plugins'] {
  return [
    [
      'expo-splash-screen',
      {
        image: `${iconDirectory}/mark.png`,
        imageWidth: 288,
        backgroundColor: lightColors.brand,
        dark: { backgroundColor: darkColors.brand },
      },
    ],
    [
      'expo-location',
      {
        locationWhenInUsePermission: LOCATION_PURPOSE,
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
        motionUsagePermission: MOTION_PURPOSE,
      },
    ],
    ['expo-secure-store', { faceIDPermission: false }],
    [
      'react-native-maps',
      {
        iosGoogleMapsApiKey: environment.GOOGLE_MAPS_IOS_API_KEY,
        androidGoogleMapsApiKey: environment.GOOGLE_MAPS_ANDROID_API_KEY,
      },
    ],
  ];
}

/** `assetDirectory` is relative to the Expo project, which is the repository root or `dev/`. */
export function createExpoConfig(environment: Environment, assetDirectory: string): ExpoConfig {
  const iconDirectory = `${assetDirectory}/icons`;
  return {
    name: 'Tap-In',
    slug: 'tap-in',
    scheme: 'tapin',
    version,
    platforms: ['ios', 'android'],
    orientation: 'portrait',
    userInterfaceStyle: 'automatic',
    primaryColor: lightColors.primary,
    icon: `${iconDirectory}/icon.png`,
    ios: {
      bundleIdentifier: APPLICATION_ID,
      config: { usesNonExemptEncryption: false },
      infoPlist: {
        // Local networking lets a development build reach the dev server over HTTP.
        NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: true },
      },
    },
    android: {
      package: APPLICATION_ID,
      adaptiveIcon: {
        foregroundImage: `${iconDirectory}/mark.png`,
        monochromeImage: `${iconDirectory}/monochrome.png`,
        backgroundColor: lightColors.brand,
      },
      blockedPermissions: UNUSED_ANDROID_PERMISSIONS,
    },
    plugins: createPlugins(environment, iconDirectory),
    experiments: { reactCompiler: true },
    extra: {
      eas: { projectId: environment.EAS_PROJECT_ID || undefined },
      hasGoogleMapsApiKey: {
        ios: Boolean(environment.GOOGLE_MAPS_IOS_API_KEY),
        android: Boolean(environment.GOOGLE_MAPS_ANDROID_API_KEY),
      },
    },
  };
}
