import { useTheme } from '@/theme/useTheme';
import Ionicons from '@expo/vector-icons/Ionicons';
import { View } from 'react-native';
import { inkColor, type Ink } from './Text';

type Outlined<Name> = Name extends `${infer Base}-outline` ? Base : never;
export type IconName = Outlined<keyof typeof Ionicons.glyphMap>;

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
    <View aria-hidden style={{ width: size, height: size }}>
      <Ionicons name={`${name}-outline`} size={size} color={color} style={{ lineHeight: size }} />
    </View>
  );
}
