import type { Tone } from '@/theme/palettes';
import { useTheme } from '@/theme/useTheme';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

/** The ground behind an initial or an icon. */
export function Tinted({
  tone,
  size,
  radius,
  children,
}: {
  tone: Tone;
  size: number;
  radius: number;
  children: ReactNode;
}) {
  const backgroundColor = useTheme().tones[tone].wash;
  return (
    <View
      aria-hidden
      style={[styles.centred, { width: size, height: size, borderRadius: radius, backgroundColor }]}
    >
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ centred: { alignItems: 'center', justifyContent: 'center' } });
