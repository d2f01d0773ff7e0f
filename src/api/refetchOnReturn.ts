import { focusManager } from '@tanstack/react-query';
import { AppState } from 'react-native';

/** Has queries ask again when the app returns to the front. Left alone, only a browser's do. */
export function refetchOnReturn() {
  focusManager.setEventListener((setFocused) => {
    const listener = AppState.addEventListener('change', (state) => setFocused(state === 'active'));
    return () => listener.remove();
  });
}
