import { useEffect } from 'react';
import { Platform } from 'react-native';

/** Has the browser ask before a reload, or a closed tab, loses what was typed. */
export function useReloadGuard(hasUnsaved: boolean) {
  useEffect(() => {
    if (!hasUnsaved || Platform.OS !== 'web') return undefined;
    const ask = (event: Event) => event.preventDefault();
    window.addEventListener('beforeunload', ask);
    return () => window.removeEventListener('beforeunload', ask);
  }, [hasUnsaved]);
}
