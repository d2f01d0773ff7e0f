import { StyleSheet } from 'react-native';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { useBoxStyles } from './TextBox';
import { Touchable } from './Touchable';

interface Props {
  label: string;
  value: string | undefined;
  placeholder?: string;
  icon?: IconName;
  invalid?: boolean;
  onPress(): unknown;
}

/** Looks like a text box, and opens something to choose from. */
export function PickerBox({
  label,
  value,
  placeholder = 'Choose',
  icon = 'chevron-down',
  invalid,
  onPress,
}: Props) {
  const box = useBoxStyles();
  return (
    <Touchable
      aria-label={`${label}: ${value ?? placeholder}`}
      onPress={onPress}
      style={[box.box, styles.row, invalid && box.invalid]}
    >
      <Text ink={value ? 'text' : 'faint'} numberOfLines={1} style={styles.value}>
        {value ?? placeholder}
      </Text>
      <Icon name={icon} size={16} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  value: { flex: 1, fontSize: 16 },
});
