import { haptics } from '@/services/haptics';
import { RADIUS } from '@/theme/metrics';
import { themedStyles } from '@/theme/useTheme';
import type { Option } from '@/utils/options';
import xor from 'lodash/xor.js';
import { View } from 'react-native';
import { Icon, type IconName } from './Icon';
import { Inline } from './layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Props {
  label: string;
  onPress(): unknown;
  chosen?: boolean;
  icon?: IconName;
  count?: number;
  role?: 'button' | 'radio' | 'checkbox' | 'tab';
  'aria-label'?: string;
}

export function Chip({
  label,
  onPress,
  chosen = false,
  icon,
  count,
  role = 'button',
  ...aria
}: Props) {
  const styles = useStyles();
  const ink = chosen ? 'onPrimary' : 'text';
  const ticks = role === 'radio' || role === 'checkbox';
  function press() {
    haptics.tick();
    return onPress();
  }
  return (
    <Touchable
      {...aria}
      role={role}
      aria-checked={ticks ? chosen : undefined}
      aria-selected={role === 'tab' ? chosen : undefined}
      onPress={press}
      style={styles.target}
    >
      <Inline gap={6} style={[styles.chip, chosen && styles.chosen]}>
        {icon && <Icon name={icon} size={16} ink={ink} />}
        <Text variant="chip" ink={ink} numberOfLines={1}>
          {label}
        </Text>
        {Boolean(count) && (
          <View style={styles.count}>
            <Text variant="caption" ink="supporting">
              {count?.toLocaleString()}
            </Text>
          </View>
        )}
        {ticks && chosen && <Icon name="checkmark" size={14} ink={ink} />}
      </Inline>
    </Touchable>
  );
}

interface GroupProps<Value extends string, Chosen> {
  label: string;
  options: readonly Option<Value>[];
  value: Chosen;
}

export function SingleChoice<Value extends string>({
  label,
  options,
  value,
  onChange,
}: GroupProps<Value, Value | null | undefined> & { onChange(value: Value): unknown }) {
  return (
    <View role="radiogroup" aria-label={label} style={useStyles().group}>
      {options.map((option) => (
        <Chip
          key={option.value}
          role="radio"
          label={option.label}
          chosen={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </View>
  );
}

export function MultipleChoice<Value extends string>({
  label,
  options,
  value,
  onChange,
}: GroupProps<Value, readonly Value[]> & { onChange(values: Value[]): unknown }) {
  return (
    <View role="group" aria-label={label} style={useStyles().group}>
      {options.map((option) => (
        <Chip
          key={option.value}
          role="checkbox"
          label={option.label}
          chosen={value.includes(option.value)}
          onPress={() => onChange(xor(value, [option.value]))}
        />
      ))}
    </View>
  );
}

const useStyles = themedStyles((theme) => ({
  group: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 8 },
  // The padding makes a 36-high chip a 44-high target.
  target: {
    maxWidth: '100%',
    paddingVertical: 4,
    borderRadius: RADIUS.round,
    backgroundColor: 'transparent',
  },
  chip: {
    minHeight: 36,
    paddingHorizontal: 14,
    borderRadius: RADIUS.round,
    borderWidth: 1,
    borderColor: theme.hairline,
    backgroundColor: theme.card,
  },
  chosen: { borderColor: theme.primary, backgroundColor: theme.primary },
  count: {
    paddingHorizontal: 6,
    paddingVertical: 2,
    borderRadius: RADIUS.round,
    backgroundColor: theme.inset,
  },
}));
