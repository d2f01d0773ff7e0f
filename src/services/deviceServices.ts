import { tokenStore } from '@/auth/tokenStore';
import { apiUrl } from '@/config/apiUrl';
import { randomUUID } from 'expo-crypto';
import type { AppServices } from './AppServices';
import { deviceConnectivity } from './connectivity';
import { deviceFiles } from './deviceFiles';
import { openDeviceStorage } from './deviceStorage';
import { setTimer } from './setTimer';
import { tabs } from './tabs';

export const deviceServices = (): Omit<AppServices, 'pushChannel'> => ({
  apiUrl: apiUrl(),
  openSocket: (url) => new WebSocket(url),
  storage: openDeviceStorage(),
  files: deviceFiles,
  tokenStore,
  tabs,
  watchConnectivity: deviceConnectivity(apiUrl()),
  clock: () => Date.now(),
  setTimer,
  newId: randomUUID,
});
