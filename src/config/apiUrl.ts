import { Platform } from 'react-native';

export function apiUrl() {
  const configured = process.env.EXPO_PUBLIC_API_URL;
  if (configured) return `${configured.replace(/\/$/, '')}/api`;
  if (Platform.OS === 'web') return `${window.location.origin}/api`;
  throw new Error('Build the app with EXPO_PUBLIC_API_URL set to your Keyturn server');
}
