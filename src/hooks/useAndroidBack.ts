import { useEffect, useEffectEvent } from 'react';
import { BackHandler, Platform } from 'react-native';

/** While `isCaught`, Android's Back does this instead of leaving. The latest to catch it wins. */
export function useAndroidBack(isCaught: boolean, onBack: () => unknown) {
  const goBack = useEffectEvent(onBack);
  useEffect(() => {
    if (!isCaught || Platform.OS !== 'android') return undefined;
    const listener = BackHandler.addEventListener('hardwareBackPress', () => {
      goBack();
      return true;
    });
    return () => listener.remove();
  }, [isCaught]);
}
