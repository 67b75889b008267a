import type { ExpoConfig } from 'expo/config';
import { withDangerousMod } from 'expo/config-plugins';
import { cp } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import * as z from 'zod';
import { version } from './package.json';

const APPLICATION_ID = 'vu.wantaem.app';
const BACKGROUND_COLOR = '#101113';

const settingsSchema = z.object({
  API_URL: z.url({ protocol: /^https?$/ }).transform((url) => new URL(url).origin),
  MAPBOX_ACCESS_TOKEN: z
    .string()
    .startsWith('pk.', 'Expected a public token, which starts with pk.'),
  GOOGLE_ANDROID_CLIENT_ID: z.string().optional(),
  GOOGLE_IOS_CLIENT_ID: z.string().optional(),
  FACEBOOK_APP_ID: z.string().optional(),
});

// EAS CLI reads this file once before it has the project's variables, so only the build needs them.
const settings = (process.env.EAS_BUILD ? settingsSchema : settingsSchema.partial()).parse(
  process.env,
);

const notifeeDirectory = dirname(require.resolve('@notifee/react-native/package.json'));

const config: ExpoConfig = {
  name: 'Wantaem',
  slug: 'wantaem',
  version,
  platforms: ['android', 'ios'],
  // The last two receive the redirects of Google and Facebook sign-in.
  scheme: [
    'wantaem',
    APPLICATION_ID,
    ...(settings.FACEBOOK_APP_ID ? [`fb${settings.FACEBOOK_APP_ID}`] : []),
  ],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  backgroundColor: BACKGROUND_COLOR,
  icon: './assets/icon.png',
  locales: { bi: './locales/bi.json', fr: './locales/fr.json', 'zh-Hans': './locales/zh.json' },
  ios: {
    bundleIdentifier: APPLICATION_ID,
    config: { usesNonExemptEncryption: false },
    infoPlist: { CFBundleAllowMixedLocalizations: true },
  },
  android: {
    package: APPLICATION_ID,
    // A backup would copy the cached orders and addresses out of the phone.
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/adaptive-icon.png',
      backgroundColor: BACKGROUND_COLOR,
    },
    // Expo's template and notifee declare these for features that the app does not use.
    blockedPermissions: [
      'android.permission.ACCESS_NOTIFICATION_POLICY',
      'android.permission.FOREGROUND_SERVICE_DATA_SYNC',
      'android.permission.SCHEDULE_EXACT_ALARM',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.USE_FULL_SCREEN_INTENT',
    ],
  },
  plugins: [
    '@rnmapbox/maps',
    'expo-localization',
    'expo-web-browser',
    // Gradle does not find notifee's bundled core library by itself in an Expo project.
    [
      'expo-build-properties',
      { android: { extraMavenRepos: [join(notifeeDirectory, 'android/libs')] } },
    ],
    ['expo-secure-store', { faceIDPermission: false }],
    [
      'expo-splash-screen',
      { image: './assets/splash-icon.png', imageWidth: 160, backgroundColor: BACKGROUND_COLOR },
    ],
    [
      'expo-location',
      {
        locationWhenInUsePermission:
          'Wantaem uses your location to set your pickup and delivery address.',
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
        motionUsagePermission: false,
      },
    ],
    [
      'expo-image-picker',
      {
        cameraPermission:
          'Wantaem uses the camera to photograph a transfer slip or a problem with an order.',
        photosPermission:
          'Wantaem attaches the photo that you choose to a bank transfer or a help request.',
        microphonePermission: false,
      },
    ],
  ],
  extra: {
    applicationId: APPLICATION_ID,
    apiUrl: settings.API_URL,
    mapboxAccessToken: settings.MAPBOX_ACCESS_TOKEN,
    googleAndroidClientId: settings.GOOGLE_ANDROID_CLIENT_ID,
    googleIosClientId: settings.GOOGLE_IOS_CLIENT_ID,
    facebookAppId: settings.FACEBOOK_APP_ID,
    eas: { projectId: process.env.EAS_PROJECT_ID },
  },
};

/** notifee has no config plugin, and takes its small icon from the Android resources. */
function withNotificationIcon(baseConfig: ExpoConfig): ExpoConfig {
  return withDangerousMod(baseConfig, [
    'android',
    async (modConfig) => {
      const { projectRoot, platformProjectRoot } = modConfig.modRequest;
      await cp(
        join(projectRoot, 'assets/notification-icon.png'),
        join(platformProjectRoot, 'app/src/main/res/drawable-xxxhdpi/notification_icon.png'),
      );
      return modConfig;
    },
  ]);
}

export default withNotificationIcon(config);
