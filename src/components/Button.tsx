import { RADIUS, TOUCH } from '@/theme/metrics';
import { themedStyles, useTheme } from '@/theme/useTheme';
import { ActivityIndicator } from 'react-native';
import { Icon, type IconName } from './Icon';
import { inkColor, Text, type Ink } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

const INKS = {
  primary: 'onPrimary',
  outlined: 'text',
  quiet: 'green',
  danger: 'onDanger',
  banner: 'onBannerButton',
  glass: 'onBanner',
} satisfies Record<string, Ink>;

interface Props extends Omit<TouchableProps, 'children'> {
  label: string;
  icon?: IconName;
  variant?: keyof typeof INKS;
  busy?: boolean;
}

export function Button({ label, icon, variant = 'primary', busy, style, onPress, ...rest }: Props) {
  const styles = useStyles();
  const ink = INKS[variant];
  const color = inkColor(useTheme(), ink);
  return (
    <Touchable
      {...rest}
      aria-busy={busy}
      onPress={busy ? undefined : onPress}
      style={[styles.button, styles[variant], style]}
    >
      {busy ? (
        <ActivityIndicator aria-hidden size="small" color={color} />
      ) : (
        icon && <Icon name={icon} size={18} ink={ink} />
      )}
      <Text variant={variant === 'quiet' ? 'item' : 'button'} ink={ink}>
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = themedStyles((theme) => ({
  button: {
    minHeight: TOUCH + 2,
    paddingHorizontal: 16,
    paddingVertical: 6,
    borderRadius: RADIUS.button,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
  },
  primary: { backgroundColor: theme.primary },
  outlined: { backgroundColor: theme.card, borderWidth: 1, borderColor: theme.hairline },
  quiet: { minHeight: TOUCH, paddingHorizontal: 8 },
  danger: { backgroundColor: theme.danger },
  banner: { backgroundColor: theme.onBanner, borderRadius: RADIUS.round },
  glass: { borderRadius: RADIUS.round, borderWidth: 1, borderColor: theme.onBanner },
}));
