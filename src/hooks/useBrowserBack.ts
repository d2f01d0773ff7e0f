import { useEffect, useEffectEvent } from 'react';
import { Platform } from 'react-native';

type Catcher = (event: NavigateEvent) => unknown;

const catchers = new Set<Catcher>();

function passToLatest(event: NavigateEvent) {
  if (event.navigationType === 'traverse') [...catchers].at(-1)?.(event);
}

/** Hears the browser's Back and Forward before they happen. The latest to catch them wins. */
export function catchBrowserBack(catcher: Catcher) {
  if (Platform.OS === 'web') window.navigation?.addEventListener('navigate', passToLatest);
  catchers.add(catcher);
  return () => void catchers.delete(catcher);
}

/** The browser's Back and Forward do this instead of leaving. */
export function useBrowserBack(onBack: () => unknown) {
  const goBack = useEffectEvent(onBack);
  useEffect(
    () =>
      catchBrowserBack((event) => {
        event.preventDefault();
        goBack();
      }),
    [],
  );
}
