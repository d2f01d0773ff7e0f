import { RADIUS } from '@/theme/metrics';
import { themedStyles } from '@/theme/useTheme';
import { View } from 'react-native';
import { Icon } from './Icon';

/** The look of a choice that is made, not made, or made for some. What holds it is the control. */
export function Tick({ checked }: { checked: boolean | 'mixed' }) {
  const styles = useStyles();
  return (
    <View style={[styles.ring, checked && styles.filled]}>
      {checked && (
        <Icon name={checked === 'mixed' ? 'remove' : 'checkmark'} size={16} ink="onPrimary" />
      )}
    </View>
  );
}

const useStyles = themedStyles((theme) => ({
  ring: {
    width: 24,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.round,
    borderWidth: 2,
    borderColor: theme.fieldOutline,
  },
  filled: { borderColor: theme.primary, backgroundColor: theme.primary },
}));
