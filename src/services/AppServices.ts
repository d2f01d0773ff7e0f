import type { TokenStore } from '@/auth/Tokens';
import type { AxiosAdapter } from 'axios';
import { createContext, use } from 'react';
import type { WatchConnectivity } from './connectivity';
import type { KeyValueStore } from './KeyValueStore';
import type { LocalFiles } from './LocalFiles';
import type { PushChannel } from './push/PushChannel';
import type { TabLink } from './TabLink';

/** What an entry point hands to the app. */
export interface AppServices {
  apiUrl: string;
  /** Absent, calls travel as axios sends them by default. */
  httpAdapter?: AxiosAdapter;
  openSocket(url: string): WebSocket;
  storage: KeyValueStore;
  files: LocalFiles;
  tokenStore: TokenStore;
  tabs: TabLink;
  pushChannel: PushChannel;
  watchConnectivity: WatchConnectivity;
  clock(): number;
  /** Gives the function that cancels it. */
  setTimer(delay: number, action: () => void): () => void;
  newId(): string;
}

export const ServicesContext = createContext<AppServices | null>(null);

export function useServices() {
  const services = use(ServicesContext);
  if (!services) throw new Error('The app was started without its services');
  return services;
}
