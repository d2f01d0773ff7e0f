import { catchBrowserBack } from '@/hooks/useBrowserBack';

/** The router hears of Back and Forward only when it is too late. */
export function guardBrowserExits(formPath: string | undefined, mayLeave: () => Promise<boolean>) {
  const release = catchBrowserBack(async (event) => {
    if (location.pathname !== formPath || !event.cancelable) return;
    event.preventDefault();
    if (!(await mayLeave())) return;
    release();
    window.navigation.traverseTo(event.destination.key);
  });
  return release;
}
