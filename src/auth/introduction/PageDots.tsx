import { Inline } from '@/components/layout';
import { RADIUS } from '@/theme/metrics';
import { themedStyles } from '@/theme/useTheme';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';

const DOT = 8;

interface Props {
  count: number;
  current: number;
  position: SharedValue<number>;
}

export function PageDots({ count, current, position }: Props) {
  return (
    <Inline accessible aria-label={`Page ${current + 1} of ${count}`} style={useStyles().dots}>
      {Array.from({ length: count }, (_, page) => (
        <Dot key={page} page={page} position={position} />
      ))}
    </Inline>
  );
}

function Dot({ page, position }: Pick<Props, 'position'> & { page: number }) {
  const stretch = useAnimatedStyle(() => {
    const nearness = Math.max(0, 1 - Math.abs(position.get() - page));
    return { width: DOT * (1 + 2 * nearness), opacity: 0.3 + 0.7 * nearness };
  });
  return <Animated.View style={[useStyles().dot, stretch]} />;
}

const useStyles = themedStyles((theme) => ({
  dots: { alignSelf: 'center' },
  dot: { height: DOT, borderRadius: RADIUS.round, backgroundColor: theme.primary },
}));
