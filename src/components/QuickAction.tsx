import { RADIUS } from '@/theme/metrics';
import { StyleSheet } from 'react-native';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

export function QuickAction({
  icon,
  label,
  ...touch
}: {
  icon: IconName;
  label: string;
  disabled?: boolean;
  onPress(): unknown;
}) {
  const ink = touch.disabled ? 'faint' : 'green';
  return (
    <Touchable {...touch} style={styles.action}>
      <Icon name={icon} size={22} ink={ink} />
      <Text variant="label" ink={ink}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  action: {
    flexGrow: 1,
    minHeight: 48,
    padding: 4,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 4,
    borderRadius: RADIUS.inset,
  },
});
