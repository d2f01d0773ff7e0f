import { useEffect } from 'react';
import { Platform } from 'react-native';

export function useArrowKeys(step: (by: number) => void) {
  useEffect(() => {
    if (Platform.OS !== 'web') return undefined;
    function onKeyDown({ key }: KeyboardEvent) {
      const by = { ArrowLeft: -1, ArrowRight: 1 }[key];
      if (by) step(by);
    }
    document.addEventListener('keydown', onKeyDown);
    return () => document.removeEventListener('keydown', onKeyDown);
  }, [step]);
}
