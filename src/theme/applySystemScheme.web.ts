import type { ThemeChoice } from './ThemeProvider';

export function applySystemScheme(choice: ThemeChoice) {
  document.documentElement.style.colorScheme = choice === 'system' ? '' : choice;
}
