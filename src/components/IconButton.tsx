import { haptics } from '@/services/haptics';
import { RADIUS, TOUCH } from '@/theme/metrics';
import { themedStyles } from '@/theme/useTheme';
import { View } from 'react-native';
import { CountBadge } from './CountBadge';
import { Icon, type IconName } from './Icon';
import type { Ink } from './Text';
import { Tooltip } from './Tooltip';
import { Touchable } from './Touchable';

const INKS = {
  outlined: 'text',
  filled: 'onPrimary',
  tinted: 'green',
  plain: 'supporting',
} satisfies Record<string, Ink>;

interface FaceProps {
  icon: IconName;
  variant?: keyof typeof INKS;
  ink?: Ink;
  count?: number;
}

interface Props extends FaceProps {
  label: string;
  onPress(): unknown;
  disabled?: boolean;
}

export function IconButton({ label, onPress, disabled, ...face }: Props) {
  const styles = useStyles();
  function press() {
    haptics.tap();
    return onPress();
  }
  return (
    <Touchable aria-label={label} onPress={press} disabled={disabled} style={styles.shape}>
      <Tooltip label={label}>
        <IconButtonFace {...face} />
      </Tooltip>
    </Touchable>
  );
}

/** The look alone, for a menu to wrap. */
export function IconButtonFace({
  icon,
  variant = 'outlined',
  ink = INKS[variant],
  count = 0,
}: FaceProps) {
  const styles = useStyles();
  return (
    <View style={[styles.face, styles.shape, styles[variant]]}>
      <Icon name={icon} ink={ink} />
      <CountBadge count={count} calm={variant === 'tinted'} style={styles.count} />
    </View>
  );
}

const useStyles = themedStyles((theme) => ({
  shape: { borderRadius: RADIUS.button },
  face: { width: TOUCH, height: TOUCH, alignItems: 'center', justifyContent: 'center' },
  outlined: { backgroundColor: theme.card, borderWidth: 1, borderColor: theme.hairline },
  filled: { backgroundColor: theme.primary },
  tinted: {
    backgroundColor: theme.tones.green.wash,
    borderWidth: 1,
    borderColor: theme.tones.green.hue,
  },
  plain: {},
  count: { position: 'absolute', top: -3, right: -3 },
}));
