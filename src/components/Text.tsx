import { TYPE } from '@/theme/metrics';
import type { Theme, Tone } from '@/theme/palettes';
import { useTheme } from '@/theme/useTheme';
import memoize from 'lodash/memoize.js';
import type { Ref } from 'react';
import { StyleSheet, Text as NativeText, type TextProps } from 'react-native';

type PlainInk = 'text' | 'supporting' | 'faint' | Extract<keyof Theme, `on${string}`>;
export type Ink = PlainInk | Tone;

export const inkColor = (theme: Theme, ink: Ink) =>
  ink in theme.tones ? theme.tones[ink as Tone].text : theme[ink as PlainInk];

interface Props extends TextProps {
  ref?: Ref<NativeText>;
  variant?: keyof typeof TYPE;
  ink?: Ink;
  /** Makes it a heading for screen readers. */
  level?: 1 | 2 | 3;
}

export function Text({ variant = 'body', ink = 'text', level, style, ...rest }: Props) {
  const color = inkColor(useTheme(), ink);
  const heading = level && { role: 'heading' as const, 'aria-level': level };
  return (
    <NativeText
      {...heading}
      {...rest}
      style={[TYPE[variant], styles.fitted, inked(color).text, style]}
    />
  );
}

// A browser is given a class for a style from a sheet, but an inline one is worked out at each use.
const inked = memoize((color: string) => StyleSheet.create({ text: { color } }));

// Without the minimum, a browser lets one long word push a row off the screen.
const styles = StyleSheet.create({ fitted: { flexShrink: 1, minWidth: 0 } });
