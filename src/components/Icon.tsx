import { useTheme } from '@/theme/useTheme';
import Ionicons from '@expo/vector-icons/Ionicons';
import memoize from 'lodash/memoize.js';
import { StyleSheet } from 'react-native';
import { inkColor, type Ink } from './Text';

type Outlined<Name> = Name extends `${infer Base}-outline` ? Base : never;
export type IconName = Outlined<keyof typeof Ionicons.glyphMap>;

/** An icon that is drawn before this has finished takes no room, and is drawn again. */
export const loadIcons = () => Ionicons.loadFont();

/** Decoration only: whatever holds it carries the label. */
export function Icon({
  name,
  size = 20,
  ink = 'supporting',
}: {
  name: IconName;
  size?: number;
  ink?: Ink;
}) {
  const color = inkColor(useTheme(), ink);
  return (
    <Ionicons
      aria-hidden
      name={`${name}-outline`}
      size={size}
      color={color}
      style={sized(size).box}
    />
  );
}

const sized = memoize((size: number) =>
  StyleSheet.create({ box: { width: size, height: size, lineHeight: size, flexShrink: 0 } }),
);
