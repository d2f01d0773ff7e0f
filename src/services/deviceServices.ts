import { tokenStore } from '@/auth/tokenStore';
import { apiUrl } from '@/config/apiUrl';
import { randomUUID } from 'expo-crypto';
import type { AppServices } from './AppServices';
import { deviceConnectivity } from './connectivity';
import { deviceFiles } from './deviceFiles';
import { openDeviceStorage } from './deviceStorage';
import { setTimer } from './setTimer';
import { tabs } from './tabs';

export const deviceServices = (url = apiUrl()): Omit<AppServices, 'pushChannel'> => ({
  apiUrl: url,
  openSocket: (address) => new WebSocket(address),
  storage: openDeviceStorage(),
  files: deviceFiles,
  tokenStore,
  tabs,
  watchConnectivity: deviceConnectivity(url),
  clock: () => Date.now(),
  setTimer,
  newId: randomUUID,
});
