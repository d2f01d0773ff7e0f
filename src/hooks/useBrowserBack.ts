import { useEffect, useEffectEvent } from 'react';
import { Platform } from 'react-native';

const catchers = new Set<unknown>();

/** The browser's Back and Forward do this instead of leaving. The latest to catch them wins. */
export function useBrowserBack(onBack: () => unknown) {
  const goBack = useEffectEvent(onBack);
  useEffect(() => {
    if (Platform.OS !== 'web') return undefined;
    function hear(event: NavigateEvent) {
      if (event.navigationType !== 'traverse' || [...catchers].at(-1) !== hear) return;
      event.preventDefault();
      event.stopImmediatePropagation();
      goBack();
    }
    catchers.add(hear);
    // Capturing, so as to come before the guard of a form underneath.
    window.navigation?.addEventListener('navigate', hear, true);
    return () => {
      catchers.delete(hear);
      window.navigation?.removeEventListener('navigate', hear, true);
    };
  }, []);
}
