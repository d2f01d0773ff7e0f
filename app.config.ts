import { join } from 'node:path';
import type { ExpoConfig } from 'expo/config';
import { withEntitlementsPlist, withGradleProperties } from 'expo/config-plugins.js';

const BRAND = '#047857';

const asset = (name: string) => join(__dirname, 'assets', name);

/** Android allows AsyncStorage 6 MB, which an office passes at its first sync. */
const withRoomForRecords = (base: ExpoConfig) =>
  withGradleProperties(base, (gradle) => {
    const key = 'AsyncStorage_db_size_in_MB';
    gradle.modResults = gradle.modResults.filter(
      (item) => item.type !== 'property' || item.key !== key,
    );
    gradle.modResults.push({ type: 'property', key, value: '1024' });
    return gradle;
  });

/** Every notification is raised on the phone, and a free Apple account cannot sign for push. */
const withoutRemotePush = (base: ExpoConfig) =>
  withEntitlementsPlist(base, (entitlements) => {
    delete entitlements.modResults['aps-environment'];
    return entitlements;
  });

const config: ExpoConfig = {
  name: 'Keyturn',
  slug: 'keyturn',
  scheme: 'keyturn',
  version: '0.1.0',
  icon: asset('icon.png'),
  primaryColor: BRAND,
  userInterfaceStyle: 'automatic',
  ios: { bundleIdentifier: 'app.keyturn', supportsTablet: true },
  android: {
    package: 'app.keyturn',
    // The customer list has no place in a phone's cloud backup.
    allowBackup: false,
    // Without it a reminder may come an hour late.
    permissions: ['android.permission.SCHEDULE_EXACT_ALARM'],
    // Expo's template asks to draw over other apps.
    blockedPermissions: ['android.permission.SYSTEM_ALERT_WINDOW'],
    adaptiveIcon: { foregroundImage: asset('adaptive-icon.png'), backgroundColor: BRAND },
  },
  web: { output: 'single', favicon: asset('favicon.png'), themeColor: BRAND },
  plugins: [
    ['expo-router', { sitemap: false }],
    'expo-font',
    'expo-image',
    'expo-sharing',
    'expo-status-bar',
    'expo-web-browser',
    // The app is in English, and would be mirrored on a phone set to Arabic or Hebrew.
    ['expo-localization', { supportsRTL: false }],
    'expo-background-task',
    ['expo-notifications', { icon: asset('notification-icon.png'), color: BRAND }],
    ['expo-secure-store', { faceIDPermission: false }],
    '@react-native-community/datetimepicker',
    [
      'expo-image-picker',
      {
        cameraPermission: 'Keyturn uses the camera to photograph your listings and projects.',
        photosPermission: 'Keyturn adds the photos that you choose to your listings and projects.',
        microphonePermission: false,
      },
    ],
    [
      'expo-splash-screen',
      {
        image: asset('splash.png'),
        imageWidth: 120,
        backgroundColor: '#f8fafc',
        dark: { backgroundColor: '#000000' },
      },
    ],
  ],
};

export default withoutRemotePush(withRoomForRecords(config));
