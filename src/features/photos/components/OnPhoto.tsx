import { RADIUS } from '@/theme/metrics';
import { themedStyles } from '@/theme/useTheme';
import { View, type ViewProps } from 'react-native';

/** A solid ground that keeps a pill or an icon readable over any picture. */
export function OnPhoto({ style, ...rest }: ViewProps) {
  return <View {...rest} style={[useStyles().ground, style]} />;
}

const useStyles = themedStyles((theme) => ({
  ground: { borderRadius: RADIUS.round, backgroundColor: theme.card, pointerEvents: 'none' },
}));
