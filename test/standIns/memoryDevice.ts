import { randomUUID } from 'node:crypto';
import { setTimer } from '@/services/setTimer';
import { tabs } from '@/services/tabs';
import { localPushChannel } from '../../dev/localPushChannel';
import { MemoryFiles } from './MemoryFiles';
import { MemoryStorage } from './MemoryStorage';

/** The services of a device that keeps everything in memory. `link` says how it reaches a server. */
export function memoryDevice(link) {
  const watchers = new Set();
  let tokens = {};
  return {
    storage: new MemoryStorage(),
    files: new MemoryFiles(),
    tokenStore: {
      usesCookie: false,
      read: async () => tokens,
      write: async (next) => void (tokens = next),
    },
    tabs,
    pushChannel: localPushChannel(),
    watchConnectivity(report) {
      watchers.add(report);
      return () => watchers.delete(report);
    },
    reportConnected: (isConnected) => watchers.forEach((report) => report(isConnected)),
    clock: () => Date.now(),
    setTimer,
    newId: () => randomUUID(),
    ...link,
  };
}
