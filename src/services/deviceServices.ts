import { tokenStore } from '@/auth/tokenStore';
import { apiUrl } from '@/config/apiUrl';
import { randomUUID } from 'expo-crypto';
import type { AppServices } from './AppServices';
import { deviceConnectivity } from './connectivity';
import { openDeviceStorage } from './deviceStorage';
import { tabs } from './tabs';

export const deviceServices = (): AppServices => ({
  apiUrl: apiUrl(),
  openSocket: (url) => new WebSocket(url),
  storage: openDeviceStorage(),
  tokenStore,
  tabs,
  watchConnectivity: deviceConnectivity(apiUrl()),
  clock: () => Date.now(),
  newId: randomUUID,
});
