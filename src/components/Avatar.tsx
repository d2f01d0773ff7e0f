import type { Tone } from '@/theme/palettes';
import { useTheme } from '@/theme/useTheme';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

const TONES: Tone[] = ['green', 'blue', 'purple', 'orange', 'teal'];

export function Avatar({ name, size = 40 }: { name: string; size?: number }) {
  const letters = [...name];
  const tone =
    TONES[letters.reduce((sum, letter) => sum + letter.charCodeAt(0), 0) % TONES.length] ?? 'green';
  return (
    <Tinted tone={tone} size={size} radius={size / 2}>
      <Text
        variant="heading"
        ink={tone}
        allowFontScaling={false}
        style={{ fontSize: size * 0.4, lineHeight: size * 0.6 }}
      >
        {letters[0]?.toUpperCase()}
      </Text>
    </Tinted>
  );
}

/** An icon on a tinted square, or disc. */
export function IconBadge({
  icon,
  tone = 'green',
  size = 36,
  round,
}: {
  icon: IconName;
  tone?: Tone;
  size?: number;
  round?: boolean;
}) {
  return (
    <Tinted tone={tone} size={size} radius={size * (round ? 0.5 : 0.28)}>
      <Icon name={icon} ink={tone} size={Math.max(14, Math.round(size * 0.48))} />
    </Tinted>
  );
}

function Tinted({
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
