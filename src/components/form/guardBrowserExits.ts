import { Platform } from 'react-native';

/** The router hears of Back and Forward only when it is too late. */
export function guardBrowserExits(formPath: string | undefined, mayLeave: () => Promise<boolean>) {
  if (Platform.OS !== 'web') return undefined;
  const guard = new AbortController();
  const { signal } = guard;

  async function askBeforeGoingBack(event: NavigateEvent) {
    const leavesForm = event.navigationType === 'traverse' && location.pathname === formPath;
    if (!leavesForm || !event.cancelable) return;
    event.preventDefault();
    if (!(await mayLeave())) return;
    guard.abort();
    window.navigation.traverseTo(event.destination.key);
  }

  window.navigation?.addEventListener('navigate', askBeforeGoingBack, { signal });
  return () => guard.abort();
}
