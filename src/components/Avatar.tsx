import type { Tone } from '@/theme/palettes';
import { Text } from './Text';
import { Tinted } from './Tinted';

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
