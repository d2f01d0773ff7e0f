import { MINUTE } from '@domain/time';
import { useSyncExternalStore } from 'react';

const thisMinute = () => Math.floor(Date.now() / MINUTE) * MINUTE;

function watch(onTick: () => void) {
  const timer = setInterval(onTick, MINUTE / 4);
  return () => clearInterval(timer);
}

/** The time to the minute, for screens that must move on by themselves. */
export const useNow = () => useSyncExternalStore(watch, thisMinute);
