import { useEffect } from 'react';
import { openSearch } from '../components/SearchSheet';

export const SEARCH_SHORTCUT = navigator.userAgent.includes('Mac') ? '⌘ K' : 'Ctrl K';

function hearKey(event: KeyboardEvent) {
  if (!(event.ctrlKey || event.metaKey) || event.altKey || event.shiftKey) return;
  if (event.key.toLowerCase() !== 'k') return;
  event.preventDefault();
  // A result would open out of sight, behind a sheet that is already up.
  if (!document.querySelector('[aria-modal]')) void openSearch();
}

export function useSearchShortcut() {
  useEffect(() => {
    // On the way down, since a text field keeps its keys to itself.
    document.addEventListener('keydown', hearKey, { capture: true });
    return () => document.removeEventListener('keydown', hearKey, { capture: true });
  }, []);
}
