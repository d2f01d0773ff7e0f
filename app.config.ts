import { join } from 'node:path';
import type { ExpoConfig } from 'expo/config';
import { withGradleProperties } from 'expo/config-plugins.js';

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

export default withRoomForRecords({
  name: 'Keyturn',
  slug: 'keyturn',
  scheme: 'keyturn',
  version: '0.1.0',
  icon: asset('icon.png'),
  userInterfaceStyle: 'automatic',
  ios: { bundleIdentifier: 'app.keyturn', supportsTablet: true },
  android: {
    package: 'app.keyturn',
    // The customer list has no place in a phone's cloud backup.
    allowBackup: false,
    // Without it a reminder may come an hour late.
    permissions: ['android.permission.SCHEDULE_EXACT_ALARM'],
    adaptiveIcon: { foregroundImage: asset('adaptive-icon.png'), backgroundColor: BRAND },
  },
  web: { output: 'single', favicon: asset('favicon.png'), themeColor: BRAND },
  plugins: [
    'expo-router',
    'expo-font',
    'expo-localization',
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
});
