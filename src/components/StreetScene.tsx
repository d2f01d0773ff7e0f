import { useTheme } from '@/theme/useTheme';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';

const TOWER_WINDOWS = [34, 54, 74, 94].flatMap((y) => [50, 68].map((x) => ({ x, y })));

export function StreetScene() {
  const { tones, card, inset, supporting, primary, onPrimary } = useTheme();
  return (
    <Svg width={260} height={130} viewBox="0 0 260 130" aria-hidden>
      <Circle cx={206} cy={30} r={13} fill={tones.yellow.hue} opacity={0.75} />
      <G stroke={supporting} strokeWidth={1.5} strokeLinejoin="round" strokeLinecap="round">
        <Rect x={40} y={22} width={56} height={98} rx={3} fill={inset} />
        <Path d="M166 120V76l27-20 27 20v44z" fill={inset} />
        <Path d="M150 46V28h11v27" fill={card} />
        <Path d="M88 120V64l42-33 42 33v56z" fill={card} />
        <Path d="M22 120v-18M240 120v-14M6 120h248" />
      </G>
      {TOWER_WINDOWS.map(({ x, y }, index) => (
        <Rect
          key={index}
          x={x}
          y={y}
          width={10}
          height={11}
          rx={1.5}
          fill={index % 3 ? tones.blue.hue : tones.yellow.hue}
          opacity={0.6}
        />
      ))}
      <Path
        d="M82 68l48-38 48 38"
        fill="none"
        stroke={tones.green.hue}
        strokeWidth={7}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
      <G fill={tones.blue.hue} opacity={0.6}>
        <Circle cx={130} cy={58} r={6} />
        <Rect x={97} y={80} width={14} height={18} rx={2} />
        <Rect x={149} y={80} width={14} height={18} rx={2} />
        <Rect x={185} y={84} width={20} height={16} rx={2} />
      </G>
      <Path d="M118 120V90a12 12 0 0 1 24 0v30z" fill={primary} />
      <Path d="M130 92a4 4 0 0 0-1.8 7.6L127 107h6l-1.2-7.400A4 4 0 0 0 130 92z" fill={onPrimary} />
      <G fill={tones.green.hue}>
        <Rect x={11} y={72} width={22} height={36} rx={11} />
        <Circle cx={240} cy={98} r={11} />
      </G>
    </Svg>
  );
}
