import { RADIUS } from '@/theme/metrics';
import { themedStyles } from '@/theme/useTheme';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { Text } from './Text';

interface Props {
  count: number;
  /** Says what is counted, where whatever holds the badge does not. */
  label?: string;
  /** For a count that asks for no attention. */
  calm?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function CountBadge({ count, label, calm, style }: Props) {
  const styles = useStyles();
  if (count === 0) return null;
  return (
    <View
      role={label ? 'img' : undefined}
      aria-label={label}
      style={[styles.badge, calm && styles.calm, style]}
    >
      <Text variant="caption" ink={calm ? 'onPrimary' : 'onDanger'} allowFontScaling={false}>
        {count > 99 ? '99+' : count}
      </Text>
    </View>
  );
}

const useStyles = themedStyles((theme) => ({
  badge: {
    minWidth: 18,
    height: 18,
    paddingHorizontal: 4,
    borderRadius: RADIUS.round,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: theme.danger,
  },
  calm: { backgroundColor: theme.primary },
}));
