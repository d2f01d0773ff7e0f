import { RADIUS } from '@/theme/metrics';
import type { Tone } from '@/theme/palettes';
import { themedStyles, useTheme } from '@/theme/useTheme';
import { Icon, type IconName } from '../Icon';
import { Inline } from '../layout';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

interface Props {
  label: string;
  count: number;
  icon: IconName;
  tone: Tone;
  /** Given where the tile is a filter that can be on. */
  chosen?: boolean;
  onPress(): unknown;
}

export function CounterTile({ label, count, icon, tone, chosen, onPress }: Props) {
  const styles = useStyles();
  const { hue, wash } = useTheme().tones[tone];
  return (
    <Touchable
      aria-pressed={chosen}
      onPress={onPress}
      style={[styles.tile, chosen && { borderColor: hue, backgroundColor: wash }]}
    >
      <Inline gap={8} style={styles.figure}>
        <Text variant="heading">{count.toLocaleString()}</Text>
        <Icon name={icon} size={16} ink={tone} />
      </Inline>
      <Text variant="label" ink={chosen ? tone : 'supporting'}>
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = themedStyles((theme) => ({
  tile: {
    flexGrow: 1,
    minWidth: 64,
    paddingHorizontal: 10,
    paddingVertical: 9,
    borderRadius: RADIUS.button,
    borderWidth: 1,
    borderColor: theme.hairline,
    backgroundColor: theme.card,
  },
  figure: { justifyContent: 'space-between' },
}));
