import { RADIUS } from '@/theme/metrics';
import type { Tone } from '@/theme/palettes';
import { useTheme } from '@/theme/useTheme';
import { StyleSheet } from 'react-native';
import { Icon, type IconName } from './Icon';
import { Inline } from './layout';
import { Text } from './Text';

interface Props {
  label: string;
  tone?: Tone;
  icon?: IconName;
  opensMenu?: boolean;
}

export function Pill({ label, tone = 'grey', icon, opensMenu }: Props) {
  return (
    <Inline gap={4} style={[styles.pill, { backgroundColor: useTheme().tones[tone].wash }]}>
      {icon && <Icon name={icon} size={14} ink={tone} />}
      <Text variant="label" ink={tone} numberOfLines={1}>
        {label}
      </Text>
      {opensMenu && <Icon name="chevron-down" size={12} ink={tone} />}
    </Inline>
  );
}

const styles = StyleSheet.create({
  pill: {
    maxWidth: '100%',
    flexShrink: 1,
    paddingHorizontal: 10,
    paddingVertical: 5,
    borderRadius: RADIUS.round,
  },
});
