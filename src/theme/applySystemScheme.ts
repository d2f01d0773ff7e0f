import { Appearance } from 'react-native';
import type { ThemeChoice } from './ThemeProvider';

/** Makes the keyboard, menus and pickers follow the app's theme. */
export const applySystemScheme = (choice: ThemeChoice) =>
  Appearance.setColorScheme(choice === 'system' ? 'unspecified' : choice);
