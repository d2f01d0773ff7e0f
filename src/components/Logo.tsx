import { MARK } from '@/theme/mark';
import { useId } from 'react';
import Svg, { Defs, LinearGradient, Path, Rect, Stop } from 'react-native-svg';
import { Inline } from './layout';
import { Text } from './Text';

export function Logo({ named = true }: { named?: boolean }) {
  const gradient = useId();
  return (
    <Inline gap={10}>
      <Svg width={32} height={32} viewBox="0 0 64 64" aria-hidden>
        <Defs>
          <LinearGradient id={gradient} x2="1" y2="1">
            <Stop offset="0" stopColor={MARK.from} />
            <Stop offset="1" stopColor={MARK.to} />
          </LinearGradient>
        </Defs>
        <Rect width={64} height={64} rx={16} fill={`url(#${gradient})`} />
        <Path d={MARK.path} fill={MARK.ink} fillRule="evenodd" />
      </Svg>
      {named && <Text variant="title">Keyturn</Text>}
    </Inline>
  );
}
